import type { StackScreenProps } from '@react-navigation/stack';

import type { Dictionary } from '../../services/dictionary/dictionary';

export type DictionaryParamList = {
  Search: undefined;
  Entry: { entryId: string };
};

export type DictionaryScreenProps<RouteName extends keyof DictionaryParamList> =
  StackScreenProps<DictionaryParamList, RouteName> & { dictionary: Dictionary };
