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
/** A neighbouring key, two letters in the wrong order, or a letter doubled or not. */
const TYPO_WEIGHT = 0.002;

/** A shorter prefix is one key away from too many others. */
const MIN_TYPO_PREFIX_LENGTH = 3;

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

interface CorrectedPrefix {
  prefix: string;
  weight: number;
}

interface Search {
  typedPrefix: string;
  script: Script;
  lexicon: Lexicon;
  keyNeighbours: KeyNeighbours;
  matches: CorrectedPrefix[];
}

/**
 * Returns the prefixes in `lexicon` that `typedPrefix` may stand for, most
 * likely first. Each differs from it by one typo, or by omitted marks and at
 * most one confused letter.
 */
export function findCorrectedPrefixes(
  typedPrefix: string,
  script: Script,
  lexicon: Lexicon,
  keyNeighbours: KeyNeighbours,
): CorrectedPrefix[] {
  const search: Search = {
    typedPrefix,
    script,
    lexicon,
    keyNeighbours,
    matches: [],
  };
  extendPrefix(search, '', 0, 1);
  return search.matches
    .filter(match => match.weight < 1)
    .sort((first, second) => second.weight - first.weight);
}

/**
 * Continues `prefix`, which stands for the first `position` typed characters and
 * has the `weight` of its least likely error. It is not a closure: a recursive
 * closure is a reference cycle, which QuickJS frees late.
 */
function extendPrefix(
  search: Search,
  prefix: string,
  position: number,
  weight: number,
): void {
  const { typedPrefix } = search;
  if (!search.lexicon.hasPrefix(prefix)) {
    return;
  }
  if (position === typedPrefix.length) {
    search.matches.push({ prefix, weight });
    return;
  }
  const character = typedPrefix[position];
  const next = position + 1;
  extendPrefix(search, prefix + character, next, weight);
  if (weight === TYPO_WEIGHT) {
    return;
  }
  const marks =
    search.script === 'latin'
      ? "'"
      : MARKS_BY_LETTER.get(prefix.slice(-1)) ?? '';
  for (const mark of marks) {
    extendPrefix(
      search,
      prefix + mark + character,
      next,
      Math.min(weight, OMITTED_MARK_WEIGHT),
    );
  }
  const confusedLetter = CONFUSABLE_LETTERS[character];
  if (confusedLetter && weight > CONFUSED_LETTER_WEIGHT) {
    extendPrefix(search, prefix + confusedLetter, next, CONFUSED_LETTER_WEIGHT);
  }
  if (weight === 1 && typedPrefix.length >= MIN_TYPO_PREFIX_LENGTH) {
    if (typedPrefix[next] === character) {
      extendPrefix(search, prefix + character, next + 1, TYPO_WEIGHT);
    } else if (next < typedPrefix.length) {
      extendPrefix(search, prefix + character + character, next, TYPO_WEIGHT);
      extendPrefix(
        search,
        prefix + typedPrefix[next] + character,
        next + 1,
        TYPO_WEIGHT,
      );
    }
    for (const neighbour of search.keyNeighbours.get(character) ?? '') {
      extendPrefix(search, prefix + neighbour, next, TYPO_WEIGHT);
    }
  }
}
