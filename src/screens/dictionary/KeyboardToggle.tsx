import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { LETTERS } from '../../language/olChiki';
import { dictionaryStrings } from '../../localization/dictionaryStrings';

interface KeyboardToggleProps {
  isOpen: boolean;
  onPress: () => void;
}

/** Opens and closes the in-app keyboard. It looks like the app icon's keycap. */
export function KeyboardToggle({
  isOpen,
  onPress,
}: KeyboardToggleProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  return (
    <Touchable
      aria-label={isOpen ? strings.hideKeyboard : strings.showKeyboard}
      onPress={onPress}
      style={tw`items-center justify-center`}
    >
      <View
        style={tw`w-9 h-9 items-center justify-center rounded-tile bg-${
          isOpen ? 'primary' : 'primaryTint'
        }`}
      >
        {isOpen ? (
          <Icon name="chevron-down" size={20} color="onPrimary" />
        ) : (
          <AppText
            aria-hidden
            isBold
            size={20}
            color="onPrimaryTint"
            maxFontSizeMultiplier={1}
          >
            {LETTERS[0]}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
