import type { ReactElement } from 'react';

import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <AppText
      role="heading"
      variant="secondary"
      isBold
      style={tw`uppercase mt-4 mb-2`}
    >
      {title}
    </AppText>
  );
}
