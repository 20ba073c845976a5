/** Connects voice input to the keyboard's state. */
import {
  createTransliterator,
  type Transliterator,
} from '../../language/transliteration/transliterator';
import { insertText } from '../editing/edits';
import { startsWithLetter } from '../editing/textUnits';
import type { FieldKind } from '../fields/fieldProfile';
import type { EngineHost } from '../protocol';
import { readVoiceLanguageChangeTimeMs } from '../settings';
import type { KeyboardState } from '../state/keyboardState';
import { createVoiceInput, type VoiceInput } from '../voice/voiceInput';
import { resetTypedWord } from './learning';
import { updateShift } from './shift';
import { getWordSeparator } from './spacing';

const VOICE_FIELD_KINDS: FieldKind[] = ['text', 'email', 'url'];

export function isVoiceAvailable({ voice, field }: KeyboardState): boolean {
  return (
    voice !== null && VOICE_FIELD_KINDS.includes(field.kind) && !field.isSecret
  );
}

/** Call for each use of voice input, since any of them may change its panel. */
export function updateVoice(
  state: KeyboardState,
  update: (voice: VoiceInput) => void,
): void {
  if (state.voice) {
    update(state.voice);
    state.voicePanel = null;
  }
}

/** Returns null inside the app and before the first unlock. */
export function connectVoiceInput(
  state: KeyboardState,
  host: EngineHost,
): VoiceInput | null {
  if (!state.suggestions) {
    return null;
  }
  const { predictor } = state.suggestions;
  let transliterator: Transliterator | undefined;
  return createVoiceInput({
    output: state.output,
    getPreferences: () => state.preferences,
    getSettings: () => state.settings,
    getPlatform: () => state.environment.platform,
    getDefaultLanguageChangeTimeMs: () =>
      readVoiceLanguageChangeTimeMs(host.openStore('settings')),
    transliterateText(text, language) {
      transliterator ??= createTransliterator({
        lexicon: predictor.getLexicon('olchiki'),
        loadPronunciationModel: () => host.loadModel('pronunciation'),
      });
      return transliterator.transliterate(text, language);
    },
    insertText: text => insertTranscript(state, text),
  });
}

/** Dictated text is separated from its neighbours, and is not learned. */
function insertTranscript(state: KeyboardState, transcript: string): void {
  const { textBefore, textAfter } = state.mirror.snapshot;
  const prefix = getWordSeparator(textBefore);
  const suffix = startsWithLetter(textAfter) ? ' ' : '';
  resetTypedWord(state);
  insertText(state, prefix + transcript + suffix);
  updateShift(state);
}
