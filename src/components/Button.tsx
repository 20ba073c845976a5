import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES } from './tones';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'success', foreground: 'onPrimary' },
  destructive: { background: 'error', foreground: 'onPrimary' },
  tinted: TONES.primary,
  plain: { background: 'transparent', foreground: 'primary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = isDisabled
    ? ({ background: 'border', foreground: 'textSecondary' } as const)
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        tw`flex-row items-center justify-center gap-2 px-4 py-2 rounded-button bg-${background}`,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText isBold color={foreground} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
