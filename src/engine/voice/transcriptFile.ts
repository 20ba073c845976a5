import { SETTING_OPTIONS, type VoiceLanguage } from '../settings';
import { stringifyAsciiJson } from '../storage';

export const TRANSCRIPT_LIFETIME_MS = 5 * 60_000;

const DICTATION_URL_PREFIX = 'santalikeyboard://dictation?language=';

/** What the iOS app leaves for the keyboard. `text` is as recognized. */
export interface Transcript {
  id: string;
  text: string;
  language: VoiceLanguage;
  expiresAtMs: number;
}

export function serializeTranscript(
  text: string,
  language: VoiceLanguage,
  timeMs: number,
): string {
  const transcript: Transcript = {
    id: String(timeMs),
    text,
    language,
    expiresAtMs: timeMs + TRANSCRIPT_LIFETIME_MS,
  };
  return stringifyAsciiJson(transcript);
}

/** Returns null if `json` is damaged. */
export function parseTranscript(json: string): Transcript | null {
  try {
    const { id, text, language, expiresAtMs } = JSON.parse(json);
    const isValid =
      typeof id === 'string' &&
      typeof text === 'string' &&
      SETTING_OPTIONS.voiceLanguage.includes(language) &&
      Number.isFinite(expiresAtMs);
    return isValid ? { id, text, language, expiresAtMs } : null;
  } catch {
    return null;
  }
}

export function createDictationUrl(language: VoiceLanguage): string {
  return DICTATION_URL_PREFIX + language;
}

/** Returns null unless `url` is a dictation URL. */
export function parseDictationUrl(url: string): VoiceLanguage | null {
  return (
    SETTING_OPTIONS.voiceLanguage.find(
      language => createDictationUrl(language) === url,
    ) ?? null
  );
}
