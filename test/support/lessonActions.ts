import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/screens/learn/useGuardedPress';
import { getOptionLabel } from '../../src/services/lessons/symbolLabels';
import { pressButton, tapKey } from './renderApp';

export async function pressAfterPause(name) {
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
  await pressButton(name);
}

export function getLessonRow(order) {
  return screen.getByRole('button', { name: new RegExp(`^Lesson ${order},`) });
}

export async function openLesson(order) {
  await pressAfterPause(new RegExp(`^Lesson ${order},`));
}

export async function typeText(text) {
  [...text].forEach(character => tapKey(`key:${character}`));
  await act(async () => {});
}

/** An incorrect answer is a wrong option, or a wrong first key. */
export async function answerExercise(exercise, isCorrect = true) {
  const { type, options, answer } = exercise;
  if (type === 'build') {
    return typeText(isCorrect ? answer : answer[1] + answer);
  }
  const option = options.find(text => (text === answer) === isCorrect);
  return pressAfterPause(getOptionLabel(exercise, option, 'en'));
}

export async function playExercises(exercises, mistakeCount = 0) {
  for (const [index, exercise] of exercises.entries()) {
    await answerExercise(exercise, index >= mistakeCount);
    await pressAfterPause('Continue');
  }
}

/** Plays an open lesson to its result, and answers the repeated questions correctly. */
export async function finishLesson({ exercises }, score = 100) {
  const mistakeCount = (100 - score) / 10;
  if (screen.queryByRole('button', { name: 'Skip to the questions' })) {
    await pressAfterPause('Skip to the questions');
  }
  await playExercises(
    [...exercises, ...exercises.slice(0, mistakeCount)],
    mistakeCount,
  );
}
