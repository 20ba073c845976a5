import { array, number, object, string, type InferType } from 'yup';

export const SCORED_QUESTION_COUNT = 10;

/** How each type of exercise can be asked. docs/lessons.md shows every variant. */
const EXERCISE_VARIANTS = {
  recognize: ['shape', 'sound', 'count'],
  choose: ['gap', 'picture', 'word', 'digit'],
  build: ['copy', 'recall'],
} as const;

const textSchema = string().required();

const exerciseSchema = object({
  type: textSchema.oneOf(['recognize', 'choose', 'build'] as const),
  variant: textSchema.oneOf(Object.values(EXERCISE_VARIANTS).flat()),
  prompt: textSchema,
  /** Empty for `build`. */
  options: array(textSchema).required(),
  answer: textSchema,
})
  .test(
    'variant',
    '${path}.variant does not belong to its type',
    ({ type, variant }) =>
      EXERCISE_VARIANTS[type]?.some(candidate => candidate === variant),
  )
  .test(
    'answer',
    '${path}.options must contain the answer exactly once',
    ({ type, options, answer }) =>
      type === 'build' ||
      options?.filter(option => option === answer).length === 1,
  );

const introductionSchema = object({
  type: textSchema.oneOf([
    'symbol',
    'comparison',
    'finalSound',
    'word',
  ] as const),
  /** One symbol, two letters to compare, or a word. */
  text: textSchema,
});

const lessonSchema = object({
  id: textSchema,
  order: number().integer().positive().required(),
  title: textSchema,
  santaliTitle: textSchema,
  letters: array(textSchema).required(),
  introductions: array(introductionSchema).min(1).required(),
  exercises: array(exerciseSchema).length(SCORED_QUESTION_COUNT).required(),
});

const symbolSchema = object({
  /** Part of the names of the symbol's audio files. */
  id: textSchema.matches(/^[a-z0-9_]+$/),
  text: textSchema,
  kind: textSchema.oneOf([
    'letter',
    'mark',
    'aspirate',
    'digit',
    'punctuation',
  ] as const),
  /** What the sound clip says, in Ol Chiki. Null if the symbol has no sound. */
  spokenText: string().nullable().defined(),
  /** The same symbol in Devanagari, Bengali and Odia, or empty. */
  equivalents: array(textSchema).required(),
  /** An emoji for the meaning of the shape. Null if unknown or if no emoji fits. */
  shapePicture: string().nullable().defined(),
  exampleWord: string().nullable().defined(),
  description: object({ en: textSchema, sat: textSchema }).nullable().defined(),
});

const wordSchema = object({
  text: textSchema,
  /** An English sense of the word, and part of the name of its audio file. */
  meaning: textSchema.matches(/^[A-Za-z]+$/),
  picture: textSchema,
});

export const courseSchema = object({
  lessons: array(lessonSchema).min(1).required(),
  symbols: array(symbolSchema).required(),
  words: array(wordSchema).required(),
}).strict();

export type Exercise = InferType<typeof exerciseSchema>;
export type Introduction = InferType<typeof introductionSchema>;
export type Lesson = InferType<typeof lessonSchema>;
/** A letter, mark, aspirate, digit or punctuation sign. */
export type ScriptSymbol = InferType<typeof symbolSchema>;
export type PracticeWord = InferType<typeof wordSchema>;
export type Course = InferType<typeof courseSchema>;
