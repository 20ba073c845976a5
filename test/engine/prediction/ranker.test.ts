import fc from 'fast-check';
import { compileModel } from '../../../scripts/words/compileModel';
import {
  encodeShare,
  SHARES_BY_LEVEL,
} from '../../../src/engine/prediction/modelFormat';
import {
  LEARNED_BIGRAM_WEIGHT,
  MAX_LEARNED_COUNT,
} from '../../../src/engine/prediction/score';
import { BASE_FREQUENCY_TOTAL } from '../../../src/language/lexicon';
import { sumValues } from '../../../src/math/numbers';
import { createPredictorFixture } from './predictorFixture';

// Few letters and small counts make shared prefixes and ties frequent.
const letter = fc.constantFrom('ᱚ', 'ᱛ', 'ᱟ');
const word = fc.string({ unit: letter, minLength: 1, maxLength: 4 });
const shortWord = fc.string({ unit: letter, minLength: 1, maxLength: 2 });
const count = fc.integer({ min: 1, max: 4 });
const createCounts = (key, maxLength) =>
  fc
    .array(fc.tuple(key, count), { minLength: 1, maxLength, size: 'max' })
    .map(entries => new Map(entries));
const scenario = fc.record({
  words: createCounts(word, 150),
  bigrams: fc
    .array(
      fc.tuple(
        fc.oneof(
          shortWord,
          shortWord.map(ending => `-${ending}`),
          fc.constant('᱾'),
        ),
        createCounts(fc.oneof(word, fc.constant('*')), 30),
      ),
      { maxLength: 12 },
    )
    .map(entries => new Map(entries)),
  typedWords: fc.array(fc.oneof(word, shortWord), {
    maxLength: 80,
    size: 'max',
  }),
  removedWord: word,
  queries: fc.array(
    fc.tuple(
      fc.option(fc.oneof(shortWord, fc.constant('᱾'))),
      fc.string({ unit: letter, maxLength: 3 }),
    ),
    { minLength: 10 },
  ),
});

const quantizeShare = share => SHARES_BY_LEVEL[encodeShare(share)];

/** Evaluates the formula for every word, from the tables and the typed words alone. */
function rankByBruteForce(
  { words, bigrams, typedWords, removedWord },
  previous,
  prefix,
) {
  const getShare = text =>
    quantizeShare((words.get(text) ?? 0) / sumValues(words.values()));
  const shareSum = sumValues([...words.keys()].map(getShare));
  const keptWords = typedWords.filter(text => text !== removedWord);
  const getUseCount = text => keptWords.filter(other => other === text).length;
  const allWords = [...new Set([...words.keys(), ...keptWords])];
  const getFrequency = text =>
    (BASE_FREQUENCY_TOTAL * getShare(text)) / shareSum +
    5 * Math.min(getUseCount(text), MAX_LEARNED_COUNT);
  const frequencyTotal = sumValues(allWords.map(getFrequency));

  const ending = [2, 1]
    .map(length => bigrams.get(`-${previous?.slice(-length)}`))
    .find(Boolean);
  const rows = [bigrams.get(previous), ending].filter(Boolean);
  const bundledTotal = sumValues(rows[0]?.values() ?? []);
  const getBundledShare = (text, [row, ...otherRows]) =>
    row
      ? (words.has(text)
          ? quantizeShare((row.get(text) ?? 0) / sumValues(row.values()))
          : 0) +
        ((row.get('*') ?? 0) / sumValues(row.values())) *
          getBundledShare(text, otherRows)
      : getShare(text);
  const successors = typedWords.filter(
    (text, index) =>
      typedWords[index - 1] === previous &&
      ![text, previous].includes(removedWord),
  );
  const bigramTotal = bundledTotal + LEARNED_BIGRAM_WEIGHT * successors.length;
  const getBigramCount = text =>
    bundledTotal * getBundledShare(text, rows) +
    LEARNED_BIGRAM_WEIGHT * successors.filter(other => other === text).length;

  const getScore = text =>
    previous === null
      ? getFrequency(text) / frequencyTotal
      : 0.6 * (getBigramCount(text) / bigramTotal || 0) +
        0.4 * (getFrequency(text) / frequencyTotal);
  return allWords
    .filter(text => text.startsWith(prefix) && text !== removedWord)
    .filter(
      text => words.has(text) || getUseCount(text) > 1 || prefix.length >= 3,
    )
    .sort()
    .map(text => ({ text, score: getScore(text) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, 3);
}

it('ranks and scores as a brute-force evaluation of the formula does', () => {
  fc.assert(
    fc.property(scenario, tables => {
      const model = compileModel({ ...tables, suffixes: new Map() }, 'olchiki');
      const fixture = createPredictorFixture(() => model);
      fixture.typeField(tables.typedWords.join(' ') + ' ');
      fixture.predictor.removeWord(tables.removedWord);
      fixture.saveBatch();
      fixture.restartPredictor();

      for (const [previous, prefix] of tables.queries) {
        const text = previous === null ? '' : `${previous} `;
        const expected = rankByBruteForce(tables, previous, prefix);
        const { predictor } = fixture;
        expect(predictor.getCompletions(text, 'olchiki', [prefix])).toEqual(
          expected.map(best => best.text),
        );
        for (const best of expected) {
          expect(predictor.getScore(text, 'olchiki', best.text)).toBeCloseTo(
            best.score,
            6,
          );
        }
      }
    }),
    { seed: 4, numRuns: 60 },
  );
});
