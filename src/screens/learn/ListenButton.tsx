import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useObservable } from '../../hooks/useObservable';
import { lessonStrings } from '../../localization/lessonStrings';
import { getClips } from '../../services/lessons/clips';
import { useClipPlayer } from './useLessonServices';

const STATUS_ICONS = {
  idle: 'volume-medium',
  playing: 'volume-high',
  failed: 'volume-mute',
} as const;

interface ListenButtonProps {
  /** The symbol or word to play. */
  text: string;
  isIconOnly?: boolean;
}

export function ListenButton({
  text,
  isIconOnly = false,
}: ListenButtonProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const player = useClipPlayer();
  const status = useObservable(player.status);
  const label = status === 'failed' ? strings.soundFailed : strings.listen;

  function playText(): void {
    player.playClips(getClips(text));
  }

  if (!isIconOnly) {
    return (
      <Button
        variant="tinted"
        icon={STATUS_ICONS[status]}
        label={label}
        onPress={playText}
      />
    );
  }
  return (
    <View style={tw`items-center max-w-24`}>
      <Touchable
        aria-label={label}
        onPress={playText}
        style={tw`w-14 h-14 items-center justify-center rounded-full bg-primaryTint`}
      >
        <Icon name={STATUS_ICONS[status]} size={28} color="onPrimaryTint" />
      </Touchable>
      {status === 'failed' && (
        <AppText variant="secondary" size={12} style={tw`text-center`}>
          {label}
        </AppText>
      )}
    </View>
  );
}
