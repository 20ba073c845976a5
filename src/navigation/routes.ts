import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';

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
  /** `language` comes from a URL, so the screen validates it. */
  Dictation: { language?: string } | undefined;
};

export type RootNavigation = StackNavigationProp<RootParamList>;
export type RootScreenProps<RouteName extends keyof RootParamList> =
  StackScreenProps<RootParamList, RouteName>;
