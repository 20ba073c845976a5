/**
 * Separates a Santali word from its grammatical ending. The keyboard's suffix
 * table is statistical and includes second parts of compounds, which would give
 * a word the meaning of an unrelated stem.
 */
import { createSearchKey } from '../../language/spelling';
import { romanize } from '../../language/transliteration/romanize';
import { getRomanKey } from './searchKeys';

const MIN_STEM_LENGTH = 2;
const MAX_ENDING_LENGTH = 14;

/** Each slot lists its suffixes, without marks. */
const NUMBER = 'ᱠᱚ ᱠᱩ ᱠᱤᱱ';
const CLASSIFIER = 'ᱴᱟᱜ ᱴᱟᱝ ᱴᱮᱱ ᱛᱮᱫ ᱤᱡ ᱟᱱ';
const CASE =
  'ᱨᱮ ᱛᱮ ᱟᱜ ᱨᱮᱱ ᱨᱤᱱ ᱨᱤᱱᱤᱡ ᱨᱮᱱᱟᱜ ᱨᱮᱭᱟᱜ ᱠᱷᱚᱱ ᱴᱷᱮᱱ ᱥᱮᱫ ᱥᱟᱶ ᱞᱮᱠᱟ ᱞᱮᱠᱟᱱ ᱞᱟᱜᱤᱫ';
const EMPHASIS = 'ᱜᱮ ᱫᱚ ᱦᱚ';
const PERSON = 'ᱧ ᱤᱧ ᱢ ᱮᱢ ᱢᱮ ᱮ ᱭ ᱞᱮ ᱯᱮ ᱵᱚᱱ ᱵᱚ ᱞᱟᱝ ᱞᱤᱧ ᱵᱮᱱ ᱵᱤᱱ ᱠᱚ ᱠᱩ ᱠᱤᱱ';
const VOICE = 'ᱜ ᱚᱜ ᱳᱜ ᱩᱜ ᱡᱚᱝ ᱚᱪᱚ ᱦᱚᱪᱚ ᱫᱟᱲᱮ';
const TENSE = 'ᱮᱫ ᱮᱱ ᱠᱮᱫ ᱠᱮᱜ ᱞᱮᱫ ᱞᱮᱜ ᱞᱮᱱ ᱟᱠᱟᱫ ᱟᱠᱟᱱ ᱠᱟᱫ ᱠᱟᱜ ᱟᱫ ᱟᱜ ᱠᱮ ᱞᱮ ᱟ';
const COPULA = 'ᱠᱟᱱ ᱜᱮ';
const CLAUSE_END = 'ᱟ ᱠᱟᱛᱮ ᱠᱟᱛᱮᱫ ᱠᱟᱛᱮᱜ ᱠᱷᱟᱱ ᱛᱮ ᱨᱮ';

const NOUN_SLOTS = [CLASSIFIER, NUMBER, CASE, CASE, EMPHASIS, PERSON];
const VERB_SLOTS = [VOICE, TENSE, PERSON, COPULA, CLAUSE_END, PERSON];

/** Every slot is optional, and a glide may precede a suffix that starts with a vowel. */
function createEndingPattern(getKey: (suffix: string) => string): RegExp {
  function getSlotPattern(slot: string): string {
    const suffixes = slot
      .split(' ')
      .map(suffix => getKey(suffix).replace(/^[ᱚᱟᱤᱩᱮᱳ]/, '[ᱭᱣ]?$&'));
    return `(?:${suffixes.join('|')})?`;
  }
  const patterns = [NOUN_SLOTS, VERB_SLOTS].map(slots =>
    slots.map(getSlotPattern).join(''),
  );
  return new RegExp(`^(?:${patterns.join('|')})$`);
}

const OL_CHIKI_ENDING = createEndingPattern(suffix => suffix);
const ROMAN_ENDING = createEndingPattern(suffix =>
  getRomanKey(romanize(suffix)),
);

function listStems(
  word: string,
  isEnding: (text: string) => boolean,
): string[] {
  const stems: string[] = [];
  const minLength = Math.max(MIN_STEM_LENGTH, word.length - MAX_ENDING_LENGTH);
  for (let length = word.length - 1; length >= minLength; length--) {
    if (isEnding(word.slice(length))) {
      stems.push(word.slice(0, length));
    }
  }
  return stems;
}

/** Returns each start of `word` that a grammatical ending follows, the longest first. */
export function listOlChikiStems(word: string): string[] {
  // Any mark but ᱼ belongs to the letter before it, and so stays with the stem.
  return listStems(
    word,
    text =>
      /^ᱼ?[ᱚ-ᱶ]/.test(text) && OL_CHIKI_ENDING.test(createSearchKey(text)),
  );
}

/** Like `listOlChikiStems`, for a result of `getRomanKey`. */
export function listRomanStems(key: string): string[] {
  return listStems(key, text => ROMAN_ENDING.test(text));
}

export interface StemMatch {
  /** Of the stem's entry. */
  offset: number;
  endingLength: number;
  /** Of the stem, in a million words. */
  frequency: number;
}

/** A stem that is one letter longer is preferred, unless it is this much rarer. */
const LETTER_LIKELIHOOD_RATIO = 8;
/** Keeps the very frequent two-letter particles from claiming longer words. */
const MAX_STEM_FREQUENCY = 1000;
/** A shorter ending is as often a chance match, or a word that is still being typed. */
const MIN_EVIDENT_ENDING_LENGTH = 2;

function getLikelihood({ endingLength, frequency }: StemMatch): number {
  const effectiveLength = Math.max(endingLength, MIN_EVIDENT_ENDING_LENGTH);
  return (
    (1 + Math.min(frequency, MAX_STEM_FREQUENCY)) /
    LETTER_LIKELIHOOD_RATIO ** effectiveLength
  );
}

/** Returns the likeliest of the ways to split one word, or null if there is none. */
export function selectStem(matches: StemMatch[]): StemMatch | null {
  return (
    [...matches].sort((a, b) => getLikelihood(b) - getLikelihood(a))[0] ?? null
  );
}

/** Returns whether `stem` ranks above the best word that extends the query, if there is one. */
export function precedesCompletion(
  stem: StemMatch,
  completionOffset: number | undefined,
): boolean {
  return (
    completionOffset === undefined ||
    (stem.endingLength >= MIN_EVIDENT_ENDING_LENGTH &&
      stem.offset < completionOffset)
  );
}
