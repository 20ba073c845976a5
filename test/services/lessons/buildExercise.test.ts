import {
  applyEdit,
  EMPTY_SPELLING,
  getEnabledCharacters,
} from '../../../src/services/lessons/buildExercise';
import { getLesson } from '../../../src/services/lessons/course';

function applyEdits(...editedTexts) {
  return editedTexts.reduce(
    (spelling, text) => applyEdit(spelling, 'ᱚᱞ', text),
    EMPTY_SPELLING,
  );
}

test('a wrong key records the expected character and types nothing', () => {
  expect(applyEdits('ᱚ', 'ᱚᱛ')).toEqual({
    typedLength: 1,
    missedCharacters: ['ᱞ'],
    wrongCharacter: 'ᱛ',
  });
});

test('the correct key ends the highlight and keeps the mistake', () => {
  expect(applyEdits('ᱛ', 'ᱚ')).toEqual({
    typedLength: 1,
    missedCharacters: ['ᱚ'],
    wrongCharacter: null,
  });
});

test('a space is not a mistake', () => {
  expect(applyEdits('ᱚ', 'ᱚ ')).toEqual(applyEdits('ᱚ'));
});

test('backspace removes a character and is not a mistake', () => {
  expect(applyEdits('ᱚ', '')).toEqual(EMPTY_SPELLING);
});

test('a key after the last character changes nothing', () => {
  expect(applyEdits('ᱚ', 'ᱚᱞ', 'ᱚᱞᱞ')).toEqual(applyEdits('ᱚ', 'ᱚᱞ'));
});

test('a word enables the letters taught so far', () => {
  expect(getEnabledCharacters(getLesson('row-2'), 'ᱟᱢ').join('')).toBe(
    'ᱚᱛᱜᱝᱞᱟᱠᱡᱢᱣ',
  );
});

test('a number enables the digits taught so far', () => {
  expect(getEnabledCharacters(getLesson('digits-0-4'), '᱔᱐').join('')).toBe(
    '᱐᱑᱒᱓᱔',
  );
});
