import { screen } from '@testing-library/react-native';

import { getCourse } from '../../../src/services/lessons/course';
import { createSession } from '../../../src/services/lessons/session';
import {
  openLesson,
  playExercises,
  pressAfterPause,
} from '../../support/lessonActions';
import { openTab, renderApp } from '../../support/renderApp';

const TIMEOUT_MS = 240000;

test(
  'every step of every lesson can be played, on the real keyboard, to the end of the course',
  async () => {
    const { lessons } = getCourse();
    await renderApp();
    await openTab('Learn');
    await openLesson(1);

    for (const lesson of lessons) {
      for (const { type } of createSession(lesson).steps.slice(0, -10)) {
        await pressAfterPause(type === 'tracing' ? 'Skip' : 'Continue');
      }
      await playExercises(lesson.exercises);
      expect(screen.getByText('Score 100')).toBeOnTheScreen();
      if (lesson.order < lessons.length) {
        await pressAfterPause('Next');
      }
    }

    expect(screen.getByText('You can read Ol Chiki!')).toBeOnTheScreen();
    await pressAfterPause('Leave lesson');
    expect(screen.getByText('30 of 30 letters')).toBeOnTheScreen();
    expect(screen.getByText('You finished every lesson!')).toBeOnTheScreen();
  },
  TIMEOUT_MS,
);
