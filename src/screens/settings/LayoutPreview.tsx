import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeyboardView } from '../../components/keyboard/KeyboardView';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { settingsStrings } from '../../localization/settingsStrings';

/** The real keyboard, under a line that shows what it types. */
export function LayoutPreview(): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(settingsStrings);
  const [text, setText] = useState('');
  const currentLine = text.slice(text.lastIndexOf('\n') + 1);
  return (
    <View>
      <View
        style={tw`justify-center min-h-10 px-4 bg-surface border-t border-border`}
      >
        {currentLine === '' ? (
          <AppText variant="secondary">{strings.previewHint}</AppText>
        ) : (
          <AppText size={18} numberOfLines={1} ellipsizeMode="head">
            {currentLine}
          </AppText>
        )}
      </View>
      <KeyboardView text={text} onChangeText={setText} />
    </View>
  );
}
