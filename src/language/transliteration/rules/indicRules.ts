import { ANY, createSegmenter, EDGE, type SpellingRule } from '../segments';
import {
  CONSONANT,
  createConsonantRules,
  createVowelRules,
  NOT_VOWEL,
  SCHOLARLY_VOWELS,
  VOWEL,
  type VowelSegments,
} from './scholarlyRules';

/*
 * Additions to the notation: ə is a spoken inherent vowel and · a silent one, E
 * is ऐ, O is औ, H the visarga, L is ଳ, X is क्ष, and V is ব below a consonant.
 */

/** Writers often leave a vowel's nasality unmarked after these. */
const NASAL = 'mnñṇ';

/** These scripts have no letter for ᱟᱹ, and writers often leave it unmarked. */
const INDIC_VOWELS: VowelSegments = {
  ...SCHOLARLY_VOWELS,
  a: { ᱟ: 0, ᱟᱹ: 0.5, ᱟᱸ: 1.5, ᱟᱺ: 2 },
  o: { ᱳ: 0, ᱚ: 0.2, ᱚᱸ: 3, ᱳᱸ: 3 },
};

/** Hindi, Bengali and Odia, and Santali that shows no sign of being Santali. */
function createIndicRules(): SpellingRule[] {
  return [
    ['i', 'ə', ANY, { ᱭᱚ: 0, ᱚ: 0.5 }],
    ['ə', 'ə', ANY, { '': 0, ᱚ: 1 }],
    ['yw', 'ə', EDGE, { ᱚ: 0, '': 1 }],
    [ANY, 'ə', EDGE, { ᱚ: 0, '': 2 }],
    [ANY, 'ə', ANY, { ᱚ: 0, ᱳ: 1.5, ᱟ: 3, ᱟᱹ: 3, ᱚᱸ: 4 }],
    ['ṛ', '·h', ANY, { ᱦ: 0, ᱷ: 0, ᱚᱦ: 2 }],
    [ANY, '·', EDGE, { '': 0, ᱚ: 4 }],
    [ANY, '·', ANY, { '': 0, ᱚ: 2.5, ᱟ: 4 }],
    [ANY, 'E', ANY, { ᱮ: 0, ᱚᱭ: 1, ᱟᱭ: 1, ᱟᱹᱭ: 1, ᱮᱭ: 1 }],
    [ANY, 'O', ANY, { ᱚᱣ: 0, ᱳ: 1, ᱚ: 1, ᱟᱣ: 1, ᱟᱹᱣ: 1, ᱚᱶ: 2 }],
    ['aạiuoə', 'e', ANY, { ᱭᱮ: 0, ᱮ: 0.5, ᱭ: 1 }],
    ['ə', 'i', ANY, { ᱭ: 0, ᱤ: 0.5, ᱭᱤ: 1 }],
    ['ɔə', 'u', ANY, { ᱣ: 0, ᱩ: 0.5 }],
    [ANY, 'H', EDGE, { ᱦ: 0, '': 0.5, ᱜ: 1 }],
    [ANY, 'H', ANY, { '': 0, ᱦ: 1, ᱜ: 1 }],
    [ANY, 'L', ANY, { ᱞ: 0, ᱲ: 0.5 }],
    [EDGE, 'X', ANY, { ᱠᱷ: 0, ᱠᱥ: 0.5, ᱪᱷ: 1 }],
    [ANY, 'X', ANY, { ᱠᱥ: 0, ᱠᱷ: 0.5, ᱠᱠᱷ: 1, ᱠᱪᱷ: 1, ᱪᱷ: 1 }],
    [ANY, 'V', ANY, { '': 0, ᱣ: 0.5, ᱵ: 1 }],
    [CONSONANT, 'y', ANY, { ᱭ: 0, ᱤᱭ: 2, '': 2.5 }],
    [ANY, 'y', ANY, { ᱭ: 0, ᱤ: 3, ᱡ: 4 }],
    [ANY, 'waṃ', ANY, { ᱣᱟᱸ: 0, ᱶᱟ: 0, ᱣᱟᱱ: 0.5, ᱣᱟᱝ: 0.5 }],
    [ANY, 'wa~', ANY, { ᱣᱟᱸ: 0, ᱶᱟ: 0 }],
    [ANY, 'w', VOWEL, { ᱣ: 0, ᱶ: 0.2, ᱵ: 2.5, ᱵᱷ: 3 }],
    [ANY, 'ṇ', NOT_VOWEL.replace(/[ṭḍ]/g, ''), { ᱬ: 0, ᱱ: 1 }],
    ...createVowelRules(INDIC_VOWELS),
    ...createConsonantRules(),
  ];
}

/** A Hindi or Bengali recognizer writes a checked consonant as a plain stop. */
function createSantaliIndicRules(): SpellingRule[] {
  // An aspirate, a doubled stop and a marked one are no candidates.
  const getNextCharacters = (stop: string): string =>
    NOT_VOWEL.replace(new RegExp(`[h’${stop}]`, 'g'), '');
  return [
    [VOWEL, 'k', getNextCharacters('k'), { ᱠ: 0, ᱜ: 2 }],
    [VOWEL, 'c', getNextCharacters('c'), { ᱪ: 0, ᱡ: 2 }],
    [VOWEL, 't', getNextCharacters('t'), { ᱛ: 0, ᱫ: 3 }],
    [VOWEL, 'p', getNextCharacters('p'), { ᱯ: 0, ᱵ: 2 }],
    [VOWEL, 'k', 'a', { ᱠ: 0, ᱜᱼ: 3 }],
    [VOWEL, 'g', 'a', { ᱜ: 0, ᱜᱼ: 1 }],
    [VOWEL, 'd', 'a', { ᱫ: 0, ᱫᱼ: 2 }],
    [ANY, 'ṃj', '·', { ᱧ: 0, ᱧᱡ: 2, ᱸᱡ: 2 }],
    ['aạe~', 'o', ANY, { ᱣ: 0, ᱶ: 1, ᱚ: 2, ᱳ: 2 }],
    [NASAL, 'u', ANY, { ᱩ: 0, ᱩᱸ: 0.5 }],
    [ANY, 'o', ANY, SCHOLARLY_VOWELS.o],
    ...createIndicRules(),
  ];
}

/** Santali in Odia script has the inherent vowel for both ᱚ and ᱳ, and doubles long vowels. */
function createSantaliOdiaRules(): SpellingRule[] {
  return [
    ['ə', 'ə', ANY, { '': 0, ᱚ: 1 }],
    ['yw', 'ə', EDGE, { ᱚ: 0, ᱳ: 0.2, '': 1 }],
    [`${CONSONANT}L`, 'ə', EDGE, { ᱚ: 0, ᱳ: 0, '': 2 }],
    [`${CONSONANT}L${EDGE}`, 'ə', ANY, { ᱚ: 0, ᱳ: 0, ᱚᱸ: 2, ᱟ: 2 }],
    ['aạ', 'a', ANY, { '': 0, ᱣᱟ: 1, ᱭᱟ: 1, ᱟ: 1 }],
    ['ạ', 'ạ', ANY, { '': 0 }],
    ['i', 'i', ANY, { ᱻ: 0, ᱭᱤ: 0.5, '': 1.5 }],
    [NASAL, 'e', ANY, { ...SCHOLARLY_VOWELS.e, ᱮᱸ: 0.5 }],
    [CONSONANT, 'e', ANY, { ...SCHOLARLY_VOWELS.e, ᱮᱸ: 1, ᱤ: 1.2 }],
    [ANY, '~w', ANY, { ᱶ: 0, ᱸᱣ: 0, ᱣ: 0.5 }],
    [ANY, '~', `aeiu${CONSONANT}L`, { ᱸ: 0, '': 0.5 }],
    [ANY, 'L', ANY, { ᱲ: 0, ᱞ: 1 }],
    ...createSantaliIndicRules(),
  ];
}

export const segmentIndic = createSegmenter(createIndicRules);
export const segmentSantaliIndic = createSegmenter(createSantaliIndicRules);
export const segmentSantaliOdia = createSegmenter(createSantaliOdiaRules);
