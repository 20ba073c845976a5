import {
  addJitter,
  createSpiral,
  createZigzag,
  traceGlyph,
} from '../../../dev/lessons/simulatedStrokes';
import { DIGITS, LETTERS } from '../../../src/language/olChiki';
import { judgeTracing } from '../../../src/services/lessons/tracingJudge';

const CHARACTERS = [...LETTERS, ...DIGITS];
const TRACES = Object.fromEntries(
  CHARACTERS.map(character => [character, traceGlyph(character)]),
);

function findPassingCharacters(getStrokes) {
  return CHARACTERS.filter(
    character => judgeTracing(character, getStrokes(character)) === 'passed',
  );
}

test('an unsteady trace of every letter and digit passes', () => {
  expect(
    findPassingCharacters(character => addJitter(TRACES[character], 0.035, 1)),
  ).toEqual(CHARACTERS);
});

test('the order and the direction of strokes do not matter', () => {
  const reverseTrace = character =>
    TRACES[character].map(stroke => [...stroke].reverse()).reverse();
  expect(findPassingCharacters(reverseTrace)).toEqual(CHARACTERS);
});

test('going over a letter twice passes', () => {
  expect(judgeTracing('ᱚ', [...TRACES['ᱚ'], ...TRACES['ᱚ']])).toBe('passed');
});

test('a fast stroke with few points passes', () => {
  const oval = Array.from({ length: 13 }, (_, index) => ({
    x: 0.5 + 0.31 * Math.cos((index * Math.PI) / 6),
    y: 0.5 + 0.36 * Math.sin((index * Math.PI) / 6),
  }));
  expect(judgeTracing('ᱛ', [oval])).toBe('passed');
});

test('half of a letter is incomplete', () => {
  const halves = TRACES['ᱚ'].map(stroke => stroke.slice(0, stroke.length / 2));
  expect(judgeTracing('ᱚ', halves)).toBe('incomplete');
});

test('an accidental touch beside the letter is not a failure', () => {
  expect(judgeTracing('ᱚ', [[{ x: 0.02, y: 0.02 }]])).toBe('incomplete');
});

test.each([
  ['a horizontal zigzag', createZigzag(12, 0)],
  ['a vertical zigzag', createZigzag(12, Math.PI / 2)],
  ['a spiral', createSpiral(5)],
])('%s passes for no character', (_name, stroke) => {
  expect(findPassingCharacters(() => [stroke])).toEqual([]);
});
