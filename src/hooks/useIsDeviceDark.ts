import { useSyncExternalStore } from 'react';

import { usePlatform } from '../context/PlatformContext';

export function useIsDeviceDark(): boolean {
  const { appearance } = usePlatform();
  return useSyncExternalStore(appearance.subscribe, appearance.isDeviceDark);
}
