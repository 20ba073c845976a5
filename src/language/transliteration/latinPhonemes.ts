import { applyReplacements, type Replacement } from './replacements';

/** Applied in order to lowercase NFKD text. */
const NOTATION_REPLACEMENTS: Replacement[] = [
  [/[\u0313\u0315'ʼ˺]/g, '’'],
  [/([kctp])\u0301/g, '$1’'],
  [/ʔ/g, 'k’'],
  [/a\u0323|ə/g, 'ạ'],
  [/o[\u0331\u0320\u0302]/g, 'ɔ'],
  [/o\u0304/g, 'ō'],
  [/t\u0323|ʈ/g, 'ṭ'],
  [/d\u0323|ɖ/g, 'ḍ'],
  [/r\u0323|ɽ/g, 'ṛ'],
  [/n\u0323|ɳ/g, 'ṇ'],
  [/n\u0307|ŋ/g, 'ṅ'],
  [/n[\u0301\u0303]|ɲ/g, 'ñ'],
  [/m[\u0323\u0307]/g, 'ṃ'],
  [/\u0303/g, '~'],
  [/[\u0300-\u036f]/g, ''],
];

/** Letters that Unicode does not decompose into an ASCII letter and a mark. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'e',
  œ: 'e',
  ɛ: 'e',
  ø: 'o',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ɡ: 'g',
  ɟ: 'j',
  ʃ: 's',
};

/** Returns `word` in the notation of the rules. Other accents are dropped. */
export function convertLatinToPhonemes(word: string): string {
  return applyReplacements(
    word.normalize('NFKD').toLowerCase(),
    NOTATION_REPLACEMENTS,
  ).replace(/[^a-z]/g, letter => ASCII_EQUIVALENTS[letter] ?? letter);
}

/** An acute on a vowel does not count: English has it in café. */
export function hasSantaliDiacritics(word: string): boolean {
  return /[\u0301\u0303\u0307\u0313\u0315\u0320\u0323\u0331ɔəŋɖɲɳɽʈʔ˺]/.test(
    word
      .normalize('NFD')
      .toLowerCase()
      .replace(/[aeiou]\u0301/g, ''),
  );
}
