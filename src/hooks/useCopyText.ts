import { usePlatform } from '../context/PlatformContext';
import { useToast } from '../context/ToastContext';
import { useStrings } from '../context/UiLanguageContext';
import { commonStrings } from '../localization/commonStrings';

/** Returns a function that copies text, and shows a toast with the outcome. */
export function useCopyText(): (text: string) => void {
  const { clipboard } = usePlatform();
  const showToast = useToast();
  const strings = useStrings(commonStrings);
  return text => {
    try {
      clipboard.copyText(text);
      showToast(strings.copied);
    } catch {
      showToast(strings.copyFailed);
    }
  };
}
