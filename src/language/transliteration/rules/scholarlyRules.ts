import {
  ANY,
  createSegmenter,
  EDGE,
  type Segment,
  type SpellingRule,
} from '../segments';

/*
 * Latin and Indic words are first written in one notation, a character a sound:
 * scholarly Latin, with ɔ for a certain ᱚ, ō for a certain ᱳ, ~ for a nasal
 * vowel, ṃ for the anusvara and ’ for a checked consonant.
 */
export const VOWEL = 'aạeiouɔōəEO';
export const CONSONANT = 'bcdfghjklmnpqrstvwxyzṭḍṛṇṅñṃ';
export const NOT_VOWEL = `${CONSONANT}${EDGE}-’·`;

const Y_GLIDE: Segment = { ᱭ: 0, '': 0.2 };
const W_GLIDE: Segment = { ᱣ: 0, '': 0, ᱶ: 0.2 };
const OPTIONAL_Y_GLIDE: Segment = { '': 0, ᱭ: 0.5 };
const NASAL_GLIDE: Segment = { ᱭ: 0, ᱣ: 0, '': 0 };
const NASAL_WA: Segment = { ᱶᱟ: 0, ᱸᱣᱟᱸ: 0, ᱸᱣᱟ: 0.5, ᱣᱟᱸ: 0.5, ᱣᱟ: 2 };
const PHAARKAA: Segment = { ᱼ: 0, '': 2 };

export interface VowelSegments {
  a: Segment;
  ạ: Segment;
  o: Segment;
  ɔ: Segment;
  e: Segment;
  i: Segment;
  u: Segment;
}

export const SCHOLARLY_VOWELS: VowelSegments = {
  a: { ᱟ: 0, ᱟᱹ: 1.3, ᱟᱸ: 2, ᱚ: 2.7 },
  ạ: { ᱟᱹ: 0, ᱟ: 0.7, ᱟᱺ: 2, ᱟᱸ: 3 },
  o: { ᱚ: 0, ᱳ: 0, ᱚᱸ: 2, ᱚᱹ: 1, ᱟ: 3.5 },
  ɔ: { ᱚ: 0, ᱳ: 0.5, ᱚᱸ: 2, ᱚᱹ: 1 },
  e: { ᱮ: 0, ᱮᱸ: 2, ᱮᱹ: 0.5, ᱮᱺ: 2, ᱤ: 2.5 },
  i: { ᱤ: 0, ᱤᱸ: 2, ᱮ: 2.5 },
  u: { ᱩ: 0, ᱩᱸ: 2 },
};

/** Latin spells most glides as vowels (hoe, benao) or omits them (sea, noa). */
export function createVowelRules(vowels: VowelSegments): SpellingRule[] {
  const { a, ạ, o, ɔ, e, i, u } = vowels;
  return [
    ['aạɔou~', 'ea', ANY, { ᱭ: 0, ᱮᱭ: 3, ᱮ: 3 }, a],
    ['aạɔou~', 'e', ANY, { ᱭ: 0, ᱭᱮ: 2, ᱮ: 2, ᱤ: 4 }],
    ['aạ~', 'oa', ANY, { ᱣ: 0, ᱶ: 0.5, ᱚᱣ: 4 }, a],
    ['aạe~', 'o', ANY, { ᱣ: 0, ᱶ: 0.2, ᱣᱚ: 2, ᱭᱚ: 2, ᱚ: 2, ᱳ: 3, ᱩ: 3 }],
    ['ạ', 'u', ANY, { ᱣ: 0, ᱩ: 0, ᱶ: 0.5 }],
    ['a', 'u', ANY, { ᱩ: 0, ᱣ: 0.5, ᱶ: 2 }],
    ['i', 'u', ANY, { ᱩ: 0, ᱣ: 0.5, ᱭᱩ: 1 }],
    ['aạoɔeu', 'i', 'kctp', { ᱭᱤ: 0, ᱤ: 0.5, ᱭ: 0.5 }],
    ['ạu', 'i', ANY, { ᱭ: 0, ᱤ: 0, ᱭᱤ: 0.5 }],
    ['aoɔe~', 'i', ANY, { ᱭ: 0, ᱤ: 0, ᱭᱤ: 0.5 }],
    ['ie', 'a', ANY, Y_GLIDE, a],
    ['ie', 'ạ', ANY, Y_GLIDE, ạ],
    ['i', 'o', ANY, Y_GLIDE, o],
    ['ie', 'ɔ', ANY, Y_GLIDE, ɔ],
    ['ie', 'e', ANY, OPTIONAL_Y_GLIDE, e],
    ['oɔu', 'a', ANY, W_GLIDE, a],
    ['oɔu', 'ạ', ANY, W_GLIDE, ạ],
    ['~', 'a', ANY, NASAL_GLIDE, a],
    [ANY, 'ạ~', ANY, { ᱟᱺ: 0, ᱟᱸ: 1, ᱟᱹ: 1.5 }],
    [ANY, 'a', ANY, a],
    [ANY, 'ạ', ANY, ạ],
    [ANY, 'o', ANY, o],
    [ANY, 'ɔ', ANY, ɔ],
    [ANY, 'ō', ANY, { ᱳ: 0, ᱚ: 2 }],
    [ANY, 'e', ANY, e],
    [ANY, 'i', ANY, i],
    [ANY, 'u', ANY, u],
  ];
}

/** `letter` is checked unless a vowel follows, so its voiced sound needs the ahad. */
function createStopRules(
  voiceless: string,
  voiced: string,
  letter: string,
): SpellingRule[] {
  const checked = { [letter]: 0, [`${letter}ᱽ`]: 1 };
  const plain = { [letter]: 0 };
  return [
    [ANY, `${voiceless}’`, VOWEL, plain, PHAARKAA],
    [ANY, `${voiced}’`, VOWEL, plain, PHAARKAA],
    [ANY, `${voiceless}’`, ANY, checked],
    [ANY, `${voiced}’`, ANY, checked],
    [ANY, voiced, `${VOWEL}h${voiced}wy`, plain],
    [ANY, voiced, ANY, { [`${letter}ᱽ`]: 0, [letter]: 0.7 }],
  ];
}

function createNasalRules(): SpellingRule[] {
  return [
    [ANY, '~wa~', ANY, NASAL_WA],
    [ANY, '~oa~', ANY, NASAL_WA],
    [ANY, 'wa~', ANY, { ᱶᱟ: 0, ᱣᱟᱸ: 0, ᱶᱟᱸ: 0, ᱣᱟ: 1.5 }],
    [ANY, '~w', ANY, { ᱶ: 0, ᱸᱣ: 0, ᱸᱶ: 0, ᱣ: 1.5 }],
    [ANY, '~o', ANY, { ᱶ: 0, ᱸᱣ: 0, ᱸᱶ: 0, ᱣ: 1.5 }],
    [ANY, 'w~', ANY, { ᱶ: 0, ᱸᱣ: 2, ᱣ: 3 }],
    [ANY, '~', 'ṛh', { ᱸ: 0, '': 0.5 }],
    [ANY, '~', 'kg', { ᱸ: 0, ᱝ: 1, '': 1.5 }],
    [ANY, '~', 'tdṭḍ', { ᱸ: 0, ᱱ: 1, '': 1.5 }],
    [ANY, '~', ANY, { ᱸ: 0, '': 1.5 }],
    ['~', 'ṛ', ANY, { ᱲ: 0, ᱬ: 0 }],
    [ANY, 'ṃ', 'kg', { ᱝ: 0, ᱸ: 0, ᱱ: 1, '': 2 }],
    [ANY, 'ṃ', 'cj', { ᱧ: 0, ᱸ: 0, ᱱ: 0.3, '': 2 }],
    [ANY, 'ṃ', 'ṭḍ', { ᱱ: 0, ᱸ: 0, ᱬ: 0, ᱸᱬ: 0, '': 2 }],
    [ANY, 'ṃ', 'td', { ᱱ: 0, ᱸ: 0, '': 2 }],
    [ANY, 'ṃ', 'pb', { ᱢ: 0, ᱸ: 0, '': 2 }],
    [ANY, 'ṃ', 'ṇnmṅñ', { '': 0, ᱸ: 0 }],
    [ANY, 'ṃ', 's', { ᱸ: 0, ᱝ: 0.5, ᱱ: 0.5, '': 3 }],
    [ANY, 'ṃ', ANY, { ᱸ: 0, ᱝ: 1, '': 1.5 }],
    [ANY, 'ṅ', 'kg', { ᱝ: 0, ᱸ: 1, ᱱ: 1.5 }],
    [ANY, 'ṅ', ANY, { ᱝ: 0, ᱧ: 5, ᱱ: 5 }],
    [ANY, 'ñ', 'cj', { ᱧ: 0, ᱸ: 1, ᱱ: 1 }],
    [ANY, 'ñ', ANY, { ᱧ: 0, ᱝ: 5 }],
    [ANY, 'ṇ', 'cj', { ᱧ: 0, ᱬ: 1, ᱱ: 1 }],
    [ANY, 'ṇ', 'kg', { ᱝ: 0, ᱬ: 1, ᱱ: 1 }],
    [ANY, 'ṇ', 'ṭḍ', { ᱬ: 0, ᱱ: 0.5, ᱸ: 1.5, ᱸᱬ: 2 }],
    [ANY, 'ṇ', ANY, { ᱬ: 0, ᱱ: 2, ᱸᱬ: 2 }],
    [ANY, 'n', 'ṭḍ', { ᱱ: 0, ᱬ: 0, ᱸ: 0.7, ᱸᱬ: 0.5 }],
    [ANY, 'n', 'cj', { ᱧ: 0, ᱱ: 0.5, ᱸ: 2 }],
    [ANY, 'n', 'td', { ᱱ: 0, ᱸ: 1.5 }],
    [ANY, 'n', ANY, { ᱱ: 0 }],
    [ANY, 'm', 'pb', { ᱢ: 0, ᱸ: 3 }],
    [ANY, 'm', ANY, { ᱢ: 0 }],
  ];
}

/** Consonants that the source spells exactly. Other tables override these. */
export function createConsonantRules(): SpellingRule[] {
  return [
    ...createStopRules('k', 'g', 'ᱜ'),
    ...createStopRules('c', 'j', 'ᱡ'),
    ...createStopRules('t', 'd', 'ᱫ'),
    ...createStopRules('p', 'b', 'ᱵ'),
    ...createNasalRules(),
    ['kgcjtdpbṭḍ', 'h', ANY, { ᱷ: 0, ᱦ: 4, '': 6 }],
    ['ṛ', 'h', ANY, { ᱦ: 0, ᱷ: 0, '': 3 }],
    ['h', 'h', ANY, { '': 0, ᱦ: 0 }],
    [ANY, 'h', ANY, { ᱦ: 0, ᱷ: 4 }],
    ['k', 'k', ANY, { ᱠ: 0, '': 2 }],
    ['c', 'c', ANY, { ᱪ: 0, '': 2 }],
    ['t', 't', ANY, { ᱛ: 0, '': 2 }],
    ['l', 'l', ANY, { ᱞ: 0, '': 2 }],
    [ANY, 'k', ANY, { ᱠ: 0 }],
    [ANY, 'c', ANY, { ᱪ: 0 }],
    [ANY, 't', ANY, { ᱛ: 0 }],
    [ANY, 'p', ANY, { ᱯ: 0 }],
    [ANY, 'ṭ', ANY, { ᱴ: 0 }],
    [ANY, 'ḍ', ANY, { ᱰ: 0, ᱲ: 5 }],
    [ANY, 'ṛ', ANY, { ᱲ: 0, ᱬ: 4, ᱨ: 6, ᱰ: 6 }],
    [ANY, 'r', ANY, { ᱨ: 0 }],
    [ANY, 'l', ANY, { ᱞ: 0 }],
    [ANY, 's', ANY, { ᱥ: 0 }],
    [ANY, 'y', ANY, { ᱭ: 0, ᱤ: 2 }],
    [ANY, 'w', ANY, { ᱣ: 0, ᱶ: 0.2 }],
    [ANY, 'v', ANY, { ᱣ: 0, ᱵᱷ: 1, ᱵ: 1.5, ᱶ: 1.5 }],
    [ANY, 'f', ANY, { ᱯᱷ: 0 }],
    [ANY, 'z', ANY, { ᱡ: 0 }],
    [ANY, 'q', ANY, { ᱠ: 0 }],
    [ANY, 'x', ANY, { ᱠᱥ: 0 }],
    ['kgcjtdpb’', '-', VOWEL, PHAARKAA],
    [VOWEL, '’', ANY, { '': 0, ᱜ: 1, ᱜᱼ: 1 }],
  ];
}

export const segmentScholarlyLatin = createSegmenter(() => [
  ...createVowelRules(SCHOLARLY_VOWELS),
  ...createConsonantRules(),
]);
