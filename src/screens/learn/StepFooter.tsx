import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ColorName } from '../../styles/tokens';

interface StepFooterProps extends PropsWithChildren {
  background?: ColorName;
}

/** The actions at the bottom of a step. Its background extends under the home bar. */
export function StepFooter({
  background = 'background',
  children,
}: StepFooterProps): ReactElement {
  const { tw } = useTheme();
  const paddingBottom = useBottomInset();
  return (
    <View style={[tw`bg-${background}`, { paddingBottom }]}>
      <View style={tw`gap-3 px-4 pt-3 pb-4`}>{children}</View>
    </View>
  );
}
