import {
  SOURCE_NAMES,
  type SourceId,
} from '../../src/services/dictionary/dictionaryEntry';
import type { CorpusStatistics } from './corpusStatistics';
import type { Correction } from './corrections';
import type { TableEntry } from './dictionaryTable';
import { groupSpellings, type WordGroup } from './groupSpellings';
import { mergeSenses } from './mergeSenses';
import type { SourceRow } from './readSources';

const SOURCE_IDS = [...Object.keys(SOURCE_NAMES), 'model'] as SourceId[];

/** Nearly half of the GATITOS spellings occur in no text. They are typos or ad hoc loans. */
function isEvidentTypo(
  { headword, rows }: WordGroup,
  corpus: CorpusStatistics,
): boolean {
  const isAttested = headword.includes(' ')
    ? corpus.isAttested(headword)
    : corpus.isInRunningText(headword);
  return (
    rows.length > 0 &&
    rows.every(row => row.sourceId === 'gatitos') &&
    !isAttested
  );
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
  return groups
    .map(group => {
      const { headword } = group;
      const correction = correctionsByHeadword.get(headword);
      const { senses, pos, sourceIds } = mergeSenses(group.rows, correction);
      const sourceSpellings = group.rows
        .filter(
          row =>
            row.sourceId !== 'gatitos' && corpus.isInRunningText(row.spelling),
        )
        .map(row => row.spelling);
      const variants = [
        ...new Set([...(correction?.variants ?? []), ...sourceSpellings]),
      ].filter(spelling => !headwords.has(spelling));
      const frequency = [headword, ...variants].reduce(
        (sum, spelling) => sum + corpus.getFrequency(spelling),
        0,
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
}
