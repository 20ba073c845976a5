import type { ReactElement } from 'react';

import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={tw.style(
        'items-center justify-center',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
