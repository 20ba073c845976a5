import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface NoticeStripProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Set it where the strip answers something that the user just did. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted message that stays until its cause is resolved. */
export function NoticeStrip({
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
  isAnnounced = false,
  style,
}: NoticeStripProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View
      style={[
        tw`flex-row items-center pl-3 rounded-button bg-${background}`,
        style,
      ]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <AppText size={14} color={foreground} style={tw`flex-1 px-2 py-3`}>
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={tw`justify-center max-w-2/5 pl-1 pr-4`}
        >
          <AppText size={14} isBold color={foreground} style={tw`text-center`}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
