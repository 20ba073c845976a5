import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

const RADIUS_RATIO = 0.3;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
}: IconTileProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TONES[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * RADIUS_RATIO,
  };
  return (
    <View style={[tw`items-center justify-center bg-${background}`, shape]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
