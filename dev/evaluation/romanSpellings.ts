import { romanize } from '../../src/language/transliteration/romanize';

/** Returns scholarly Latin as typed on a keyboard without diacritics. */
export function stripDiacritics(latinText: string): string {
  return latinText
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '');
}

const VOICED_STOPS: Record<string, string> = { k: 'g', c: 'j', t: 'd', p: 'b' };

/** Returns an Ol Chiki word as chat often spells it: menaga, inj, chando. */
export function spellAsInChat(olChikiWord: string): string {
  return stripDiacritics(
    romanize(olChikiWord)
      .replace(/([kctp])’/g, (_match, stop: string) => VOICED_STOPS[stop])
      .replace(/c/g, 'ch')
      .replace(/ṅg?/g, 'ng')
      .replace(/^ñ/, 'ny')
      .replace(/ñj?/g, 'nj'),
  );
}
