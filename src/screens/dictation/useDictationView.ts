import type { IconName } from '../../components/Icon';
import { useStrings } from '../../context/UiLanguageContext';
import {
  describeVoiceState,
  isWrittenInOlChiki,
  type VoiceView,
} from '../../engine/voice/voiceView';
import { useSettings } from '../../hooks/useSettings';
import { createTransliterator } from '../../language/transliteration/transliterator';
import { commonStrings } from '../../localization/commonStrings';
import { voiceStrings } from '../../localization/voiceStrings';
import type { DictationState } from '../../services/voice/dictationController';

type DictationView = Omit<VoiceView, 'icon'> & { icon: IconName | null };

/** The app loads no model, so it spells by rule. The keyboard converts the text again with the lexicon. */
const ruleTransliterator = createTransliterator({
  lexicon: { getFrequency: () => 0, hasPrefix: () => false },
  loadPronunciationModel: () => null,
});

export function useDictationView(state: DictationState): DictationView {
  const strings = useStrings(voiceStrings);
  const { saveFailed } = useStrings(commonStrings);
  const settings = useSettings();
  const { result, language, partialText } = state;
  const text = result?.text ?? partialText;
  const transcript = isWrittenInOlChiki(language, settings)
    ? ruleTransliterator.transliterate(text, language)
    : text;
  if (!result) {
    return { ...describeVoiceState(state, strings), transcript };
  }
  return result.isWritten
    ? {
        icon: 'checkmark',
        transcript,
        message: strings.returnToKeyboard,
        actions: ['start'],
      }
    : {
        icon: 'alert-circle-outline',
        transcript,
        message: saveFailed,
        actions: ['insert', 'start'],
      };
}
