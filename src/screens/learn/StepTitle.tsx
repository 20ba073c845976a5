import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';

/** The title is already large, and at a higher scale would push the exercise off the screen. */
const MAX_TITLE_SCALE = 1.4;

export function StepTitle({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  const isCompact = useIsCompact();
  return (
    <AppText
      role="heading"
      variant="heading"
      size={isCompact ? 20 : 24}
      maxFontSizeMultiplier={MAX_TITLE_SCALE}
      style={tw`shrink`}
    >
      {title}
    </AppText>
  );
}
