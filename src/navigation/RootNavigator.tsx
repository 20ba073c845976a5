import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useTheme } from '../context/ThemeContext';
import { DictationScreen } from '../screens/dictation/DictationScreen';
import { DictionaryTab } from '../screens/dictionary/DictionaryTab';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LearnTab } from '../screens/learn/LearnTab';
import { LessonScreen } from '../screens/learn/LessonScreen';
import { NoteEditorScreen } from '../screens/notepad/NoteEditorScreen';
import { NotepadTab } from '../screens/notepad/NotepadTab';
import { SettingsTab } from '../screens/settings/SettingsTab';
import type { RootParamList } from './routes';
import { Tabs } from './TabNavigator';
import { useDictationLinks } from './useDictationLinks';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootParamList>();

function TabsScreen(): ReactElement {
  useDictationLinks();
  return (
    <Tabs.Navigator>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Dictionary" component={DictionaryTab} />
      <Tabs.Screen name="Notepad" component={NotepadTab} />
      <Tabs.Screen name="Learn" component={LearnTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const stackOptions = useStackOptions();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen
          name="Lesson"
          component={LessonScreen}
          // A tracing stroke that starts near the edge would swipe the screen away.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Dictation" component={DictationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
