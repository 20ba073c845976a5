import {
  createTableEntry,
  createTestDictionary,
} from '../../support/dictionaryFixtures';

function listHeadwords(dictionary, query) {
  return dictionary.searchEntries(query).map(entry => entry.headword);
}

test('an exact match precedes a more frequent prefix match', () => {
  const dictionary = createTestDictionary(
    createTableEntry('ᱫᱟᱨᱮ', 'tree', { frequency: 900 }),
    createTableEntry('ᱫᱟ', 'bulb'),
  );

  expect(listHeadwords(dictionary, 'ᱫᱟ')).toEqual(['ᱫᱟ', 'ᱫᱟᱨᱮ']);
});

test('English ranks exact, then prefix, then gloss matches', () => {
  const dictionary = createTestDictionary(
    createTableEntry('ᱞᱚ', 'to draw water=9', { frequency: 900 }),
    createTableEntry('ᱛᱟᱨᱵᱩᱡ', 'watermelon=9', { frequency: 90 }),
    createTableEntry('ᱫᱟᱜ', 'water'),
  );

  expect(listHeadwords(dictionary, 'water')).toEqual(['ᱫᱟᱜ', 'ᱛᱟᱨᱵᱩᱡ', 'ᱞᱚ']);
});

test('a word’s main sense precedes another word’s minor sense', () => {
  const dictionary = createTestDictionary(
    createTableEntry('ᱦᱚᱲ', 'person=15 | wife=2', { frequency: 900 }),
    createTableEntry('ᱮᱨᱟ', 'wife=6', { frequency: 90 }),
  );

  expect(listHeadwords(dictionary, 'wife')).toEqual(['ᱮᱨᱟ', 'ᱦᱚᱲ']);
});

test.each(['ᱥᱮ', 'dog'])(
  'for %s, an unconfirmed spelling follows a confirmed one',
  query => {
    const dictionary = createTestDictionary(
      createTableEntry('ᱥᱮᱛᱚ', 'dog', { isSpellingConfirmed: false }),
      createTableEntry('ᱥᱮᱛᱟ', 'dog'),
    );

    expect(listHeadwords(dictionary, query)).toEqual(['ᱥᱮᱛᱟ', 'ᱥᱮᱛᱚ']);
  },
);

test('of two words that differ by a mark, the typed one is first', () => {
  const dictionary = createTestDictionary(
    createTableEntry('ᱦᱚᱸ', 'also', { frequency: 900 }),
    createTableEntry('ᱦᱚ', 'hey'),
  );

  expect(listHeadwords(dictionary, 'ᱦᱚ')).toEqual(['ᱦᱚ', 'ᱦᱚᱸ']);
});

test('a one-letter ending does not put a stem above the word being typed', () => {
  const dictionary = createTestDictionary(
    createTableEntry('ᱦᱚᱲ', 'person', { frequency: 900 }),
    createTableEntry('ᱦᱚᱲᱢᱚ', 'body'),
  );

  expect(listHeadwords(dictionary, 'ᱦᱚᱲᱢ')).toEqual(['ᱦᱚᱲᱢᱚ', 'ᱦᱚᱲ']);
});

test('an id stays the same when other entries are added', () => {
  const entry = createTableEntry('ᱫᱟᱜ', 'water');
  const [{ id }] = createTestDictionary(entry).searchEntries('water');

  const rebuiltDictionary = createTestDictionary(
    createTableEntry('ᱚᱛ', 'earth', { frequency: 900 }),
    entry,
  );

  expect(rebuiltDictionary.getEntries([id])).toMatchObject([
    { headword: 'ᱫᱟᱜ' },
  ]);
});

test('the id of a headword that became a variant gives its entry once', () => {
  const dictionary = createTestDictionary(
    createTableEntry('ᱡᱩᱫᱤ', 'if', { variants: ['ᱡᱚᱫᱤ'] }),
  );

  expect(dictionary.getEntries(['ᱡᱚᱫᱤ', 'ᱡᱩᱫᱤ'])).toMatchObject([
    { id: 'ᱡᱩᱫᱤ' },
  ]);
});

test('an unknown id is skipped', () => {
  const dictionary = createTestDictionary(createTableEntry('ᱫᱟᱜ', 'water'));

  expect(dictionary.getEntries(['ᱚᱛ', ''])).toEqual([]);
});

test('glossPhrase gives each word its first meaning, through its stem if needed', () => {
  const dictionary = createTestDictionary(
    createTableEntry('ᱚᱲᱟᱜ', 'house; home'),
    createTableEntry('ᱡᱚᱢ', 'to eat (food)'),
  );

  expect(dictionary.glossPhrase('ᱚᱲᱟᱜᱨᱮ ᱡᱚᱢ')).toEqual([
    { text: 'ᱚᱲᱟᱜᱨᱮ', gloss: 'house', entryId: 'ᱚᱲᱟᱜ' },
    { text: 'ᱡᱚᱢ', gloss: 'eat', entryId: 'ᱡᱚᱢ' },
  ]);
});
