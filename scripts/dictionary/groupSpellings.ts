/** Decides which source rows describe one word, and how that word is spelled. */
import { createSearchKey } from '../../src/language/spelling';
import {
  getEnglishWords,
  getVariantKey,
} from '../../src/services/dictionary/searchKeys';
import type { CorpusStatistics } from './corpusStatistics';
import type { Correction } from './corrections';
import { getEnglishFrequency } from './englishWords';
import { groupBy } from './groupBy';
import type { SourceRow } from './readSources';

/** More frequent English words, such as "of", do not show that two glosses agree. */
const MAX_CONTENT_WORD_FREQUENCY = 3000;
/** Shorter variant keys are often shared by unrelated words. */
const MIN_DISTINCTIVE_KEY_LENGTH = 4;

export interface WordGroup {
  headword: string;
  rows: SourceRow[];
}

function getMeaningKeys(row: SourceRow): string[] {
  return row.senses
    .flatMap(sense => sense.terms)
    .flatMap(term => {
      const words = getEnglishWords(term.split(' (')[0]);
      return words.length === 1
        ? words
        : words.filter(
            word => getEnglishFrequency(word) < MAX_CONTENT_WORD_FREQUENCY,
          );
    });
}

function sharesMeaning(group: WordGroup, row: SourceRow): boolean {
  const meaningKeys = new Set(group.rows.flatMap(getMeaningKeys));
  return getMeaningKeys(row).some(key => meaningKeys.has(key));
}

/** GATITOS spells loosely, so its rows join a similar word of a better source whatever they mean. */
function isLooseSpelling(group: WordGroup, row: SourceRow): boolean {
  return (
    row.sourceId === 'gatitos' &&
    (getVariantKey(row.spelling).length >= MIN_DISTINCTIVE_KEY_LENGTH ||
      createSearchKey(group.headword) === createSearchKey(row.spelling))
  );
}

/** Rows that can fix a spelling come first: Ol Chiki before Latin, and GATITOS last. */
function getRowPriority(row: SourceRow): number {
  return row.sourceId === 'gatitos' ? 2 : Number(row.isConverted);
}

/** `rows` share a variant key. They are one word if they share a spelling or a meaning. */
function groupSimilarRows(
  rows: SourceRow[],
  corpus: CorpusStatistics,
): WordGroup[] {
  const groups: WordGroup[] = [];
  const sortedRows = [...rows].sort(
    (a, b) =>
      getRowPriority(a) - getRowPriority(b) ||
      corpus.getFrequency(b.spelling) - corpus.getFrequency(a.spelling),
  );
  for (const row of sortedRows) {
    const homograph = groups.find(group => group.headword === row.spelling);
    const synonyms = groups.filter(group => sharesMeaning(group, row));
    const target =
      synonyms.find(group => group === homograph) ??
      synonyms[0] ??
      homograph ??
      groups.find(group => isLooseSpelling(group, row));
    if (target) {
      target.rows.push(row);
    } else {
      groups.push({ headword: row.spelling, rows: [row] });
    }
  }
  for (const group of groups) {
    [group.headword] = group.rows
      .map(row => row.spelling)
      .filter(spelling =>
        groups.every(other => other === group || other.headword !== spelling),
      )
      .sort((a, b) => corpus.getFrequency(b) - corpus.getFrequency(a));
  }
  return groups;
}

/** Moves each group that a correction spells otherwise under the correction's headword. */
function applyCorrectedSpellings(
  groups: WordGroup[],
  corrections: Correction[],
): WordGroup[] {
  const headwords = new Map(
    corrections.flatMap(({ headword, variants }) =>
      [headword, ...variants].map(spelling => [spelling, headword] as const),
    ),
  );
  const groupHeadwords = new Set(groups.map(group => group.headword));
  function getHeadword(group: WordGroup): string {
    const spelling = headwords.has(group.headword)
      ? group.headword
      : group.rows
          .map(row => row.spelling)
          .find(text => headwords.has(text) && !groupHeadwords.has(text));
    return headwords.get(spelling ?? '') ?? group.headword;
  }
  const emptyGroups = corrections.map(({ headword }) => ({
    headword,
    rows: [],
  }));
  return [...groupBy([...groups, ...emptyGroups], getHeadword)].map(
    ([headword, members]) => ({
      headword,
      rows: members.flatMap(group => group.rows),
    }),
  );
}

export function groupSpellings(
  rows: SourceRow[],
  corrections: Correction[],
  corpus: CorpusStatistics,
): WordGroup[] {
  const groups = [
    ...groupBy(rows, row => getVariantKey(row.spelling)).values(),
  ].flatMap(similarRows => groupSimilarRows(similarRows, corpus));
  return applyCorrectedSpellings(groups, corrections);
}
