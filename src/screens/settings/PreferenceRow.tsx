import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

export interface PreferenceRowProps
  extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  label: string;
  icon?: IconName;
  /** A second line: the current value, or what the setting does. */
  detail?: string;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A row of a settings card. The whole row is one control. */
export function PreferenceRow({
  label,
  icon,
  detail,
  accessory = <Icon name="chevron-forward" size={20} color="textSecondary" />,
  ...touchableProps
}: PreferenceRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      {...touchableProps}
      style={tw`flex-row items-center gap-3 min-h-14 px-4 py-2`}
    >
      {icon && <IconTile icon={icon} />}
      <View style={tw`flex-1`}>
        <AppText>{label}</AppText>
        {detail !== undefined && (
          <AppText variant="secondary">{detail}</AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}
