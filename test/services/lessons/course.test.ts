import { readdirSync } from 'node:fs';

import emojiData from 'emojibase-data/en/data.json';

import { DIGITS, LETTERS, MARKS } from '../../../src/language/olChiki';
import { getTaughtCharacters } from '../../../src/services/lessons/buildExercise';
import {
  getClips,
  getExerciseSubject,
  listClips,
} from '../../../src/services/lessons/clips';
import { getCourse, getSymbol } from '../../../src/services/lessons/course';
import { courseSchema } from '../../../src/services/lessons/courseSchema';
import {
  getLatinText,
  getOptionLabel,
} from '../../../src/services/lessons/symbolLabels';

/** Android 7.0 draws Unicode 9, which is Emoji 3. */
const MAX_EMOJI_VERSION = 3;

const { lessons, symbols, words } = getCourse();
const exercises = lessons.flatMap(lesson => lesson.exercises);

function findUntaughtTexts(lesson, texts) {
  const taughtCharacters = getTaughtCharacters(lesson);
  return texts.filter(text =>
    (text.match(/[᱐-᱿]/g) ?? []).some(
      character => !taughtCharacters.includes(character),
    ),
  );
}

function replaceFirstExercise(changes) {
  const course = structuredClone(getCourse());
  Object.assign(course.lessons[0].exercises[0], changes);
  return course;
}

test('lessons are numbered from 1 in file order', () => {
  expect(lessons.map(({ order }) => order)).toEqual(
    lessons.map((_, index) => index + 1),
  );
});

test('the first six lessons are the six rows of the alphabet', () => {
  expect(lessons.slice(0, 6).map(({ letters }) => letters.join(''))).toEqual(
    LETTERS.match(/.{5}/g),
  );
});

test('every letter, mark and digit is introduced and then asked about', () => {
  const introducedTexts = lessons.flatMap(lesson =>
    lesson.introductions.map(({ text }) => text),
  );
  const askedTexts = exercises.flatMap(exercise => [
    getExerciseSubject(exercise),
    exercise.answer,
  ]);
  const characters = [...LETTERS, ...MARKS, ...DIGITS];
  expect(introducedTexts).toEqual(expect.arrayContaining(characters));
  expect(askedTexts).toEqual(expect.arrayContaining(characters));
});

test('exercises use only characters that are already taught', () => {
  const untaughtTexts = lessons.flatMap(lesson =>
    findUntaughtTexts(
      lesson,
      lesson.exercises.flatMap(({ prompt, options, answer }) => [
        prompt,
        answer,
        ...options,
      ]),
    ),
  );
  expect(untaughtTexts).toEqual([]);
});

test('example words use only taught characters', () => {
  const untaughtTexts = lessons.flatMap(lesson =>
    findUntaughtTexts(
      lesson,
      lesson.letters.flatMap(text => getSymbol(text).exampleWord ?? []),
    ),
  );
  expect(untaughtTexts).toEqual([]);
});

test('each example word contains its symbol', () => {
  expect(
    symbols.filter(
      ({ text, exampleWord }) => exampleWord && !exampleWord.includes(text),
    ),
  ).toEqual([]);
});

test('every lesson with new symbols, after the first, also asks about an earlier one', () => {
  const lessonsWithoutReview = lessons
    .slice(1)
    .filter(
      lesson =>
        lesson.letters.length > 0 &&
        lesson.exercises.every(
          ({ type, answer }) =>
            type !== 'recognize' || lesson.letters.includes(answer),
        ),
    );
  // All of the look-alike letters are earlier letters.
  expect(lessonsWithoutReview.map(({ id }) => id)).toEqual(['look-alikes']);
});

test('every choice has four options with different labels', () => {
  for (const exercise of exercises.filter(({ type }) => type !== 'build')) {
    const labels = exercise.options.map(option =>
      getOptionLabel(exercise, option, 'en'),
    );
    expect(new Set(labels).size).toBe(4);
  }
});

test('no two options of a sound question have the same written sound', () => {
  for (const { options } of exercises.filter(
    ({ variant }) => variant === 'sound',
  )) {
    expect(new Set(options.map(getLatinText)).size).toBe(options.length);
  }
});

test('each word has its own picture', () => {
  expect(new Set(words.map(({ picture }) => picture)).size).toBe(words.length);
});

test('Android 7 can draw every picture', () => {
  const removeSelector = text => text.replace('\ufe0f', '');
  const drawableEmoji = emojiData
    .filter(({ version }) => version <= MAX_EMOJI_VERSION)
    .map(({ emoji }) => removeSelector(emoji));
  const pictures = [
    ...words.map(({ picture }) => picture),
    ...symbols.flatMap(({ shapePicture }) => shapePicture ?? []),
  ];
  expect(
    pictures.filter(
      picture => !drawableEmoji.includes(removeSelector(picture)),
    ),
  ).toEqual([]);
});

test('only the first 19 letters claim a shape meaning', () => {
  const symbolsWithShape = symbols.filter(({ description }) =>
    description?.en.includes('Its shape is'),
  );
  expect(symbolsWithShape.map(({ text }) => text).join('')).toBe(
    LETTERS.slice(0, 19),
  );
});

test('every exercise has something to play', () => {
  expect(
    exercises.filter(
      exercise => getClips(getExerciseSubject(exercise)).length === 0,
    ),
  ).toEqual([]);
});

test('assets/audio holds exactly one file for each clip', () => {
  expect(readdirSync('assets/audio').sort()).toEqual(
    listClips()
      .map(({ name }) => `${name}.m4a`)
      .sort(),
  );
});

test('the schema rejects options without the answer', () => {
  expect(() =>
    courseSchema.validateSync(replaceFirstExercise({ answer: 'ᱷ' })),
  ).toThrow(
    'lessons[0].exercises[0].options must contain the answer exactly once',
  );
});

test('the schema rejects a variant of another type', () => {
  expect(() =>
    courseSchema.validateSync(replaceFirstExercise({ variant: 'copy' })),
  ).toThrow('lessons[0].exercises[0].variant does not belong to its type');
});
