import { generateMersenne53Randomizer } from '@faker-js/faker';

import { getLesson } from '../../../src/services/lessons/course';
import {
  advanceSession,
  answerQuestion,
  createRetrySession,
  createSession,
  getCurrentStep,
  getScore,
  judgeOption,
  skipToQuestions,
} from '../../../src/services/lessons/session';

const LESSON = getLesson('row-1');
const CORRECT = { text: 'ᱚ', missedTexts: [] };
const INCORRECT = { text: 'ᱛ', missedTexts: ['ᱚ'] };

function playAnswers(answers) {
  return answers.reduce(
    (session, answer) => advanceSession(answerQuestion(session, answer)),
    skipToQuestions(createSession(LESSON)),
  );
}

afterEach(() => jest.restoreAllMocks());

test('each new letter is introduced and then traced', () => {
  expect(createSession(LESSON).steps.slice(0, 2)).toEqual([
    { type: 'introduction', introduction: { type: 'symbol', text: 'ᱚ' } },
    { type: 'tracing', character: 'ᱚ' },
  ]);
});

test('the answer appears at every option index across sessions', () => {
  const randomizer = generateMersenne53Randomizer(1);
  jest.spyOn(Math, 'random').mockImplementation(() => randomizer.next());
  const indexes = Array.from({ length: 200 }, () => {
    const { options, answer } = getCurrentStep(playAnswers([])).exercise;
    return options.indexOf(answer);
  });
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

test('an unanswered question does not advance', () => {
  const session = playAnswers([]);
  expect(advanceSession(session)).toBe(session);
});

test('a second answer to a question is ignored', () => {
  const session = answerQuestion(playAnswers([]), INCORRECT);
  expect(answerQuestion(session, CORRECT)).toBe(session);
});

test('a missed question returns after the tenth', () => {
  const session = playAnswers([INCORRECT, ...Array(9).fill(CORRECT)]);
  expect(getCurrentStep(session)).toMatchObject({
    isScored: false,
    exercise: { prompt: LESSON.exercises[0].prompt },
  });
});

test('a repeated question adds nothing to the score', () => {
  expect(getScore(playAnswers([INCORRECT, ...Array(10).fill(CORRECT)]))).toBe(
    90,
  );
});

test('a question returns only once', () => {
  expect(getCurrentStep(playAnswers(Array(20).fill(INCORRECT)))).toBeNull();
});

test('a retry introduces each missed letter once', () => {
  const { steps } = createRetrySession(
    LESSON,
    playAnswers([INCORRECT, INCORRECT]),
  );
  expect(steps.slice(0, 3).map(({ type }) => type)).toEqual([
    'introduction',
    'tracing',
    'question',
  ]);
});

test('a wrong number counts against the Ol Chiki digit', () => {
  const exercise = {
    type: 'choose',
    variant: 'digit',
    prompt: '᱓',
    options: ['3', '4'],
    answer: '3',
  };
  expect(judgeOption(exercise, '4').missedTexts).toEqual(['᱓']);
});
