import type { CompositeScreenProps } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { RootScreenProps } from '../../navigation/routes';

export type LearnParamList = {
  LessonList: undefined;
  AlphabetChart: undefined;
  /** `symbolIndex` is an index into the course's symbols. */
  Symbol: { symbolIndex: number };
};

export type LearnScreenProps<RouteName extends keyof LearnParamList> =
  CompositeScreenProps<
    StackScreenProps<LearnParamList, RouteName>,
    RootScreenProps<'Tabs'>
  >;
