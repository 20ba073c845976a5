import { useToast } from '../context/ToastContext';
import { useStrings } from '../context/UiLanguageContext';
import type { Settings } from '../engine/settings';
import { commonStrings } from '../localization/commonStrings';
import { useSettingsService } from './useSettings';

/** Returns a function that saves settings, and shows a toast if the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const settingsService = useSettingsService();
  const showToast = useToast();
  const strings = useStrings(commonStrings);
  return changes => {
    try {
      settingsService.updateSettings(changes);
    } catch {
      showToast(strings.saveFailed);
    }
  };
}
