import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { Toast } from '../components/Toast';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTheme } from './ThemeContext';

const TOAST_DURATION_MS = 3000;
/** Clears the tab bar and the bottom toolbars. */
const TOAST_BOTTOM_OFFSET_DP = 76;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => {});

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const bottom = useBottomInset() + TOAST_BOTTOM_OFFSET_DP;
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback<ShowToast>(
    message => setToast({ message }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      <View style={tw`flex-1`}>
        {children}
        {toast && (
          <View
            style={[tw`absolute inset-x-4 pointer-events-none`, { bottom }]}
          >
            <Toast key={toast.message} message={toast.message} />
          </View>
        )}
      </View>
    </ToastContext.Provider>
  );
}

/** Returns a function that shows a short message at the bottom of the screen. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}
