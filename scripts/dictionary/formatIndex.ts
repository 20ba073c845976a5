import {
  formatRecord,
  MAX_SCANNED_KEY_COUNT,
  mergeCompletions,
  type IndexRecord,
  type PrefixIndex,
} from '../../src/services/dictionary/sortedIndex';
import { groupBy } from './groupBy';

export function formatIndex(records: IndexRecord[]): string {
  return records
    .filter(record => record.key !== '')
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(formatRecord)
    .join('');
}

/** Returns a record for each prefix of `prefixLength` or more that too many keys extend. */
function precomputePrefixes(
  records: IndexRecord[],
  prefixLength: number,
): IndexRecord[] {
  const groups = groupBy(
    records.filter(record => record.key.length > prefixLength),
    record => record.key.slice(0, prefixLength),
  );
  return [...groups]
    .filter(([, group]) => group.length > MAX_SCANNED_KEY_COUNT)
    .flatMap(([prefix, group]) => [
      mergeCompletions(prefix, group),
      ...precomputePrefixes(group, prefixLength + 1),
    ]);
}

export function formatPrefixIndex(records: IndexRecord[]): PrefixIndex {
  return {
    keys: formatIndex(records),
    prefixes: formatIndex(precomputePrefixes(records, 1)),
  };
}
