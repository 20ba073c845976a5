import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'primary' }: BadgeProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={tw`shrink px-3 py-0.5 rounded-full bg-${background}`}>
      <AppText size={13} isBold color={foreground}>
        {label}
      </AppText>
    </View>
  );
}
