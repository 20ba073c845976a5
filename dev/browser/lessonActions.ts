import type { Page } from 'playwright-core';

import type { UiLanguage } from '../../src/engine/settings';
import {
  courseStrings,
  lessonStrings,
} from '../../src/localization/lessonStrings';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/screens/learn/useGuardedPress';
import type { Exercise, Lesson } from '../../src/services/lessons/courseSchema';
import { getOptionLabel } from '../../src/services/lessons/symbolLabels';
import type { Stroke } from '../../src/services/lessons/tracingJudge';
import { getKey, openTab, tapKey } from './phoneActions';

/** A learner who plays lessons in the preview. */
export interface Learner {
  /** Advances the page's clock by the double-tap interval, then presses. */
  pressButton(name: string): Promise<void>;
  openLesson(lesson: Lesson): Promise<void>;
  skipToQuestions(): Promise<void>;
  pressContinue(): Promise<void>;
  drawStrokes(strokes: Stroke[]): Promise<void>;
  typeText(text: string): Promise<void>;
  /** An incorrect answer is a wrong option, or a wrong first key. */
  answerExercise(exercise: Exercise, isCorrect: boolean): Promise<void>;
  /** Answers each exercise and continues. The first `mistakeCount` answers are incorrect. */
  playExercises(exercises: Exercise[], mistakeCount: number): Promise<void>;
}

export function createLearner(
  page: Page,
  language: UiLanguage = 'en',
): Learner {
  const strings = lessonStrings[language];
  const learner: Learner = {
    async pressButton(name) {
      const button = page.getByRole('button', { name, exact: true });
      await button.waitFor();
      await page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
      await button.click();
    },
    async openLesson(lesson) {
      // Before any double-tap guard reads the time.
      await page.clock.install();
      await openTab(page, 'Learn');
      const name = `${courseStrings[language].lessonNumber(lesson.order)},`;
      await page.getByRole('button', { name }).click();
    },
    skipToQuestions: () => learner.pressButton(strings.skipToQuestions),
    pressContinue: () => learner.pressButton(strings.continue),
    async drawStrokes(strokes) {
      const canvas = page.getByRole('img', {
        name: strings.traceCanvas('').trim(),
      });
      await canvas.hover();
      const box = (await canvas.boundingBox())!;
      for (const stroke of strokes) {
        for (const [index, { x, y }] of stroke.entries()) {
          await page.mouse.move(box.x + x * box.width, box.y + y * box.height);
          if (index === 0) {
            await page.mouse.down();
          }
        }
        await page.mouse.up();
      }
    },
    async typeText(text) {
      for (const character of text) {
        await tapKey(getKey(page, `key:${character}`));
      }
    },
    async answerExercise(exercise, isCorrect) {
      const { type, options, answer } = exercise;
      if (type === 'build') {
        return learner.typeText(isCorrect ? answer : answer[1] + answer);
      }
      const option = options.find(text => (text === answer) === isCorrect)!;
      return learner.pressButton(getOptionLabel(exercise, option, language));
    },
    async playExercises(exercises, mistakeCount) {
      for (const [index, exercise] of exercises.entries()) {
        await learner.answerExercise(exercise, index >= mistakeCount);
        await learner.pressContinue();
      }
    },
  };
  return learner;
}
