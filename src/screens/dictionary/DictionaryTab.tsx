import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { createServiceHook } from '../../context/PlatformContext';
import { useObservable } from '../../hooks/useObservable';
import { useStackOptions } from '../../navigation/useStackOptions';
import {
  createDictionaryLoader,
  loadBundledDictionary,
} from '../../services/dictionary/dictionaryLoader';
import { EntryScreen } from './EntryScreen';
import { LoadStatusScreen } from './LoadStatusScreen';
import type { DictionaryParamList } from './routes';
import { SearchScreen } from './SearchScreen';

const Stack = createStackNavigator<DictionaryParamList>();

const useDictionaryLoader = createServiceHook(() =>
  createDictionaryLoader(loadBundledDictionary),
);

export function DictionaryTab(): ReactElement {
  const loader = useDictionaryLoader();
  const state = useObservable(loader.state);
  const stackOptions = useStackOptions();
  if (state.status !== 'ready') {
    return (
      <LoadStatusScreen status={state.status} onRetry={loader.retryLoad} />
    );
  }
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Search">
        {props => <SearchScreen {...props} dictionary={state.dictionary} />}
      </Stack.Screen>
      <Stack.Screen name="Entry">
        {props => <EntryScreen {...props} dictionary={state.dictionary} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
