import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createProgressOptions } from '../../../dev/lessons/storedProgress';
import { getLessonRow, openLesson } from '../../support/lessonActions';
import { openTab, pressButton, renderApp } from '../../support/renderApp';

async function openLearnTab(scores = []) {
  const device = await renderApp(
    createFakeDevice(createProgressOptions(scores)),
  );
  await openTab('Learn');
  return device;
}

test('the list counts the letters of completed lessons', async () => {
  await openLearnTab([100, 80, 40]);
  expect(screen.getByText('10 of 30 letters')).toBeOnTheScreen();
});

test('a locked lesson says how to unlock it', async () => {
  await openLearnTab();
  await openLesson(3);
  expect(
    screen.getByText('Score 70 in lesson 2 to unlock this one.'),
  ).toBeOnTheScreen();
});

test('a confirmed reset locks the lessons again', async () => {
  await openLearnTab([100, 80]);
  await pressButton('Reset progress');
  await pressButton('Reset');
  expect(getLessonRow(2)).toHaveAccessibleName(/Locked$/);
});

test('a cancelled reset keeps the scores', async () => {
  await openLearnTab([100, 80]);
  await pressButton('Reset progress');
  await pressButton('Cancel');
  expect(getLessonRow(2)).toHaveAccessibleName(/Best 80$/);
});

async function openChartLetter(name) {
  const device = await openLearnTab();
  await pressButton('Alphabet chart');
  await pressButton(name);
  return device;
}

test('the chart shows a letter of a locked lesson', async () => {
  await openChartLetter('Ob');
  expect(screen.getByText('ᱳᱵ · Ob')).toBeOnTheScreen();
});

test('the chart plays a letter of a locked lesson', async () => {
  const device = await openChartLetter('Ob');
  expect(device.playedClipNames).toEqual(['name_ob', 'sound_ob']);
});

test('playback stops when another tab opens', async () => {
  const device = await openChartLetter('Ob');
  await openTab('Home');
  expect(device.audioStopCount).toBe(1);
});
