import { readDictionaryTable } from '../../../scripts/dictionary/dictionaryTable';
import { loadLexicon } from '../../../scripts/words/loadLexicon';
import { extractWords } from '../../../src/language/tokenizer';
import { getCourse } from '../../../src/services/lessons/course';

const MIN_TERM_WEIGHT = 4;
const MIN_SOURCE_COUNT = 2;
const MIN_FREQUENCY_PER_MILLION = 4;

const { lessons, symbols, words } = getCourse();

function isAttested({ text, meaning }, entry) {
  const meaningPattern = new RegExp(`^(to )?${meaning}\\b`);
  return (
    entry.headword === text &&
    entry.frequency >= MIN_FREQUENCY_PER_MILLION &&
    entry.sourceIds.filter(id => id !== 'model').length >= MIN_SOURCE_COUNT &&
    entry.senses
      .flat()
      .some(
        term =>
          meaningPattern.test(term.text) && term.weight >= MIN_TERM_WEIGHT,
      )
  );
}

test('each practice word is a well-attested dictionary entry with its meaning', () => {
  const entries = readDictionaryTable();
  expect(
    words.filter(word => !entries.some(entry => isAttested(word, entry))),
  ).toEqual([]);
});

test('each word of the Santali titles and descriptions is in the lexicon', () => {
  const lexicon = loadLexicon('olchiki');
  const texts = [
    ...lessons.map(({ santaliTitle }) => santaliTitle),
    ...symbols.map(({ description }) => description?.sat ?? ''),
  ];
  const unknownWords = texts
    .flatMap(text => extractWords(text))
    .filter(word => word.length > 1 && !lexicon.getFrequency(word));
  expect(unknownWords).toEqual([]);
});
