import { sumValues } from '../../src/math/numbers';
import {
  SOURCE_NAMES,
  type SourceId,
} from '../../src/services/dictionary/dictionaryEntry';
import { listOlChikiStems } from '../../src/services/dictionary/stems';
import type { CorpusStatistics } from './corpusStatistics';
import type { Correction } from './corrections';
import type { TableEntry } from './dictionaryTable';
import { groupSpellings, type WordGroup } from './groupSpellings';
import { listTranslatedKeys, mergeSenses } from './mergeSenses';
import type { SourceRow } from './readSources';

const SOURCE_IDS = [...Object.keys(SOURCE_NAMES), 'model'] as SourceId[];
const MIN_STEM_FREQUENCY_RATIO = 2;
/** These endings also form new words, as in ᱡᱚᱢᱟᱜ "food" from ᱡᱚᱢ "to eat". */
const DERIVATIONAL_ENDING = /^[ᱭᱣ]?(ᱟᱹ?ᱱ|ᱟᱹ?ᱜ|ᱤᱡ|ᱜᱮ)$/;

/** Nearly half of the GATITOS spellings occur in no text. They are typos or ad hoc loans. */
function isEvidentTypo(
  { headword, rows }: WordGroup,
  corpus: CorpusStatistics,
): boolean {
  const isAttested = headword.includes(' ')
    ? corpus.isAttested(headword)
    : corpus.isInRunningText(headword);
  const isInBothLists =
    rows.some(row => row.isConverted) && rows.some(row => !row.isConverted);
  return (
    rows.length > 0 &&
    rows.every(row => row.sourceId === 'gatitos') &&
    !isAttested &&
    !isInBothLists
  );
}

/** Returns whether `entry` looks like a more frequent headword with a grammatical ending. */
function resemblesInflection(
  entry: TableEntry,
  frequencies: Map<string, number>,
): boolean {
  // GATITOS often writes an ending as a second word.
  const word = entry.headword.replace(/ (?=\S+$)/, '');
  return listOlChikiStems(word).some(
    stem =>
      (frequencies.get(stem) ?? 0) >
        MIN_STEM_FREQUENCY_RATIO * entry.frequency &&
      !DERIVATIONAL_ENDING.test(word.slice(stem.length)),
  );
}

/**
 * GATITOS lists inflected forms, which the search finds by their stems. A word
 * of Campbell's that is spelled like one has that form's frequency, which is set to 0.
 */
function discountInflections(
  entries: TableEntry[],
  corrections: Map<string, Correction>,
): TableEntry[] {
  const frequencies = new Map(
    entries.map(entry => [entry.headword, entry.frequency]),
  );
  return entries.flatMap(entry => {
    const sources = entry.sourceIds.join();
    if (
      corrections.has(entry.headword) ||
      !['gatitos', 'campbell'].includes(sources) ||
      !resemblesInflection(entry, frequencies)
    ) {
      return entry;
    }
    return sources === 'gatitos' ? [] : { ...entry, frequency: 0 };
  });
}

/** Returns one entry for each word of `rows` and `corrections`, without examples. */
export function createEntries(
  rows: SourceRow[],
  corrections: Correction[],
  corpus: CorpusStatistics,
): TableEntry[] {
  const groups = groupSpellings(rows, corrections, corpus).filter(
    group => !isEvidentTypo(group, corpus),
  );
  const headwords = new Set(groups.map(group => group.headword));
  const correctionsByHeadword = new Map(
    corrections.map(correction => [correction.headword, correction]),
  );
  const translatedKeys = listTranslatedKeys(rows);
  const entries = groups
    .map(group => {
      const { headword } = group;
      const correction = correctionsByHeadword.get(headword);
      const { senses, pos, sourceIds } = mergeSenses(
        group.rows,
        correction,
        translatedKeys,
      );
      const sourceSpellings = group.rows
        .filter(
          row =>
            row.sourceId !== 'gatitos' && corpus.isInRunningText(row.spelling),
        )
        .map(row => row.spelling);
      const variants = [
        ...new Set([...(correction?.variants ?? []), ...sourceSpellings]),
      ].filter(spelling => !headwords.has(spelling));
      const frequency = sumValues(
        [headword, ...variants].map(corpus.getFrequency),
      );
      return {
        headword,
        pos,
        senses,
        example: null,
        variants,
        sourceIds: SOURCE_IDS.filter(id => sourceIds.has(id)),
        isSpellingConfirmed:
          corpus.isAttested(headword) ||
          group.rows.some(row => !row.isConverted && row.spelling === headword),
        frequency: Math.round(frequency),
      };
    })
    .filter(entry => entry.senses.length > 0);
  return discountInflections(entries, correctionsByHeadword);
}
