import { createServiceHook } from '../context/PlatformContext';
import type { InputMethodStatus } from '../services/platform';
import { createSetupStatus } from '../services/setup/setupStatus';
import { useObservable } from './useObservable';

const useSetupStatusService = createServiceHook(createSetupStatus);

/** Returns null until the system has answered. */
export function useSetupStatus(): InputMethodStatus | null {
  return useObservable(useSetupStatusService());
}
