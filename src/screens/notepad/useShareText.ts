import { useRef } from 'react';

import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../context/ToastContext';
import { useStrings } from '../../context/UiLanguageContext';
import { notepadStrings } from '../../localization/notepadStrings';

/** Returns a function that opens the share sheet, and shows a toast if that fails. */
export function useShareText(): (text: string) => void {
  const { share } = usePlatform();
  const showToast = useToast();
  const strings = useStrings(notepadStrings);
  // A second tap while the sheet opens would stack another one on it.
  const isSheetOpen = useRef(false);
  return async text => {
    if (isSheetOpen.current) {
      return;
    }
    isSheetOpen.current = true;
    await share.shareText(text).catch(() => showToast(strings.shareFailed));
    isSheetOpen.current = false;
  };
}
