import { screen } from '@testing-library/react-native';

import { getLesson } from '../../src/services/lessons/course';
import {
  finishLesson,
  getLessonRow,
  openLesson,
  pressAfterPause,
} from '../support/lessonActions';
import { openTab, renderApp } from '../support/renderApp';

test('a score of 80 completes lesson 1 and unlocks lesson 2, and a retry at 50 keeps it', async () => {
  const device = await renderApp();
  await openTab('Learn');
  expect(getLessonRow(2)).toHaveAccessibleName(/Locked/);

  await openLesson(1);
  await finishLesson(getLesson('row-1'), 80);
  expect(screen.getByText('Score 80')).toBeOnTheScreen();

  await pressAfterPause('Retry');
  await finishLesson(getLesson('row-1'), 50);
  expect(screen.getByText('Score 50')).toBeOnTheScreen();

  screen.unmount();
  await renderApp(device);
  await openTab('Learn');
  expect(getLessonRow(1)).toHaveAccessibleName(/Completed, Best 80$/);
  expect(getLessonRow(2)).toHaveAccessibleName(/Up next$/);
});
