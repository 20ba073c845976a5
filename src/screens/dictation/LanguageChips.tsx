import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { SETTING_OPTIONS, type VoiceLanguage } from '../../engine/settings';
import { voiceStrings } from '../../localization/voiceStrings';

interface LanguageChipsProps {
  selectedLanguage: VoiceLanguage;
  onSelect: (language: VoiceLanguage) => void;
}

export function LanguageChips({
  selectedLanguage,
  onSelect,
}: LanguageChipsProps): ReactElement {
  const { tw } = useTheme();
  const { languageLabel, languages } = useStrings(voiceStrings);
  return (
    <View
      role="radiogroup"
      aria-label={languageLabel}
      style={tw`flex-row flex-wrap justify-center gap-x-1`}
    >
      {SETTING_OPTIONS.voiceLanguage.map(language => {
        const isSelected = language === selectedLanguage;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-label={languages[language]}
            aria-checked={isSelected}
            onPress={() => onSelect(language)}
            style={tw`justify-center`}
          >
            <View
              style={tw`px-2.5 py-2 rounded-full bg-${
                isSelected ? 'primary' : 'surface'
              }`}
            >
              <AppText
                size={13}
                isBold
                color={isSelected ? 'onPrimary' : 'text'}
              >
                {languages[language]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
