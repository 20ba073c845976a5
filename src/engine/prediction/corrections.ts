import type { Lexicon, Script } from '../../language/lexicon';
import {
  AHAD,
  CHECKED_CONSONANTS,
  PHAARKAA,
  VOWELS,
} from '../../language/olChiki';
import type { KeyNeighbours } from './types';

/** How likely each error is, relative to typing the word's own spelling. */
const OMITTED_MARK_WEIGHT = 0.1;
const CONFUSED_LETTER_WEIGHT = 0.02;
/** A neighbouring key, or two letters in the wrong order. */
const SLIP_WEIGHT = 0.002;

/** A shorter prefix is one key away from too many others. */
const MIN_SLIP_PREFIX_LENGTH = 3;

/** The marks that may follow each letter. An apostrophe may follow any Latin letter. */
const MARKS_BY_LETTER = new Map([
  ...[...VOWELS].map(letter => [letter, 'ᱹᱸᱺᱻ'] as const),
  ...[...CHECKED_CONSONANTS].map(letter => [letter, AHAD + PHAARKAA] as const),
]);

const CONFUSABLE_LETTERS: Record<string, string | undefined> = {
  ᱛ: 'ᱴ',
  ᱴ: 'ᱛ',
  ᱫ: 'ᱰ',
  ᱰ: 'ᱫ',
  ᱚ: 'ᱳ',
  ᱳ: 'ᱚ',
  ᱣ: 'ᱶ',
  ᱶ: 'ᱣ',
  ᱸ: 'ᱺ',
  ᱹ: 'ᱺ',
};

export interface CorrectedPrefix {
  prefix: string;
  weight: number;
}

/**
 * Returns the prefixes in `lexicon` that `typedPrefix` may stand for, most
 * likely first. Each differs from it by one slip, or by omitted marks and at
 * most one confused letter.
 */
export function findCorrectedPrefixes(
  typedPrefix: string,
  script: Script,
  lexicon: Lexicon,
  keyNeighbours: KeyNeighbours,
): CorrectedPrefix[] {
  const corrections: CorrectedPrefix[] = [];
  const allowsSlips = typedPrefix.length >= MIN_SLIP_PREFIX_LENGTH;

  function extendPrefix(
    prefix: string,
    position: number,
    weight: number,
    hasSubstitution: boolean,
  ): void {
    if (!lexicon.hasPrefix(prefix)) {
      return;
    }
    if (position === typedPrefix.length) {
      corrections.push({ prefix, weight });
      return;
    }
    const character = typedPrefix[position];
    const next = position + 1;
    extendPrefix(prefix + character, next, weight, hasSubstitution);
    if (weight <= SLIP_WEIGHT) {
      return;
    }
    const marks =
      script === 'latin' ? "'" : MARKS_BY_LETTER.get(prefix.slice(-1)) ?? '';
    for (const mark of marks) {
      const markWeight = Math.min(weight, OMITTED_MARK_WEIGHT);
      extendPrefix(
        prefix + mark + character,
        next,
        markWeight,
        hasSubstitution,
      );
    }
    const confusedLetter = CONFUSABLE_LETTERS[character];
    if (confusedLetter && !hasSubstitution) {
      extendPrefix(prefix + confusedLetter, next, CONFUSED_LETTER_WEIGHT, true);
    }
    if (weight === 1 && allowsSlips) {
      if (next < typedPrefix.length && typedPrefix[next] !== character) {
        extendPrefix(
          prefix + typedPrefix[next] + character,
          next + 1,
          SLIP_WEIGHT,
          true,
        );
      }
      for (const neighbour of keyNeighbours.get(character) ?? '') {
        extendPrefix(prefix + neighbour, next, SLIP_WEIGHT, true);
      }
    }
  }

  extendPrefix('', 0, 1, false);
  return corrections
    .filter(correction => correction.weight < 1)
    .sort((first, second) => second.weight - first.weight);
}
