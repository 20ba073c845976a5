import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET_DP } from '../styles/tokens';

const TARGET_STYLE = {
  minHeight: MIN_TOUCH_TARGET_DP,
  minWidth: MIN_TOUCH_TARGET_DP,
};
const PRESSED_STYLE = { opacity: 0.7 };

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 48 dp target and press feedback. */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const navigation = useContext(NavigationContext);

  function handlePress(event: GestureResponderEvent): void {
    // A screen stays touchable while it leaves, so a double tap would navigate twice.
    if (navigation?.isFocused() ?? true) {
      onPress?.(event);
    }
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [TARGET_STYLE, style, pressed && PRESSED_STYLE]}
    />
  );
}
