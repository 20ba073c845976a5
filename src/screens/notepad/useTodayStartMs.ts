import { useSyncExternalStore } from 'react';

import { usePlatform } from '../../context/PlatformContext';

/** Returns the start of the local day in epoch milliseconds, re-read on each render and on foreground. */
export function useTodayStartMs(): number {
  const { lifecycle } = usePlatform();
  return useSyncExternalStore(lifecycle.subscribe, () =>
    new Date().setHours(0, 0, 0, 0),
  );
}
