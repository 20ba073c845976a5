import fc from 'fast-check';
import {
  LearnedData,
  MAX_BIGRAM_COUNT,
  MAX_WORD_COUNT,
} from '../../../src/engine/learning/learnedData';
import { MAX_LEARNED_COUNT } from '../../../src/engine/prediction/score';
import { SETTINGS_STORE_KEYS } from '../../../src/engine/settings';
import {
  createPredictorFixture,
  createWord,
  readStoreFile,
} from '../prediction/predictorFixture';

const NEW_WORD = 'ᱬᱚᱬᱚᱬ';
const OTHER_WORD = 'ᱝᱟᱝᱟᱝ';
const USAGE = { isBundled: false, caseMask: null };

let fixture;
beforeEach(() => {
  fixture = createPredictorFixture();
});

function learnAndSave(word) {
  fixture.typeField(`${word} `.repeat(3));
  fixture.saveBatch();
}

function openLearnedData() {
  return new LearnedData({
    openStore: name => fixture.stores[name],
    loadModel: () => null,
  });
}

describe('learning', () => {
  it('offers a new word that was used once only after three letters', () => {
    fixture.typeField(`${NEW_WORD} `);
    expect(fixture.getCandidates('ᱬᱚ')).not.toContain(NEW_WORD);
    expect(fixture.getCandidates('ᱬᱚᱬ')).toContain(NEW_WORD);
  });

  it('predicts a learned next word', () => {
    fixture.typeField(`ᱡᱚᱦᱟᱨ ${NEW_WORD} ᱾ `.repeat(2));
    expect(fixture.getCandidates('ᱡᱚᱦᱟᱨ ')).toContain(NEW_WORD);
  });

  it('offers learned words only in their own script', () => {
    fixture.typeField(`${NEW_WORD} `.repeat(50));
    expect(fixture.getCandidates('')).not.toContain(NEW_WORD);
  });

  it('keeps the case that a name has inside a sentence', () => {
    fixture.typeField('with Zumrux. Zumrux and Zolb. Zolb or zolb ');
    expect(fixture.getCandidates('to zumr')).toContain('Zumrux');
    expect(fixture.getCandidates('to zol')).toContain('zolb');
  });

  it('caps the frequency of a word', () => {
    fixture.typeField(`${NEW_WORD} `.repeat(MAX_LEARNED_COUNT + 2));
    expect(fixture.predictor.getLexicon('olchiki').getFrequency(NEW_WORD)).toBe(
      MAX_LEARNED_COUNT * 5,
    );
  });

  it('does not store a previous word that the user did not type', () => {
    fixture.predictor.learnFromText(`${OTHER_WORD} ${NEW_WORD} `);
    fixture.saveBatch();
    expect(readStoreFile(fixture.stores.learning)).not.toContain(OTHER_WORD);
  });
});

describe('saving', () => {
  it('writes nothing before a save', () => {
    fixture.typeField(`${NEW_WORD} `);
    expect(fixture.stores.learning.writeLog).toEqual([]);
  });

  it('writes the same sequence for any order of the same words and bigrams', () => {
    const sentences = [
      'ᱤᱧ ᱫᱚ ',
      'ᱟᱢ ᱦᱚᱸ ',
      'ᱟᱨ ᱤᱧ ',
      `${NEW_WORD} `,
      'see you ',
    ];
    const getWrites = order => {
      const { typeField, saveBatch, stores } = createPredictorFixture(
        () => null,
      );
      order.forEach(typeField);
      saveBatch();
      return stores.learning.writeLog.map(({ key, value }) => [
        key,
        Buffer.from(value).toString('hex'),
      ]);
    };
    const expected = getWrites(sentences);
    expect(expected.length).toBeGreaterThan(sentences.length);
    fc.assert(
      fc.property(
        fc.shuffledSubarray(sentences, { minLength: sentences.length }),
        order => {
          expect(getWrites(order)).toEqual(expected);
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });

  it('does not write unchanged shards again', () => {
    learnAndSave(NEW_WORD);
    fixture.stores.learning.writeLog.length = 0;
    learnAndSave(OTHER_WORD);
    expect(readStoreFile(fixture.stores.learning)).not.toContain(NEW_WORD);
  });

  it('saves the batch once a full store has room', () => {
    fixture.stores.learning.isFull = true;
    learnAndSave(NEW_WORD);
    expect(fixture.getCandidates('ᱬ')).toContain(NEW_WORD);
    fixture.stores.learning.isFull = false;
    fixture.saveBatch();
    fixture.restartPredictor();
    expect(fixture.getCandidates('ᱬ')).toContain(NEW_WORD);
  });
});

describe('whichever stored bytes are damaged', () => {
  const damage = fc.record({
    valueIndex: fc.nat(),
    offset: fc.nat(),
    byte: fc.nat(255),
    isTruncated: fc.boolean(),
  });

  function restartWithDamage({ valueIndex, offset, byte, isTruncated }) {
    fixture = createPredictorFixture(() => null);
    learnAndSave(`${NEW_WORD} ᱬᱟ ᱤᱧ`);
    const { values } = fixture.stores.learning;
    const [key, value] = [...values][valueIndex % values.size];
    const bytes = new Uint8Array(Buffer.from(value));
    bytes[offset % bytes.length] = byte;
    values.set(
      key,
      bytes.buffer.slice(0, isTruncated ? offset % bytes.length : undefined),
    );
    fixture.restartPredictor();
  }

  it('offers only words', () => {
    fc.assert(
      fc.property(damage, change => {
        restartWithDamage(change);
        const candidates = ['᱾', 'ᱬ', 'ᱤᱧ '].flatMap(text =>
          fixture.getCandidates(text),
        );
        expect(candidates.join('')).toMatch(/^[ᱚ-ᱽ]*$/);
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  it('learns a new word', () => {
    fc.assert(
      fc.property(damage, change => {
        restartWithDamage(change);
        learnAndSave(OTHER_WORD);
        fixture.restartPredictor();
        expect(fixture.getCandidates('ᱝ')).toContain(OTHER_WORD);
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

describe('removing a word', () => {
  function learnBothWordsAndRemoveOne() {
    learnAndSave(`${NEW_WORD} ${OTHER_WORD}`);
    fixture.predictor.removeWord(NEW_WORD);
    fixture.saveBatch();
    fixture.restartPredictor();
  }

  it('leaves it unreadable in the store', () => {
    learnBothWordsAndRemoveOne();
    expect(readStoreFile(fixture.stores.learning)).not.toContain(NEW_WORD);
  });

  it('keeps the other words', () => {
    learnBothWordsAndRemoveOne();
    expect(fixture.getCandidates('ᱝ')).toContain(OTHER_WORD);
  });

  it('prevents learning it again', () => {
    fixture.predictor.removeWord(NEW_WORD);
    fixture.saveBatch();
    fixture.restartPredictor();
    learnAndSave(NEW_WORD);
    expect(fixture.getCandidates('ᱬᱚᱬ')).not.toContain(NEW_WORD);
  });

  it('hides a bundled word in any case', () => {
    fixture.predictor.removeWord('Please');
    expect(fixture.getCandidates('so ple')).not.toContain('please');
  });

  it('loses no other word when the store is full', () => {
    learnAndSave(`${NEW_WORD} ${OTHER_WORD}`);
    fixture.stores.learning.isFull = true;
    fixture.predictor.removeWord(NEW_WORD);
    fixture.saveBatch();
    fixture.restartPredictor();
    expect(fixture.getCandidates('ᱝ')).toContain(OTHER_WORD);
  });
});

describe('clearing', () => {
  function requestClear() {
    fixture.stores.settings.setString(SETTINGS_STORE_KEYS.clearCounter, '1');
  }

  it('erases the store when a stopped keyboard starts', () => {
    learnAndSave(NEW_WORD);
    requestClear();
    fixture.restartPredictor();
    expect(fixture.stores.learning.writeLog).toEqual([]);
  });

  it('erases the store when a running keyboard appears', () => {
    learnAndSave(NEW_WORD);
    requestClear();
    fixture.predictor.startField();
    expect(fixture.stores.learning.writeLog).toEqual([]);
    expect(fixture.getCandidates('ᱬ')).not.toContain(NEW_WORD);
  });

  it('discards the unsaved batch of a running keyboard', () => {
    fixture.typeField(`${NEW_WORD} `);
    requestClear();
    fixture.saveBatch();
    expect(fixture.stores.learning.writeLog).toEqual([]);
  });

  it('does not bring the words back when the first erase fails', () => {
    learnAndSave(NEW_WORD);
    requestClear();
    jest.spyOn(fixture.stores.learning, 'erase').mockImplementationOnce(() => {
      throw new Error('The file is locked');
    });
    fixture.restartPredictor();
    expect(fixture.getCandidates('ᱬ')).not.toContain(NEW_WORD);
    learnAndSave(OTHER_WORD);
    expect(readStoreFile(fixture.stores.learning)).not.toContain(NEW_WORD);
  });

  it('keeps the words that are learned afterwards', () => {
    requestClear();
    learnAndSave(NEW_WORD);
    fixture.restartPredictor();
    expect(fixture.getCandidates('ᱬ')).toContain(NEW_WORD);
  });
});

describe('eviction', () => {
  it('removes the least recently used words with their bigrams', () => {
    const learned = openLearnedData();
    learned.addWord('kept', null, USAGE);
    learned.addWord('old', 'kept', USAGE);
    learned.addWord('kept', 'old', USAGE);
    learned.save(1000);
    for (let index = 0; index < MAX_WORD_COUNT - 1; index++) {
      learned.addWord(createWord(index), null, USAGE);
    }
    learned.addWord('kept', null, USAGE);
    learned.save(2000);

    const { words, bigrams } = openLearnedData();
    expect([words.getCount('old'), words.getCount('kept')]).toEqual([0, 3]);
    expect(words.table.getRowCount()).toBe(MAX_WORD_COUNT);
    expect(bigrams.table.getRowCount()).toBe(0);
  });

  it('removes the least recently used bigrams', () => {
    const learned = openLearnedData();
    learned.addWord('old', '.', USAGE);
    learned.save(1000);
    for (let index = 0; index < MAX_BIGRAM_COUNT; index++) {
      learned.bigrams.addBigram(createWord(index), 'old');
    }
    learned.addWord('old', null, USAGE);
    learned.save(2000);

    const { bigrams } = openLearnedData();
    expect(bigrams.getSuccessors('.').total).toBe(0);
    expect(bigrams.table.getRowCount()).toBe(MAX_BIGRAM_COUNT);
  });
});
