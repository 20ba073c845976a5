import {
  voiceStrings,
  type VoiceStrings,
} from '../../localization/voiceStrings';
import type { Appearance, Panel } from '../panels/panel';
import type { Environment, SpeechEvent } from '../protocol';
import type { Settings, VoiceLanguage } from '../settings';
import type { CommandOutput } from '../state/commandOutput';
import type { PreferenceStore } from '../state/preferences';
import {
  createDictationUrl,
  parseTranscript,
  type Transcript,
} from './transcriptFile';
import { createVoicePanel } from './voicePanel';
import { createVoiceSession, isApproximateSantali } from './voiceSession';
import {
  describeHandoff,
  describeTranscriptOffer,
  describeVoiceState,
  isWrittenInOlChiki,
  type VoiceActionName,
  type VoiceView,
} from './voiceView';

/** The panel shows the end of a long transcript, since that is what was just said. */
const MAX_SHOWN_WORD_COUNT = 9;

export type VoiceAction =
  | { name: VoiceActionName }
  | { name: 'selectLanguage'; language: VoiceLanguage };

interface VoiceInputOptions {
  output: CommandOutput;
  getPreferences(): PreferenceStore;
  getSettings(): Settings;
  getPlatform(): Environment['platform'];
  /** When the default voice language last changed in Settings. */
  getDefaultLanguageChangeTimeMs(): number;
  transliterateText(text: string, language: VoiceLanguage): string;
  insertText(text: string): void;
}

/** Voice input in the keyboard. On Android it records; on iOS it hands over to the app. */
export interface VoiceInput {
  /** Call when the mic key is pressed. */
  openPanel(): void;
  /** Stops recording. Call on every `show` and `hide`, so that no result reaches another field. */
  closePanel(): void;
  performAction(action: VoiceAction, timeMs: number): void;
  /** Call only while the field allows voice input. */
  handleEvent(event: SpeechEvent, timeMs: number): void;
  /** Ignores timers that are not its own. */
  handleTimer(timerId: string): void;
  isOpen(): boolean;
  /** Call only while open. */
  createPanel(appearance: Appearance, needsNextKeyboardKey: boolean): Panel;
}

export function createVoiceInput(options: VoiceInputOptions): VoiceInput {
  const { output, getPreferences, getSettings } = options;
  let isHandoffShown = false;
  let offeredTranscript: Transcript | null = null;
  const session = createVoiceSession({
    output,
    hasSeenNotice: () => getPreferences().values.hasSeenVoiceNotice,
    onNoticeAccepted: () =>
      getPreferences().updateValues({ hasSeenVoiceNotice: true }),
    onTranscript: insertTranscript,
  });

  function getLanguage(): VoiceLanguage {
    const { voiceLanguage, voiceLanguageChangedAtMs } = getPreferences().values;
    return voiceLanguage !== null &&
      voiceLanguageChangedAtMs >= options.getDefaultLanguageChangeTimeMs()
      ? voiceLanguage
      : getSettings().voiceLanguage;
  }

  function selectLanguage(language: VoiceLanguage, timeMs: number): void {
    getPreferences().updateValues({
      voiceLanguage: language,
      voiceLanguageChangedAtMs: timeMs,
    });
  }

  function convertTranscript(text: string, language: VoiceLanguage): string {
    return (
      isWrittenInOlChiki(language, getSettings())
        ? options.transliterateText(text, language)
        : text
    ).normalize('NFC');
  }

  function formatTranscriptEnd(text: string, language: VoiceLanguage): string {
    const words = text.split(' ');
    const ellipsis = words.length > MAX_SHOWN_WORD_COUNT ? '…' : '';
    const shownText = words.slice(-MAX_SHOWN_WORD_COUNT).join(' ');
    return ellipsis + convertTranscript(shownText, language);
  }

  function insertTranscript(text: string, language: VoiceLanguage): void {
    options.insertText(convertTranscript(text, language));
  }

  function openPanel(): void {
    if (options.getPlatform() === 'ios') {
      isHandoffShown = true;
      output.emit({ type: 'openApp', url: createDictationUrl(getLanguage()) });
    } else {
      session.start(getLanguage());
    }
  }

  function closePanel(): void {
    session.cancel();
    isHandoffShown = false;
    offeredTranscript = null;
  }

  function offerTranscript(json: string, timeMs: number): void {
    const transcript = parseTranscript(json);
    if (
      transcript &&
      timeMs < transcript.expiresAtMs &&
      transcript.id !== getPreferences().values.usedTranscriptId
    ) {
      offeredTranscript = transcript;
      // The dictation screen's chip counts as the panel's last choice.
      selectLanguage(transcript.language, timeMs);
    } else {
      output.emit({ type: 'deleteTranscript' });
    }
  }

  /** Records the offered transcript as used, so that it is never offered again. */
  function discardOffer(): void {
    if (offeredTranscript) {
      getPreferences().updateValues({ usedTranscriptId: offeredTranscript.id });
      output.emit({ type: 'deleteTranscript' });
    }
    closePanel();
  }

  function insertOffer(transcript: Transcript, timeMs: number): void {
    discardOffer();
    if (timeMs < transcript.expiresAtMs) {
      insertTranscript(transcript.text, transcript.language);
    } else {
      isHandoffShown = true;
    }
  }

  function performAction(action: VoiceAction, timeMs: number): void {
    switch (action.name) {
      case 'selectLanguage':
        selectLanguage(action.language, timeMs);
        if (options.getPlatform() !== 'ios') {
          openPanel();
        }
        return;
      case 'start':
      case 'openApp':
        return openPanel();
      case 'stop':
        return session.stop();
      case 'cancel':
        return discardOffer();
      case 'acceptNotice':
        return session.acceptNotice();
      case 'requestPermission':
        return output.emit({ type: 'requestMicrophonePermission' });
      case 'openSettings':
        return output.emit({ type: 'openSystemSettings' });
      case 'insert':
        return offeredTranscript
          ? insertOffer(offeredTranscript, timeMs)
          : session.acceptPartialText();
    }
  }

  function describeState(strings: VoiceStrings): VoiceView {
    if (offeredTranscript) {
      const { text, language } = offeredTranscript;
      return describeTranscriptOffer(
        text,
        isApproximateSantali(text, language),
        strings,
      );
    }
    return isHandoffShown
      ? describeHandoff(strings)
      : describeVoiceState(session.getState(), strings);
  }

  return {
    openPanel,
    closePanel,
    performAction,
    handleEvent(event, timeMs) {
      if (event.type === 'transcript') {
        offerTranscript(event.json, timeMs);
      } else {
        session.handleEvent(event);
      }
    },
    handleTimer: session.handleTimer,
    isOpen: () =>
      isHandoffShown ||
      offeredTranscript !== null ||
      session.getState().phase !== 'idle',
    createPanel(appearance, needsNextKeyboardKey) {
      const view = describeState(voiceStrings[appearance.uiLanguage]);
      const language = offeredTranscript?.language ?? getLanguage();
      const transcript = formatTranscriptEnd(view.transcript, language);
      return createVoicePanel(
        { ...view, transcript },
        language,
        needsNextKeyboardKey,
        appearance,
      );
    },
  };
}
