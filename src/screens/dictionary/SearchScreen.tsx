import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';

import { KeyboardDock } from '../../components/keyboard/KeyboardDock';
import { KeyboardView } from '../../components/keyboard/KeyboardView';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SearchField } from '../../components/SearchField';
import { useTheme } from '../../context/ThemeContext';
import { useStrings } from '../../context/UiLanguageContext';
import { useSearchFocus } from '../../hooks/useSearchFocus';
import { commonStrings } from '../../localization/commonStrings';
import { dictionaryStrings } from '../../localization/dictionaryStrings';
import { KeyboardToggle } from './KeyboardToggle';
import { RecentLookups } from './RecentLookups';
import type { DictionaryScreenProps } from './routes';
import { SearchResults } from './SearchResults';

export function SearchScreen({
  navigation,
  dictionary,
}: DictionaryScreenProps<'Search'>): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(dictionaryStrings);
  const { tabs } = useStrings(commonStrings);
  const [query, setQuery] = useState('');
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const { isTyping, handleFocus, handleBlur } = useSearchFocus();
  // The field shows each letter before the list renders its rows.
  const deferredQuery = useDeferredValue(query.trim());

  const openEntry = useCallback(
    (entryId: string) => {
      Keyboard.dismiss();
      navigation.navigate('Entry', { entryId });
    },
    [navigation],
  );

  // Android's back button closes a keyboard before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isKeyboardOpen || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIsKeyboardOpen(false);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isKeyboardOpen]),
  );

  function toggleKeyboard(): void {
    Keyboard.dismiss();
    setIsKeyboardOpen(!isKeyboardOpen);
  }

  const keyboard = isKeyboardOpen && (
    <KeyboardView
      fieldKind="search"
      text={query}
      onChangeText={setQuery}
      onSubmit={() => setIsKeyboardOpen(false)}
    />
  );

  return (
    <Screen>
      <KeyboardDock keyboard={keyboard}>
        {!isKeyboardOpen && !isTyping && (
          <ScreenTitle title={tabs.Dictionary} />
        )}
        <View style={tw`px-4 pt-1 pb-3`}>
          <SearchField
            label={strings.searchLabel}
            value={query}
            onChangeText={setQuery}
            onFocus={() => {
              setIsKeyboardOpen(false);
              handleFocus();
            }}
            onBlur={handleBlur}
          >
            <KeyboardToggle isOpen={isKeyboardOpen} onPress={toggleKeyboard} />
          </SearchField>
        </View>
        {deferredQuery === '' ? (
          <RecentLookups
            dictionary={dictionary}
            onOpenEntry={openEntry}
            onSearch={setQuery}
          />
        ) : (
          <SearchResults
            dictionary={dictionary}
            query={deferredQuery}
            onOpenEntry={openEntry}
          />
        )}
      </KeyboardDock>
    </Screen>
  );
}
