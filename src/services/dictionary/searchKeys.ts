/** The keys of the indexes. The build and the search both use them. */
import { createSearchKey } from '../../language/spelling';
import {
  applyReplacements,
  type Replacement,
} from '../../language/transliteration/replacements';
import { foldEnglishSpelling } from './englishForms';

/** Removes what writers of Ol Chiki disagree on, besides marks. Applied in order. */
const VARIANT_FOLDING_RULES: Replacement[] = [
  [/ /g, ''],
  [/ᱳ/g, 'ᱚ'],
  [/ᱶ/g, 'ᱣ'],
  // A nasal before a stop is also written ᱸ: ᱞᱟᱱᱫᱟ and ᱞᱟᱸᱫᱟ.
  [/[ᱝᱱ](?=[ᱜᱠ])|[ᱧᱱ](?=[ᱡᱪ])|[ᱬᱱ](?=[ᱫᱰᱴ])/g, ''],
  // Glides: ᱦᱚᱭ and ᱦᱚᱮ, ᱫᱩᱭᱟ and ᱫᱩᱟ.
  [/([ᱚᱟᱤᱩᱮ])[ᱣᱭ]([ᱚᱟᱤᱩᱮ])/g, '$1$2'],
  [/([ᱚᱟᱩ])[ᱤᱮ]$/g, '$1ᱭ'],
  [/([ᱟᱤᱮ])[ᱚᱩ]$/g, '$1ᱣ'],
  // ᱞᱟᱹᱜᱤᱛ and ᱞᱟᱹᱜᱤᱫ, ᱥᱟᱹᱦᱤᱪ and ᱥᱟᱹᱦᱤᱡ. Shorter words differ by this letter.
  [/^(.{3,})ᱛ$/, '$1ᱫ'],
  [/^(.{3,})ᱪ$/, '$1ᱡ'],
];

/** A key that the variant spellings of an Ol Chiki word share. Different words may too. */
export function getVariantKey(text: string): string {
  return applyReplacements(createSearchKey(text), VARIANT_FOLDING_RULES);
}

/** Lowercases `text` and removes its diacritics and apostrophes. */
export function removeDiacritics(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘ʼ`˺ː]/g, '');
}

/** The key of a gloss term or an English query: "To run" and "run" share one. */
export function getEnglishKey(text: string): string {
  return foldEnglishSpelling(removeDiacritics(text))
    .replace(/-/g, ' ')
    .replace(/^(to be|to|an?|the) (?=\S)/, '')
    .replace(/^\(([^()]+)\)/, '$1');
}

export function getEnglishWords(text: string): string[] {
  return getEnglishKey(text).match(/[a-z]+/g) ?? [];
}

/** Removes what people write inconsistently in romanized Santali. Applied in order. */
const ROMAN_FOLDING_RULES: Replacement[] = [
  [/ /g, ''],
  [/ɔ/g, 'o'],
  [/ə/g, 'a'],
  [/ɛ/g, 'e'],
  [/[ʔq]/g, 'k'],
  [/f/g, 'p'],
  [/v/g, 'w'],
  [/z/g, 'j'],
  // Aspiration, and the digraphs ch and sh.
  [/([kgcjtdpbs])h+/g, '$1'],
  // ᱧ as ny or nj, and ᱝ as ng.
  [/ŋ|ɲ|n[gjy]/g, 'n'],
  // Glides: calao and calaw, hoe and hoy, noa and nowa.
  [/([aeiou])[wy]([aeiou])/g, '$1$2'],
  [/([aei])[uw]/g, '$1o'],
  [/([aou])[iy]/g, '$1e'],
  // A checked consonant is written voiced or voiceless: dag and dak’.
  [/\Bg(?![aeiou])/g, 'k'],
  [/\Bj(?![aeiou])/g, 'c'],
  [/\Bd(?![aeiou])/g, 't'],
  [/\Bb(?![aeiou])/g, 'p'],
  [/-/g, ''],
  [/([a-z])\1/g, '$1'],
];

/** The key of a romanized headword or query: dak’, dak, daak and dag share one. */
export function getRomanKey(text: string): string {
  return applyReplacements(removeDiacritics(text), ROMAN_FOLDING_RULES);
}

/** Returns the keys that a word starting with `text` may start with: "bab" continues as bap’ or baba. */
export function getRomanPrefixKeys(text: string): string[] {
  const keyBeforeVowel = /[gjdb]$/i.test(text)
    ? getRomanKey(`${text}a`).slice(0, -1)
    : getRomanKey(text);
  return [...new Set([getRomanKey(text), keyBeforeVowel])];
}
