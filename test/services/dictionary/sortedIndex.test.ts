import fc from 'fast-check';

import {
  formatIndex,
  formatPrefixIndex,
} from '../../../scripts/dictionary/formatIndex';
import {
  findCompletions,
  findRecord,
  MAX_RESULT_COUNT,
} from '../../../src/services/dictionary/sortedIndex';

const key = fc.string({
  unit: fc.constantFrom('a', 'b', ' ', 'ᱚ'),
  minLength: 1,
  maxLength: 6,
});
const keys = fc.uniqueArray(key, { maxLength: 400, size: 'max' });
const PROPERTY_TEST_OPTIONS = { seed: 7, numRuns: 100 };

function createRecords(recordKeys) {
  return recordKeys.map((text, index) => ({
    key: text,
    frequency: index % 7,
    entryOffsets: [index],
  }));
}

test('findRecord agrees with a linear search', () => {
  fc.assert(
    fc.property(keys, key, (recordKeys, query) => {
      const records = createRecords(recordKeys);

      expect(findRecord(formatIndex(records), query)).toEqual(
        records.find(record => record.key === query) ?? null,
      );
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

test('findCompletions agrees with a linear search, for precomputed prefixes too', () => {
  fc.assert(
    fc.property(keys, key, (recordKeys, query) => {
      const prefix = query.slice(0, 2);
      const records = createRecords(recordKeys);
      const expectedOffsets = records
        .filter(
          record => record.key.startsWith(prefix) && record.key !== prefix,
        )
        .sort((a, b) => b.frequency - a.frequency)
        .map(record => record.entryOffsets[0])
        .slice(0, MAX_RESULT_COUNT);

      expect(
        findCompletions(formatPrefixIndex(records), prefix)?.entryOffsets ?? [],
      ).toEqual(expectedOffsets);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
