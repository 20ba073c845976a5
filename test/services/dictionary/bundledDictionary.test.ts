import fc from 'fast-check';

import { searchDictionary } from '../../../dev/headless/dictionary';
import { readCorrections } from '../../../scripts/dictionary/corrections';
import {
  formatSenses,
  readDictionaryTable,
} from '../../../scripts/dictionary/dictionaryTable';
import { BUNDLED_DICTIONARY } from '../../../src/services/dictionary/bundledDictionary';
import { MAX_RESULT_COUNT } from '../../../src/services/dictionary/sortedIndex';

const ENTRIES = readDictionaryTable();
const SAMPLE = ENTRIES.filter((_, index) => index % 50 === 0);

function findFirstHeadword(query) {
  return searchDictionary(query)[0]?.headword;
}

function listIds(query) {
  return searchDictionary(query).map(entry => entry.id);
}

describe('the first result', () => {
  test.each([
    ['water', 'ᱫᱟᱜ'],
    ['house', 'ᱚᱲᱟᱜ'],
    ['tree', 'ᱫᱟᱨᱮ'],
    ['dog', 'ᱥᱮᱛᱟ'],
    ['to eat', 'ᱡᱚᱢ'],
    ['eat', 'ᱡᱚᱢ'],
    ['I', 'ᱤᱧ'],
    ['thank you', 'ᱥᱟᱨᱦᱟᱣ'],
    ['color', 'ᱨᱚᱝ'],
    ['colour', 'ᱨᱚᱝ'],
  ])('of the English %s is %s', (query, headword) => {
    expect(findFirstHeadword(query)).toBe(headword);
  });

  test.each([
    ['trees', 'ᱫᱟᱨᱮ'],
    ['leaves', 'ᱥᱟᱠᱟᱢ'],
    ['children', 'ᱜᱤᱫᱽᱨᱟᱹ'],
    ['running', 'ᱫᱟᱹᱲ'],
    ['ate', 'ᱡᱚᱢ'],
    ['ᱚᱲᱟᱜᱨᱮ', 'ᱚᱲᱟᱜ'],
    ['ᱟᱹᱛᱩᱨᱮ', 'ᱟᱹᱛᱩ'],
    ['ᱟᱹᱛᱩᱨᱮᱱ', 'ᱟᱹᱛᱩ'],
    ['ᱥᱮᱛᱟᱠᱚ', 'ᱥᱮᱛᱟ'],
    ['ᱥᱮᱛᱟᱜᱨᱮ', 'ᱥᱮᱛᱟᱜ'],
    ['ᱡᱚᱢᱠᱮᱫᱟᱭ', 'ᱡᱚᱢ'],
    ['ᱪᱟᱞᱟᱜᱼᱟ', 'ᱪᱟᱞᱟᱜ'],
    ['orakre', 'ᱚᱲᱟᱜ'],
  ])('of the inflected %s is its stem %s', (query, headword) => {
    expect(findFirstHeadword(query)).toBe(headword);
  });

  test.each([
    ['dak’', 'ᱫᱟᱜ'],
    ["dak'", 'ᱫᱟᱜ'],
    ['dak', 'ᱫᱟᱜ'],
    ['daag', 'ᱫᱟᱜ'],
    ['kạmi', 'ᱠᱟᱹᱢᱤ'],
    ['kami', 'ᱠᱟᱹᱢᱤ'],
    ['odak', 'ᱚᱲᱟᱜ'],
    ['chalao', 'ᱪᱟᱞᱟᱣ'],
    ['nyel', 'ᱧᱮᱞ'],
    ['menag-a', 'ᱢᱮᱱᱟᱜᱼᱟ'],
    ['dare', 'ᱫᱟᱨᱮ'],
    ['daṛe', 'ᱫᱟᱲᱮ'],
  ])('of the romanized %s is %s', (query, headword) => {
    expect(findFirstHeadword(query)).toBe(headword);
  });

  test.each([
    ['man', 'ᱦᱚᱲ'],
    ['king', 'ᱨᱟᱡᱟ'],
    ['seed', 'ᱤᱛᱟᱹ'],
    ['news', 'ᱠᱷᱚᱵᱚᱨ'],
  ])('of %s, which resembles another word, is %s', (query, headword) => {
    expect(findFirstHeadword(query)).toBe(headword);
  });

  test.each([
    ['ᱠᱟᱢᱤ', 'ᱠᱟᱹᱢᱤ'],
    ['ᱜᱤᱫᱨᱟ', 'ᱜᱤᱫᱽᱨᱟᱹ'],
    ['ᱜᱤᱫᱽᱨᱟ.', 'ᱜᱤᱫᱽᱨᱟᱹ'],
    ['ᱞᱟᱱᱫᱟ', 'ᱞᱟᱸᱫᱟ'],
  ])('of the spelling %s is %s', (query, headword) => {
    expect(findFirstHeadword(query)).toBe(headword);
  });

  test('of a headword is its own entry', () => {
    expect(
      SAMPLE.filter(({ headword }) => findFirstHeadword(headword) !== headword),
    ).toEqual([]);
  });
});

test.each([
  ['ᱠᱟ.ᱢᱤ', 'ᱠᱟᱹᱢᱤ'],
  ['ᱢᱮᱱᱟᱜ-ᱟ', 'ᱢᱮᱱᱟᱜᱼᱟ'],
  ['ᱥᱟ:ᱜᱤᱧ', 'ᱥᱟᱺᱜᱤᱧ'],
  ['ᱥᱟᱸᱹᱜᱤᱧ', 'ᱥᱟᱺᱜᱤᱧ'],
  ['ᱡᱤ~', 'ᱡᱤᱻ'],
  ['ᱫᱟᱜ |', 'ᱫᱟᱜ'],
  ['ᱫᱟᱜ।', 'ᱫᱟᱜ'],
  ['ᱫᱟ\u200cᱜ\u00a0', 'ᱫᱟᱜ'],
  ['  WaTer ', 'water'],
  ['“water”', 'water'],
  ['water.', 'water'],
  ['Good   Morning!', 'good morning'],
])('%j gives the same results as %s', (typedQuery, cleanQuery) => {
  expect(listIds(typedQuery)).toEqual(listIds(cleanQuery));
});

test.each([
  '',
  '  ',
  '(',
  '*',
  '\\',
  '.*',
  'wa*er',
  '[a-z]',
  'ᱹ',
  '😀',
  'zzzz',
  '__proto__',
])('%j finds nothing', query => {
  expect(searchDictionary(query)).toEqual([]);
});

test('a sentence lists the entry of each word', () => {
  expect(listIds('ᱤᱧ ᱚᱲᱟᱜᱨᱮ ᱫᱟᱠᱟ ᱡᱚᱢᱮᱫᱟ ᱾')).toEqual([
    'ᱤᱧ',
    'ᱚᱲᱟᱜ',
    'ᱫᱟᱠᱟ',
    'ᱡᱚᱢ',
  ]);
});

test('a romanized prefix that ends in a voiced stop finds the word', () => {
  expect(listIds('bab')).toContain('ᱵᱟᱵᱟ');
});

test('a whole sense finds an entry that has it', () => {
  const senses = SAMPLE.map(entry => formatSenses(entry.senses)[0]);

  expect(
    senses.filter(
      sense =>
        !searchDictionary(sense).some(entry => entry.senses.includes(sense)),
    ),
  ).toEqual([]);
});

test('any text gives a bounded list of distinct entries', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'ᱚᱟᱫᱜᱹᱼadk (\t\n') }),
  );
  fc.assert(
    fc.property(text, query => {
      const ids = listIds(query);

      expect(ids.length).toBeLessThanOrEqual(MAX_RESULT_COUNT);
      expect(ids).toEqual([...new Set(ids)]);
    }),
    { seed: 7, numRuns: 500 },
  );
});

describe('the table', () => {
  test('has at least 15,000 entries', () => {
    expect(ENTRIES.length).toBeGreaterThanOrEqual(15000);
  });

  test('has at least 3,000 examples', () => {
    expect(
      ENTRIES.filter(entry => entry.example).length,
    ).toBeGreaterThanOrEqual(3000);
  });

  test('has one entry for each headword', () => {
    expect(new Set(ENTRIES.map(entry => entry.headword)).size).toBe(
      ENTRIES.length,
    );
  });

  test('writes headwords in Ol Chiki only', () => {
    expect(
      ENTRIES.filter(entry => !/^[ᱚ-ᱽ]+( [ᱚ-ᱽ]+)*$/.test(entry.headword)),
    ).toEqual([]);
  });

  test('has no empty term and no invalid weight', () => {
    const terms = ENTRIES.flatMap(entry => entry.senses.flat());

    expect(
      terms.filter(term => term.text === '' || !(term.weight >= 1)),
    ).toEqual([]);
  });

  test('glosses every word of every example', () => {
    const examples = ENTRIES.flatMap(entry => entry.example ?? []);

    expect(
      examples.filter(
        example =>
          BUNDLED_DICTIONARY.glossPhrase(example).length !==
          example.split(' ').length,
      ),
    ).toEqual([]);
  });

  test('has model-labelled senses only for attested spellings', () => {
    expect(
      ENTRIES.filter(
        entry =>
          entry.sourceIds.includes('model') && !entry.isSpellingConfirmed,
      ),
    ).toEqual([]);
  });

  test('was derived after the last correction', () => {
    const entries = new Map(ENTRIES.map(entry => [entry.headword, entry]));

    const unappliedCorrections = readCorrections().filter(
      ({ headword, senses }) =>
        formatSenses(senses).some(
          (sense, index) =>
            formatSenses(entries.get(headword)?.senses ?? [])[index] !== sense,
        ),
    );

    expect(unappliedCorrections).toEqual([]);
  });
});
