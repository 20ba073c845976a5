import { createServiceHook } from '../context/PlatformContext';
import { createObservable } from '../services/observable';
import { useObservable } from './useObservable';

const useSystemKeyboardVisibility = createServiceHook(platform => {
  const isVisible = createObservable(false);
  platform.systemKeyboard.subscribe(isVisible.setValue);
  return isVisible;
});

export function useIsSystemKeyboardVisible(): boolean {
  return useObservable(useSystemKeyboardVisibility());
}
