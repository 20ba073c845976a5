import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { FLOATING_SHADOW } from '../styles/shadows';
import { AppText } from './AppText';

interface DialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Called for the hardware back button and a tap outside the dialog. */
  onDismiss: () => void;
}

export function Dialog({
  isVisible,
  title,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();

  // A modal is outside the app's keyboard avoidance, so the keyboard could cover its buttons.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View style={tw`flex-1 items-center justify-center px-6 py-12`}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onDismiss}
          style={tw`absolute inset-0 bg-scrim`}
        />
        <View
          style={[
            tw`shrink w-full max-w-90 rounded-3xl bg-surface`,
            FLOATING_SHADOW,
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-3 p-6`}
          >
            <AppText role="heading" variant="heading" size={20}>
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
