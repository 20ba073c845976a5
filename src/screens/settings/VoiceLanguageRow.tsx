import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { SETTING_OPTIONS, type VoiceLanguage } from '../../engine/settings';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { commonStrings } from '../../localization/commonStrings';
import { settingsStrings } from '../../localization/settingsStrings';
import { voiceStrings } from '../../localization/voiceStrings';
import { PreferenceRow } from './PreferenceRow';

/** The default voice language, and the dialog that chooses it. */
export function VoiceLanguageRow(): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(voiceStrings);
  const { cancel } = useStrings(commonStrings);
  const { santali } = useStrings(settingsStrings);
  // The keyboard's chip is always in Ol Chiki, which an English screen reader cannot speak.
  const languageNames = { ...strings.languages, sat: santali };
  const { voiceLanguage } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectLanguage(language: VoiceLanguage): void {
    setIsChoosing(false);
    updateSettings({ voiceLanguage: language });
  }

  return (
    <>
      <PreferenceRow
        icon="mic"
        label={strings.languageLabel}
        detail={languageNames[voiceLanguage]}
        onPress={() => setIsChoosing(true)}
      />
      <Dialog
        isVisible={isChoosing}
        title={strings.languageLabel}
        onDismiss={() => setIsChoosing(false)}
      >
        <View
          role="radiogroup"
          aria-label={strings.languageLabel}
          style={tw`-mx-4`}
        >
          {SETTING_OPTIONS.voiceLanguage.map(language => (
            <PreferenceRow
              key={language}
              role="radio"
              aria-checked={language === voiceLanguage}
              label={languageNames[language]}
              onPress={() => selectLanguage(language)}
              accessory={
                language === voiceLanguage ? (
                  <Icon name="radio-button-on" color="primary" />
                ) : (
                  <Icon name="radio-button-off" color="controlTrack" />
                )
              }
            />
          ))}
        </View>
        <Button
          variant="tinted"
          label={cancel}
          onPress={() => setIsChoosing(false)}
        />
      </Dialog>
    </>
  );
}
