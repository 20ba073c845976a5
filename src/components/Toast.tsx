import type { ReactElement } from 'react';

import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { FLOATING_SHADOW } from '../styles/shadows';
import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { Touchable } from './Touchable';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** The toast itself. Use `useToast` unless the screen controls its position and duration. */
export function Toast({ message, action }: ToastProps): ReactElement {
  const { tw } = useTheme();

  useAnnouncement(message);

  return (
    <FadeIn
      style={[
        tw`flex-row items-center min-h-13 rounded-button bg-inverseSurface`,
        FLOATING_SHADOW,
      ]}
    >
      <AppText color="onInverseSurface" style={tw`flex-1 px-4 py-2`}>
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={tw`justify-center px-4`}
        >
          <AppText isBold color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </FadeIn>
  );
}
