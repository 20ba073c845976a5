import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';

import type { VoiceLanguage } from '../engine/settings';

export type TabParamList = {
  Home: undefined;
  Dictionary: undefined;
  Notepad: undefined;
  Learn: undefined;
  Settings: undefined;
};

export type TabName = keyof TabParamList;

/** The routes after `Tabs` cover the tab bar. */
export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `noteId`, the editor starts a new note. */
  NoteEditor: { noteId?: string };
  Lesson: { lessonId: string };
  Dictation: { language: VoiceLanguage };
};

export type RootNavigation = StackNavigationProp<RootParamList>;
export type RootScreenProps<RouteName extends keyof RootParamList> =
  StackScreenProps<RootParamList, RouteName>;
