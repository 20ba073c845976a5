import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

interface ProgressBarProps {
  /** Spoken by screen readers. */
  label: string;
  value: number;
  maxValue: number;
}

export function ProgressBar({
  label,
  value,
  maxValue,
}: ProgressBarProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={tw`h-2 rounded-full bg-primaryTint`}
    >
      <View
        style={[
          tw`h-2 rounded-full bg-primary`,
          { width: `${(100 * value) / maxValue}%` },
        ]}
      />
    </View>
  );
}
