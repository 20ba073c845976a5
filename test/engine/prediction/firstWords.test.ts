import { createPredictorFixture, readStoreFile } from './predictorFixture';

const FREQUENT_TEXT = 'ᱠᱟᱱᱟ ᱠᱚ ᱠᱷᱚᱱ ᱠᱟᱛᱮ '.repeat(10);
const NEW_WORD = 'ᱠᱩᱶᱳᱲᱤ';
const LATER_WORD = 'ᱠᱳᱶᱩᱲᱤ';

let fixture;
beforeEach(() => {
  fixture = createPredictorFixture();
});

function teachWord(word) {
  fixture.typeField(`${word} `.repeat(3));
}

describe('an empty field', () => {
  it('offers no word that does not begin sentences', () => {
    fixture.typeField('one of the '.repeat(20));
    expect(fixture.getCandidates('')).not.toContain('Of');
  });

  it('offers such a word once the user began a sentence with it', () => {
    fixture.typeField('Yes. Of course. '.repeat(20));
    expect(fixture.getCandidates('')).toContain('Of');
  });
});

describe('a new word typed three times, among more frequent words', () => {
  beforeEach(() => fixture.typeField(FREQUENT_TEXT));

  it.each(['ᱠ', 'ᱠᱩ'])('appears on %s in a new field', prefix => {
    teachWord(NEW_WORD);
    expect(fixture.getCandidates(prefix)).toContain(NEW_WORD);
  });

  it('appears after a restart', () => {
    teachWord(NEW_WORD);
    fixture.saveBatch();
    fixture.restartPredictor();
    expect(fixture.getCandidates('ᱠ')).toContain(NEW_WORD);
  });

  it('gives its position to a word that is taught later', () => {
    teachWord(NEW_WORD);
    fixture.saveBatch();
    teachWord(LATER_WORD);
    expect(fixture.getCandidates('ᱠ')).toContain(LATER_WORD);
  });

  it('stays when another word is removed', () => {
    teachWord(NEW_WORD);
    fixture.saveBatch();
    fixture.predictor.removeWord('ᱡᱚᱦᱟᱨ');
    fixture.saveBatch();
    fixture.restartPredictor();
    expect(fixture.getCandidates('ᱠ')).toContain(NEW_WORD);
  });

  it('leaves the store when it is removed', () => {
    teachWord(NEW_WORD);
    fixture.saveBatch();
    fixture.predictor.removeWord(NEW_WORD);
    fixture.saveBatch();
    expect(readStoreFile(fixture.stores.learning)).not.toContain(NEW_WORD);
  });

  it('is written the same way for either order of two words in a batch', () => {
    const getWrites = words => {
      fixture = createPredictorFixture();
      words.forEach(teachWord);
      fixture.saveBatch();
      return readStoreFile(fixture.stores.learning);
    };
    expect(getWrites([NEW_WORD, LATER_WORD])).toBe(
      getWrites([LATER_WORD, NEW_WORD]),
    );
  });
});
