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

/** Dialects swap e and i, and Hindi spelling has a for ᱚ: bharat. */
export const VOWEL_CHANGE_COST = 2.5;

const EVERYDAY_VOWELS: VowelSegments = {
  ...SCHOLARLY_VOWELS,
  a: { ᱟ: 0, ᱟᱹ: 0.1, ᱟᱸ: 0.3, ᱟᱺ: 0.3, ᱚ: VOWEL_CHANGE_COST },
  o: { ᱚ: 0, ᱳ: 0, ᱚᱸ: 0.3, ᱳᱸ: 0.3, ᱟ: 3.5 },
  e: { ᱮ: 0, ᱮᱸ: 0.3, ᱮᱹ: 0.7, ᱮᱺ: 0.3, ᱤ: VOWEL_CHANGE_COST },
  i: { ᱤ: 0, ᱤᱸ: 0.3, ᱮ: VOWEL_CHANGE_COST },
  u: { ᱩ: 0, ᱩᱸ: 0.3 },
};

function createDigraphRules(): SpellingRule[] {
  return [
    [ANY, 'aa', ANY, { ᱟ: 0, ᱟᱹ: 1, ᱟᱣᱟ: 2, ᱟᱭᱟ: 2, ᱟᱜᱼᱟ: 2, ᱟᱟ: 2 }],
    [ANY, 'ee', ANY, { ᱤ: 0, ᱮᱭ: 0.5, ᱮᱭᱮ: 1, ᱮ: 2, ᱮᱮ: 2 }],
    [ANY, 'oo', ANY, { ᱩ: 0, ᱳ: 1, ᱚ: 2, ᱚᱣ: 2 }],
    [ANY, 'chh', ANY, { ᱪᱷ: 0, ᱪ: 3 }],
    [ANY, 'ch’', VOWEL, { ᱡᱼ: 0, ᱡ: 2 }],
    [ANY, 'ch’', ANY, { ᱡ: 0 }],
    [VOWEL, 'ch', NOT_VOWEL, { ᱡ: 0, ᱪ: 0.5, ᱪᱷ: 1 }],
    [ANY, 'ch', ANY, { ᱪ: 0, ᱪᱷ: 0.2 }],
    [ANY, 'ck', ANY, { ᱠ: 0, ᱡᱠ: 0.5, ᱪᱠ: 0.5 }],
    [ANY, 'sh', ANY, { ᱥ: 0, ᱥᱦ: 2 }],
    [ANY, 'rh', ANY, { ᱲᱦ: 0, ᱨᱦ: 0, ᱲᱷ: 1, ᱲ: 2 }],
    [EDGE, 'ny', ANY, { ᱧ: 0, ᱱᱭ: 1 }],
    [EDGE, 'nj', ANY, { ᱧ: 0 }],
    [EDGE, 'ng', ANY, { ᱧ: 0 }],
    [EDGE, 'gn', ANY, { ᱧ: 0 }],
    [ANY, 'ny', ANY, { ᱧ: 0, ᱱᱭ: 0.5, ᱸᱭ: 1, ᱱᱤ: 3 }],
    [ANY, 'nj', 'h', { ᱧᱡ: 0, ᱸᱡ: 1, ᱱᱡ: 1 }],
    [ANY, 'nj', VOWEL, { ᱧᱡ: 0, ᱧ: 0.5, ᱸᱡ: 1, ᱱᱡ: 1 }],
    [ANY, 'nj', ANY, { ᱧ: 0, ᱧᱡ: 1, ᱸᱡ: 1, ᱧᱡᱽ: 1 }],
    [ANY, 'ng', `${VOWEL}h`, { ᱝᱜ: 0, ᱸᱜ: 0.5, ᱝ: 1, ᱱᱜ: 1, ᱧ: 1.5, ᱧᱜ: 2 }],
    ['ie', 'ng', ANY, { ᱧ: 0, ᱝ: 0.2, ᱝᱜ: 2, ᱸᱜ: 2 }],
    [ANY, 'ng', ANY, { ᱝ: 0, ᱧ: 2, ᱝᱜ: 2, ᱸᱜ: 2, ᱝᱜᱽ: 2 }],
  ];
}

/** People write a checked consonant as either stop, mostly without the apostrophe. */
function createUnmarkedStopRules(): SpellingRule[] {
  const consonant = CONSONANT.replace('h', '');
  return [
    ['ie', 'k', EDGE, { ᱠ: 0, ᱜ: 0, ᱜᱽ: 1 }],
    [`${VOWEL}w`, 'k', EDGE, { ᱜ: 0, ᱠ: 0, ᱜᱽ: 1 }],
    [VOWEL, 'c', EDGE, { ᱡ: 0, ᱪ: 0, ᱡᱽ: 1 }],
    [VOWEL, 't', EDGE, { ᱛ: 0, ᱫ: 0.5, ᱴ: 0.5, ᱫᱽ: 1.5 }],
    [VOWEL, 'p', EDGE, { ᱯ: 0, ᱵ: 0.5, ᱵᱽ: 1.5 }],
    [ANY, 'k', '-', { ᱜ: 0 }],
    [ANY, 'c', '-', { ᱡ: 0 }],
    [ANY, 't', '-', { ᱫ: 0 }],
    [ANY, 'p', '-', { ᱵ: 0 }],
    [VOWEL, 'k', consonant, { ᱠ: 0, ᱜ: 1 }],
    [VOWEL, 'c', consonant, { ᱪ: 0, ᱡ: 1 }],
    [VOWEL, 't', consonant, { ᱛ: 0, ᱴ: 0.5, ᱫ: 1 }],
    [VOWEL, 'p', consonant, { ᱯ: 0, ᱵ: 1 }],
    [`${VOWEL}w`, 'k', 'ae', { ᱠ: 0, ᱜᱼ: 1, ᱜ: 4 }],
    [VOWEL, 'c', 'ae', { ᱪ: 0, ᱡᱼ: 1.5 }],
    [VOWEL, 't', 'ae', { ᱛ: 0, ᱴ: 0.5, ᱫᱼ: 1.5 }],
    ['aouw', 'ga', `${EDGE}eym`, { ᱜᱼ: 0, ᱜ: 0 }, EVERYDAY_VOWELS.a],
    [VOWEL, 'g', 'ae', { ᱜ: 0, ᱜᱼ: 0.2 }],
    [VOWEL, 'j', 'ae', { ᱡ: 0, ᱡᱼ: 0.5 }],
    [VOWEL, 'b', 'ae', { ᱵ: 0, ᱵᱼ: 0.5 }],
    [VOWEL, 'd', 'ae', { ᱫ: 0, ᱰ: 0.5, ᱫᱼ: 0.2, ᱲ: 3 }],
    [ANY, 'g', 'rl', { ᱜᱽ: 0, ᱜ: 0.2 }],
    [ANY, 'j', 'rl', { ᱡᱽ: 0, ᱡ: 0.2 }],
    [ANY, 'b', 'rl', { ᱵᱽ: 0, ᱵ: 0.2 }],
    [ANY, 'd', 'rl', { ᱫᱽ: 0, ᱫ: 0.2, ᱰ: 0.5 }],
    [ANY, 'g', `${consonant}${EDGE}-`, { ᱜ: 0, ᱜᱽ: 0.5 }],
    [ANY, 'j', `${consonant}${EDGE}-`, { ᱡ: 0, ᱡᱽ: 0.5 }],
    [ANY, 'b', `${consonant}${EDGE}-`, { ᱵ: 0, ᱵᱽ: 0.5 }],
    [ANY, 'd', `${consonant}${EDGE}-`, { ᱫ: 0, ᱰ: 0.5, ᱫᱽ: 0.5, ᱲ: 3 }],
    [VOWEL, 'd', `${VOWEL}h`, { ᱫ: 0, ᱰ: 0.5, ᱲ: 3 }],
    [ANY, 'd', `${VOWEL}h`, { ᱫ: 0, ᱰ: 0.5 }],
    ['s', 't', `${VOWEL}r${EDGE}`, { ᱴ: 0, ᱛ: 0 }],
    ['t', 't', ANY, { ᱛ: 0, ᱴ: 0.5, '': 2 }],
    [ANY, 't', `${VOWEL}${CONSONANT}${EDGE}`, { ᱛ: 0, ᱴ: 0.5 }],
  ];
}

/** Latin without diacritics, as people type Santali in chat. */
function createEverydayRules(): SpellingRule[] {
  return [
    ...createDigraphRules(),
    ...createUnmarkedStopRules(),
    [EDGE, 'n', ANY, { ᱱ: 0, ᱧ: 1 }],
    [ANY, 'n', 'k', { ᱝ: 0, ᱱ: 0.2, ᱸ: 1, ᱧ: 1.5 }],
    [ANY, 'n', 'td', { ᱱ: 0, ᱬ: 0.5, ᱸ: 2, ᱸᱬ: 1, ᱝ: 1.5, ᱧ: 1.5 }],
    [ANY, 'n', 'c', { ᱧ: 0, ᱱ: 0.5, ᱸ: 1 }],
    [ANY, 'n', 'r', { ᱱ: 0, ᱸ: 0.5, ᱝ: 1.5, ᱧ: 1.5, '': 2 }],
    [ANY, 'n', VOWEL, { ᱱ: 0, ᱧ: 1, ᱬ: 1, ᱝ: 2 }],
    [ANY, 'n', ANY, { ᱱ: 0, ᱧ: 1, ᱝ: 1, ᱬ: 1, ᱸ: 3 }],
    [EDGE, 'r', ANY, { ᱨ: 0 }],
    [ANY, 'r', ANY, { ᱨ: 0, ᱲ: 0.5, ᱬ: 2 }],
    [CONSONANT, 'y', NOT_VOWEL, { ᱤ: 0, ᱭ: 1 }],
    ...createVowelRules(EVERYDAY_VOWELS),
    ...createConsonantRules(),
  ];
}

export const segmentEverydayLatin = createSegmenter(createEverydayRules);
