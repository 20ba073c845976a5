import { createEntries } from '../../../scripts/dictionary/createEntries';
import {
  formatSenses,
  parseSenses,
} from '../../../scripts/dictionary/dictionaryTable';
import { parseGloss } from '../../../scripts/dictionary/parseGloss';
import { createCorpus } from '../../support/dictionaryFixtures';

function createSourceRow(sourceId, spelling, gloss) {
  return {
    sourceId,
    spelling,
    isConverted: sourceId === 'campbell',
    senses: parseGloss(gloss),
  };
}

function createCorrection(headword, senses, fields = {}) {
  return {
    headword,
    pos: '',
    senses: parseSenses(senses, 6),
    removedTerms: [],
    variants: [],
    isModelLabelled: true,
    ...fields,
  };
}

function deriveEntries(rows, { frequencies = {}, corrections = [] } = {}) {
  return createEntries(rows, corrections, createCorpus(frequencies)).map(
    entry => ({ ...entry, senses: formatSenses(entry.senses) }),
  );
}

test('a modern sense precedes one from 1899', () => {
  const rows = [
    createSourceRow('campbell', 'ᱥᱮᱨᱢᱟ', 'heaven'),
    createSourceRow('odisha', 'ᱥᱮᱨᱢᱟ', 'year'),
  ];

  expect(deriveEntries(rows)).toMatchObject([
    { senses: ['year', 'heaven'], sourceIds: ['odisha', 'campbell'] },
  ]);
});

test('a sense that two sources share comes first, once', () => {
  const rows = [
    createSourceRow('odisha', 'ᱥᱮᱨᱢᱟ', 'year'),
    createSourceRow('wiktionary', 'ᱥᱮᱨᱢᱟ', 'sky'),
    createSourceRow('campbell', 'ᱥᱮᱨᱢᱟ', 'the sky'),
  ];

  expect(deriveEntries(rows)).toMatchObject([
    { senses: ['sky', 'year'], pos: 'noun' },
  ]);
});

test('a bare or inflected verb repeats the marked verb', () => {
  const rows = [
    createSourceRow('gatitos', 'ᱚᱞ', 'write; wrote'),
    createSourceRow('wiktionary', 'ᱚᱞ', 'to write'),
  ];

  expect(deriveEntries(rows)).toMatchObject([
    { senses: ['to write'], pos: 'verb' },
  ]);
});

test('similar spellings with one meaning fold into the most frequent', () => {
  const rows = [
    createSourceRow('wiktionary', 'ᱵᱳᱦᱳᱜ', 'head'),
    createSourceRow('campbell', 'ᱵᱚᱦᱚᱜ', 'the head'),
  ];

  expect(
    deriveEntries(rows, { frequencies: { ᱵᱳᱦᱳᱜ: 1, ᱵᱚᱦᱚᱜ: 9 } }),
  ).toMatchObject([{ headword: 'ᱵᱚᱦᱚᱜ', variants: ['ᱵᱳᱦᱳᱜ'], frequency: 10 }]);
});

test('similar spellings with different meanings stay apart', () => {
  const rows = [
    createSourceRow('odisha', 'ᱠᱳᱞ', 'to send'),
    createSourceRow('campbell', 'ᱠᱚᱞ', 'a machine'),
  ];

  expect(deriveEntries(rows).map(entry => entry.headword)).toEqual([
    'ᱠᱳᱞ',
    'ᱠᱚᱞ',
  ]);
});

test.each([
  [{}, false],
  [{ ᱛᱟᱹᱵᱩᱡ: 1 }, true],
])(
  'with the corpus %j, a converted spelling is confirmed: %s',
  (frequencies, isSpellingConfirmed) => {
    expect(
      deriveEntries([createSourceRow('campbell', 'ᱛᱟᱹᱵᱩᱡ', 'damp')], {
        frequencies,
      }),
    ).toMatchObject([{ isSpellingConfirmed }]);
  },
);

test('a GATITOS spelling that no text has is dropped', () => {
  expect(deriveEntries([createSourceRow('gatitos', 'ᱦᱚᱢᱚ', 'body')])).toEqual(
    [],
  );
});

test('a GATITOS inflection of another headword is dropped', () => {
  const rows = [
    createSourceRow('odisha', 'ᱧᱮᱞ', 'to see'),
    createSourceRow('gatitos', 'ᱧᱮᱞᱛᱮ', 'monitor'),
  ];

  expect(
    deriveEntries(rows, { frequencies: { ᱧᱮᱞ: 900, ᱧᱮᱞᱛᱮ: 9 } }),
  ).toMatchObject([{ headword: 'ᱧᱮᱞ' }]);
});

test('a term from GATITOS alone is dropped when another word translates it', () => {
  const rows = [
    createSourceRow('odisha', 'ᱵᱟᱯᱞᱟ', 'marriage'),
    createSourceRow('gatitos', 'ᱵᱟᱯᱞᱟ', 'divorce; wedding'),
    createSourceRow('campbell', 'ᱵᱟᱯᱟᱜᱽ', 'divorce'),
  ];

  expect(deriveEntries(rows)[0].senses).toEqual(['marriage', 'wedding']);
});

describe('a correction', () => {
  const rows = [createSourceRow('campbell', 'ᱠᱟᱱᱟ', 'blind; a hole')];

  test('puts its senses first and marks a new one as model-labelled', () => {
    const corrections = [createCorrection('ᱠᱟᱱᱟ', 'is')];

    expect(deriveEntries(rows, { corrections })).toMatchObject([
      { senses: ['is', 'blind', 'hole'], sourceIds: ['campbell', 'model'] },
    ]);
  });

  test('that only reorders senses adds no label', () => {
    const corrections = [createCorrection('ᱠᱟᱱᱟ', 'hole')];

    expect(deriveEntries(rows, { corrections })).toMatchObject([
      { senses: ['hole', 'blind'], sourceIds: ['campbell'] },
    ]);
  });

  test('by a speaker is credited as one', () => {
    const corrections = [
      createCorrection('ᱠᱟᱱᱟ', 'is', { isModelLabelled: false }),
    ];

    expect(deriveEntries(rows, { corrections })[0].sourceIds).toEqual([
      'campbell',
      'contributor',
    ]);
  });

  test('removes a term', () => {
    const corrections = [
      createCorrection('ᱠᱟᱱᱟ', '', { removedTerms: ['hole'] }),
    ];

    expect(deriveEntries(rows, { corrections })[0].senses).toEqual(['blind']);
  });

  test('removes an entry', () => {
    const corrections = [createCorrection('ᱠᱟᱱᱟ', '', { removedTerms: ['*'] })];

    expect(deriveEntries(rows, { corrections })).toEqual([]);
  });

  test('respells an entry', () => {
    const corrections = [createCorrection('ᱠᱟᱬᱟ', '', { variants: ['ᱠᱟᱱᱟ'] })];

    expect(deriveEntries(rows, { corrections })).toMatchObject([
      { headword: 'ᱠᱟᱬᱟ', variants: ['ᱠᱟᱱᱟ'], senses: ['blind', 'hole'] },
    ]);
  });
});
