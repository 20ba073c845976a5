/** The parts of an entry that rows and examples show. */
import { hasOlChiki, MARKS } from '../../language/olChiki';
import { createSearchKey } from '../../language/spelling';
import type { DictionaryEntry } from './dictionaryEntry';
import { getEnglishWords } from './searchKeys';

/** Joins the senses, starting with the first that has the words of an English `query`. */
export function getSummary(entry: DictionaryEntry, query: string): string {
  const queryWords = hasOlChiki(query) ? [] : getEnglishWords(query);
  const matchingSense =
    entry.senses.find(sense => {
      const senseWords = getEnglishWords(sense);
      return queryWords.every(word => senseWords.includes(word));
    }) ?? entry.senses[0];
  const otherSenses = entry.senses.filter(sense => sense !== matchingSense);
  return [matchingSense, ...otherSenses].join('; ');
}

/** Returns the first term of the first sense, without its qualifier. */
export function getShortGloss(entry: Pick<DictionaryEntry, 'senses'>): string {
  return entry.senses[0].split(/, | \(/)[0].replace(/^to (?=\w)/, '');
}

/** Returns the length of the start of `headword` that spells `query` or its stem. */
export function getMatchedLength(headword: string, query: string): number {
  const queryKey = createSearchKey(query);
  let keyIndex = 0;
  for (let index = 0; index < headword.length; index++) {
    if (MARKS.includes(headword[index])) {
      continue;
    }
    if (keyIndex === queryKey.length) {
      return index;
    }
    if (headword[index] !== queryKey[keyIndex++]) {
      return 0;
    }
  }
  return headword.length;
}
