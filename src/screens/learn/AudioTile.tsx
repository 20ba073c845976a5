import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import { lessonStrings } from '../../localization/lessonStrings';
import { getClips } from '../../services/lessons/clips';
import { getSymbolName } from '../../services/lessons/symbolLabels';
import { useClipPlayer } from './useLessonServices';

interface AudioTileProps extends PropsWithChildren {
  /** The symbol or word to play. */
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows `children`, and plays `text` when pressed. */
export function AudioTile({
  text,
  style,
  children,
}: AudioTileProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(lessonStrings);
  const name = getSymbolName(text, useUiLanguage());
  const player = useClipPlayer();
  return (
    <Touchable
      aria-label={`${strings.listen}: ${name}`}
      onPress={() => player.playClips(getClips(text))}
      style={[tw`items-center rounded-button bg-surfaceMuted`, style]}
    >
      {children}
      <Icon name="volume-medium" size={22} color="primary" />
    </Touchable>
  );
}
