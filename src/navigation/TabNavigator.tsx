import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

import { useTheme } from '../context/ThemeContext';
import { useIsSystemKeyboardVisible } from '../hooks/useIsSystemKeyboardVisible';
import type { TabName } from './routes';
import { TabBar } from './TabBar';

const ACTIVITY_STATES = { detached: 0, shown: 2 } as const;

/** Mounts each tab on its first visit and keeps it mounted, so that it keeps its state. */
function TabNavigator({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const isKeyboardVisible = useIsSystemKeyboardVisible();
  const { state, descriptors, navigation, NavigationContent } =
    useNavigationBuilder(TabRouter, { children });
  const selectedKey = state.routes[state.index].key;
  const [visitedKeys, setVisitedKeys] = useState([selectedKey]);
  if (!visitedKeys.includes(selectedKey)) {
    setVisitedKeys([...visitedKeys, selectedKey]);
  }

  function selectTab(index: number): void {
    const { key, name } = state.routes[index];
    Keyboard.dismiss();
    // A nested stack pops to its top when its selected tab is pressed again.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.dispatch({ ...TabActions.jumpTo(name), target: state.key });
  }

  return (
    <NavigationContent>
      {/* With `display: none`, iOS would destroy a hidden tab's native views. */}
      <ScreenContainer enabled hasTwoStates style={tw`flex-1`}>
        {state.routes
          .filter(({ key }) => visitedKeys.includes(key))
          .map(({ key }) => (
            <Screen
              key={key}
              enabled
              activityState={
                key === selectedKey
                  ? ACTIVITY_STATES.shown
                  : ACTIVITY_STATES.detached
              }
              aria-hidden={key !== selectedKey}
              style={StyleSheet.absoluteFill}
            >
              {descriptors[key].render()}
            </Screen>
          ))}
      </ScreenContainer>
      {!isKeyboardVisible && (
        <TabBar
          tabNames={state.routes.map(({ name }) => name as TabName)}
          selectedIndex={state.index}
          onSelect={selectTab}
        />
      )}
    </NavigationContent>
  );
}

export const Tabs = createNavigatorFactory(TabNavigator)();
