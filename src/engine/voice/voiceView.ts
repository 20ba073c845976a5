import type { VoiceStrings } from '../../localization/voiceStrings';
import type { Settings, VoiceLanguage } from '../settings';
import type { VoiceState } from './voiceSession';

export type VoiceActionName = keyof VoiceStrings['actions'];

/** What a state shows, for the keyboard's panel and the app's dictation screen alike. */
export interface VoiceView {
  /** Shown while there is no transcript. */
  icon:
    | 'cloud-offline-outline'
    | 'mic-off-outline'
    | 'alert-circle-outline'
    | 'shield-checkmark-outline'
    | 'open-outline'
    | null;
  transcript: string;
  message: string;
  /** The main action comes first. Cancel is always offered, and is not listed. */
  actions: VoiceActionName[];
}

export function isWrittenInOlChiki(
  language: VoiceLanguage,
  settings: Settings,
): boolean {
  return language === 'sat' || settings.transliterateVoice;
}

function createView(
  icon: VoiceView['icon'],
  message: string,
  ...actions: VoiceActionName[]
): VoiceView {
  return { icon, transcript: '', message, actions };
}

export function describeVoiceState(
  { phase, partialText, isApproximate }: VoiceState,
  strings: VoiceStrings,
): VoiceView {
  const note = isApproximate ? ` ${strings.approximate}` : '';
  switch (phase) {
    case 'idle':
    case 'checking':
      return createView(null, strings.checking);
    case 'notice':
      return createView(
        'shield-checkmark-outline',
        strings.notice,
        'acceptNotice',
      );
    case 'permission':
      return createView(
        'mic-off-outline',
        strings.permission,
        'requestPermission',
        'openSettings',
      );
    case 'permissionDenied':
      // The system may not prompt again, so only its settings can help.
      return createView(
        'mic-off-outline',
        strings.permission,
        'openSettings',
        'start',
      );
    case 'listening':
      return {
        ...createView(null, strings.listening + note, 'stop'),
        transcript: partialText,
      };
    case 'finishing':
      return {
        ...createView(null, strings.finishing + note),
        transcript: partialText,
      };
    case 'noRecognizer':
      return createView('mic-off-outline', strings.problems[phase]);
    case 'offline':
    case 'unsupportedLanguage':
    case 'failed': {
      const icon =
        phase === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
      const actions: VoiceActionName[] =
        partialText === '' ? ['start'] : ['insert', 'start'];
      return {
        ...createView(icon, strings.problems[phase], ...actions),
        transcript: partialText,
      };
    }
  }
}

export function describeHandoff(strings: VoiceStrings): VoiceView {
  return createView('open-outline', strings.handoff, 'openApp');
}

export function describeTranscriptOffer(
  text: string,
  isApproximate: boolean,
  strings: VoiceStrings,
): VoiceView {
  const message = isApproximate ? strings.approximate : strings.transcriptReady;
  return { ...createView(null, message, 'insert'), transcript: text };
}
