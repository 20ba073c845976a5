import { createServiceHook } from '../context/PlatformContext';
import type { Settings } from '../engine/settings';
import { createSettingsService } from '../services/settings/settingsService';
import { useObservable } from './useObservable';

export const useSettingsService = createServiceHook(platform =>
  createSettingsService(platform.stores.settings, platform.eraseLearningStore),
);

export function useSettings(): Settings {
  return useObservable(useSettingsService().settings);
}
