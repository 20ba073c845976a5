import fc from 'fast-check';
import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import { loadBuiltModel } from '../../../dev/headless/driver/builtModels';
import { createPredictor } from '../../../src/engine/prediction/predictor';
import { createRomanPredictor } from '../../../src/engine/roman/romanPredictor';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createPredictors() {
  const host = { openStore: createMemoryStore, loadModel: loadBuiltModel };
  const predictor = createPredictor(host);
  const { getRomanPrediction } = createRomanPredictor(predictor, host);
  const getCandidates = (text: string) => getRomanPrediction(text).candidates;
  return { host, predictor, getRomanPrediction, getCandidates };
}

test.each([
  ['johar', 'ᱡᱚᱦᱟᱨ'],
  ['Johar', 'ᱡᱚᱦᱟᱨ'],
  ['kami', 'ᱠᱟᱹᱢᱤ'],
  ['menaga', 'ᱢᱮᱱᱟᱜᱼᱟ'],
  ['menaka', 'ᱢᱮᱱᱟᱜᱼᱟ'],
  ["menak'-a", 'ᱢᱮᱱᱟᱜᱼᱟ'],
  ['kạmi', 'ᱠᱟᱹᱢᱤ'],
  ["oṛak'", 'ᱚᱲᱟᱜ'],
  ['iñ', 'ᱤᱧ'],
  ['johar-', 'ᱡᱚᱦᱟᱨ-'],
  ['kami-kami', 'ᱠᱟᱹᱢᱤ-ᱠᱟᱹᱢᱤ'],
  ['kami-menag-a', 'ᱠᱟᱹᱢᱤ-ᱢᱮᱱᱟᱜᱼᱟ'],
  ['inj', 'ᱤᱧ'],
  ['ing', 'ᱤᱧ'],
  ['nyel', 'ᱧᱮᱞ'],
  ['chet', 'ᱪᱮᱫ'],
  ['ched', 'ᱪᱮᱫ'],
  ['orak', 'ᱚᱲᱟᱜ'],
  ['bharat', 'ᱵᱷᱟᱨᱚᱛ'],
  ['school', 'ᱥᱠᱩᱞ'],
])('%s is first %s', (typedText, expected) => {
  expect(createPredictors().getCandidates(typedText)[0]).toBe(expected);
});

test('a short word is not replaced by a more frequent one with another vowel', () => {
  expect(createPredictors().getCandidates('ji')[0]).toBe('ᱡᱤ');
});

test('offers a completion, after a word that matches all that was typed', () => {
  expect(
    createPredictors().getCandidates('joh').indexOf('ᱡᱚᱦᱟᱨ'),
  ).toBeGreaterThan(0);
});

test('converts an unknown word by rule', () => {
  expect(createPredictors().getCandidates('zumbrelo')[0]).toBe('ᱡᱩᱢᱵᱽᱨᱮᱞᱚ');
});

test('keeps the spelling of a known stem in an unknown word', () => {
  expect(createPredictors().getCandidates('oraktelangge')[0]).toMatch(
    /^ᱚᱲᱟᱜᱛᱮ/,
  );
});

test('offers a learned word for its plain Latin spelling', () => {
  const { predictor, getCandidates } = createPredictors();
  predictor.learnFromText('ᱴᱳᱲᱠᱟᱹᱢᱵᱩ ');
  expect(getCandidates('torkambu')[0]).toBe('ᱴᱳᱲᱠᱟᱹᱢᱵᱩ');
});

test('does not offer a removed word', () => {
  const { predictor, getCandidates } = createPredictors();
  predictor.removeWord('ᱦᱚᱲ');
  expect(getCandidates('hor')).not.toContain('ᱦᱚᱲ');
});

test('offers the next words of Ol Chiki typing after a space', () => {
  const { predictor, getRomanPrediction } = createPredictors();
  expect(getRomanPrediction('ᱤᱧ ')).toEqual(
    predictor.getPrediction('ᱤᱧ ', 'olchiki', new Map()),
  );
});

test.each([
  ['ᱤᱧ ᱫᱚ kami', 'kami'],
  ["ᱤᱧ 'dak'", "dak'"],
  ['ᱚᱲᱟᱜre', 're'],
  ['dak ', ''],
])('the typed word of "%s" is "%s"', (text, expected) => {
  expect(createPredictors().getRomanPrediction(text).typedText).toBe(expected);
});

test('any letters give distinct candidates that are Ol Chiki words', () => {
  const { getCandidates } = createPredictors();
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{1,12}$/), text => {
      const candidates = getCandidates(text);
      expect([...new Set(candidates)].join(' ')).toBe(candidates.join(' '));
      expect(candidates.join(' ')).toMatch(/^[ᱚ-ᱷ][ᱚ-ᱽ]*( [ᱚ-ᱷ][ᱚ-ᱽ]*){0,2}$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('candidates do not depend on the earlier key presses', () => {
  const { host, predictor, getRomanPrediction } = createPredictors();
  fc.assert(
    fc.property(fc.stringMatching(/^([kmndgc]h?[aeio]){1,4}$/), text => {
      for (let length = 1; length < text.length; length++) {
        getRomanPrediction(text.slice(0, length));
      }
      expect(getRomanPrediction(text)).toEqual(
        createRomanPredictor(predictor, host).getRomanPrediction(text),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
