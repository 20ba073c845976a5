import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { usePlatform } from '../../context/PlatformContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useSettings } from '../../hooks/useSettings';
import { voiceStrings } from '../../localization/voiceStrings';
import type { RootNavigation } from '../../navigation/routes';

/** The way to dictation on iOS when the keyboard is not allowed to open the app. */
export function DictationButton(): ReactElement | null {
  const { dictation } = usePlatform();
  const navigation = useNavigation<RootNavigation>();
  const { voiceLanguage } = useSettings();
  const { title } = useStrings(voiceStrings);
  return (
    dictation && (
      <Button
        variant="tinted"
        icon="mic"
        label={title}
        onPress={() =>
          navigation.navigate('Dictation', { language: voiceLanguage })
        }
      />
    )
  );
}
