import { applyReplacements, type Replacement } from './replacements';
import { VOWEL } from './rules/scholarlyRules';

type IndicScript = 'devanagari' | 'bengali' | 'odia';

const BLOCK_SIZE = 0x80;
const BENGALI_START = 0x980;
const ODIA_START = 0xb00;

/**
 * The three blocks share one layout. Each run gives the sounds from an offset on,
 * in the notation of `indicRules.ts`. These symbols last only until the end of
 * `convertIndicToPhonemes`: + begins a sign that replaces the inherent vowel, _
 * is the virama, = a virama that forms no conjunct, * the nukta, Y is य, S is
 * ष, and R begins ऋ.
 */
const PHONEME_RUNS: ReadonlyArray<[offset: number, phonemes: string]> = [
  [0x00, '~ ~ ṃ H e ə a i i u u Ri li e e e E ɔ o o O'],
  [0x15, 'kə khə gə ghə ṅə cə chə jə jhə ñə ṭə ṭhə ḍə ḍhə ṇə tə thə də dhə nə'],
  [0x29, 'nə pə phə bə bhə mə Yə rə rə lə Lə Lə wə sə Sə sə hə +o +o *'],
  [0x3e, '+a +i +i +u +u +Ri +Ri +e +e +e +E +ɔ +o +o +O +_ t_ +O ōm'],
  [0x55, '+e +E +ạ kə khə gə jə ṛə ṛhə phə yə Ri li +li +li'],
  [0x71, 'wə e o o O u u də jə yə gə jə H ḍə bə'],
];

/** Characters outside the shared layout. */
const SPECIAL_PHONEMES: Record<string, string> = {
  '\u200c': '=',
  '\u200d': '',
  '∞': 'k’',
  '.': '*',
  '-': '',
  ৰ: 'rə',
  ॱ: '',
};

const SIGN_REPLACEMENTS: Replacement[] = [
  [/ḍ(h?)ə\*/g, 'ṛ$1ə'],
  [/Yə\*/g, 'yə'],
  // Santali writes ᱟᱹ as aa with a nukta, before or after the sign.
  [/ə\*\+a|a\*/g, '+ạ'],
  [/a([~ṃ])\*/g, 'ạ$1'],
  [/\*/g, ''],
  [/ə?\+/g, ''],
  [/_=/g, '='],
  [/j_ñ/g, 'g_y'],
];

/** Bengali and Odia: ক্ষ is kkh, য is j except below a consonant, and ং is velar. */
const EASTERN_REPLACEMENTS: Replacement[] = [
  [/^k_S/g, 'kh'],
  [/k_S/g, 'k_kh'],
  [/([^r])_Y/g, '$1_y'],
  [/Y/g, 'j'],
  [/([^mrb])_b(?!h)/g, '$1_V'],
  [/ṃ/g, 'ṅ'],
  [/E/g, 'ɔi'],
  [/O/g, 'ɔu'],
];

const SCRIPT_REPLACEMENTS: Record<IndicScript, Replacement[]> = {
  devanagari: [
    [/k_S/g, 'X'],
    [/Y/g, 'y'],
  ],
  bengali: [
    // অ্যা, and ্যা in a first syllable, spell the vowel of "bank".
    [/^([^aeiouə]*)_Ya/g, '$1e'],
    [/(^|[aei])oy(?=[aeə])/g, '$1w'],
    ...EASTERN_REPLACEMENTS,
  ],
  odia: [[/Ri/g, 'ru'], ...EASTERN_REPLACEMENTS],
};

/** Santali shows a checked consonant with a virama: on क in Devanagari, on ଗ in Odia. */
const CHECKED_CONSONANT_PATTERNS: Record<IndicScript, RegExp> = {
  devanagari: /([kctp])[_=](?=$|[aeə])/g,
  bengali: /([kctpgjdb])[_=](?=$|[aeə])/g,
  odia: /([gjdb])[_=]$/g,
};

let phonemesByOffset: string[] | undefined;

function createPhonemeTable(): string[] {
  const table = new Array<string>(BLOCK_SIZE).fill('');
  for (const [offset, run] of PHONEME_RUNS) {
    const phonemes = run.split(' ');
    table.splice(offset, phonemes.length, ...phonemes);
  }
  return table;
}

function getPhoneme(character: string): string {
  phonemesByOffset ??= createPhonemeTable();
  return (
    SPECIAL_PHONEMES[character] ??
    phonemesByOffset[character.charCodeAt(0) % BLOCK_SIZE]
  );
}

function reverseText(text: string): string {
  return [...text].reverse().join('');
}

/**
 * Replaces each silent inherent vowel with ·. It is silent at the end of a word
 * and, from right to left, between two single consonants that have vowels.
 */
function markSilentVowels(phonemes: string, script: IndicScript): string {
  const consonant = `h?[^${VOWEL}·_=~ṃ]`;
  // The last vowel is spoken after a conjunct: in Hindi, only one with y, r or w.
  const spokenEnding = script === 'bengali' ? /(_.h?|[aeiouə]h)ə$/ : /_[yrw]ə$/;
  const reversed = reverseText(phonemes);
  const withSilentEnding = spokenEnding.test(phonemes)
    ? reversed
    : reversed.replace(new RegExp(`^ə(?=${consonant}.*[${VOWEL}])`), '·');
  return reverseText(
    withSilentEnding.replace(
      new RegExp(
        `([${VOWEL}]${consonant})ə(?=${consonant}[~ṃ]?[${VOWEL}])`,
        'g',
      ),
      '$1·',
    ),
  );
}

export function getIndicScript(word: string): IndicScript {
  const codePoint = word.charCodeAt(0);
  if (codePoint >= ODIA_START) {
    return 'odia';
  }
  return codePoint >= BENGALI_START ? 'bengali' : 'devanagari';
}

/** Returns a Devanagari, Bengali or Odia word in the notation of the rules. */
export function convertIndicToPhonemes(
  word: string,
  isSantali: boolean,
): string {
  const script = getIndicScript(word);
  const writtenPhonemes = applyReplacements(
    [...word.normalize('NFC')].map(getPhoneme).join(''),
    [...SIGN_REPLACEMENTS, ...SCRIPT_REPLACEMENTS[script]],
  );
  const spokenPhonemes =
    script === 'odia'
      ? writtenPhonemes
      : markSilentVowels(writtenPhonemes, script);
  const checkedPhonemes = isSantali
    ? spokenPhonemes
        .replace(CHECKED_CONSONANT_PATTERNS[script], '$1’')
        .replace(/([aạeo])H/g, '$1k’')
    : spokenPhonemes;
  return checkedPhonemes
    .replace(/[_=]/g, '')
    .replace(/R/g, 'r')
    .replace(/S/g, 's')
    .replace(/ṇ/g, script === 'bengali' && !isSantali ? 'n' : 'ṇ');
}
