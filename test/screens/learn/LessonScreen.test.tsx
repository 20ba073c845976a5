import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createProgressOptions } from '../../../dev/lessons/storedProgress';
import { getLesson } from '../../../src/services/lessons/course';
import {
  answerExercise,
  finishLesson,
  getLessonRow,
  openLesson,
  playExercises,
  pressAfterPause,
  typeText,
} from '../../support/lessonActions';
import { openTab, pressButton, renderApp } from '../../support/renderApp';

const LESSON = getLesson('row-1');
const BUILD_INDEX = LESSON.exercises.findIndex(({ type }) => type === 'build');

afterEach(() => jest.restoreAllMocks());

async function startLesson(device = createFakeDevice()) {
  await renderApp(device);
  await openTab('Learn');
  await openLesson(1);
  return device;
}

async function startQuestions() {
  await startLesson();
  await pressAfterPause('Skip to the questions');
}

test('the first card shows the name, sound, shape and example of ᱚ', async () => {
  await startLesson();
  expect(screen.getByText('ᱞᱚ · La')).toBeOnTheScreen();
  expect(screen.getByText('Sounds like “o”')).toBeOnTheScreen();
  expect(screen.getByText(/burning fire/)).toBeOnTheScreen();
  expect(screen.getByText('lolo · hot')).toBeOnTheScreen();
});

test('the first card plays the name and sound of ᱚ', async () => {
  const device = await startLesson();
  expect(device.playedClipNames).toEqual(['name_la', 'sound_la']);
});

async function startLessonWithFailingAudio() {
  const device = createFakeDevice();
  device.services.audio.playClip = () =>
    Promise.reject(new Error('No decoder'));
  await startLesson(device);
}

test('a failed clip is reported', async () => {
  await startLessonWithFailingAudio();
  expect(screen.getByText('No sound. Try again')).toBeOnTheScreen();
});

test('a failed clip does not block the lesson', async () => {
  await startLessonWithFailingAudio();
  await pressAfterPause('Continue');
  expect(screen.getByText('Trace it with your finger')).toBeOnTheScreen();
});

test('playback stops when the app goes to the background', async () => {
  const device = await startLesson();
  act(() => device.isForeground.setValue(false));
  expect(device.audioStopCount).toBe(1);
});

test('a double tap on Continue advances one step', async () => {
  await startLesson();
  await pressAfterPause('Continue');
  await pressButton('Skip');
  expect(screen.getByText('Trace it with your finger')).toBeOnTheScreen();
});

test('a double tap on an option does not dismiss its feedback', async () => {
  await startQuestions();
  await answerExercise(LESSON.exercises[0]);
  await pressButton('Continue');
  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});

test('a wrong option is corrected in words', async () => {
  await startQuestions();
  await answerExercise(LESSON.exercises[0], false);
  expect(screen.getByText('Not quite.')).toBeOnTheScreen();
  expect(screen.getByText('ᱚ as in ᱞᱚᱞᱚ')).toBeOnTheScreen();
});

test('a wrong key is not typed, and the expected key is highlighted', async () => {
  await startQuestions();
  await playExercises(LESSON.exercises.slice(0, BUILD_INDEX));
  await typeText('ᱚᱜ');
  expect(screen.getByLabelText('Typed so far: ᱚ')).toBeOnTheScreen();
  expect(screen.getByTestId('key:key:ᱞ')).toBeSelected();
});

test('leaving midway asks first, and counts no attempt', async () => {
  await startQuestions();
  await pressButton('Leave lesson');
  expect(screen.getByText('Leave this lesson?')).toBeOnTheScreen();
  await pressButton('Leave');
  expect(getLessonRow(1)).toHaveAccessibleName(/Up next$/);
});

test('the hardware back button asks too, and staying keeps the step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startQuestions();
  const [[, handleBackPress]] = addListener.mock.calls;
  await act(async () => handleBackPress());
  await pressButton('Keep learning');
  expect(screen.getByText('Find the same one')).toBeOnTheScreen();
});

test('a failing score lists the letters to practise', async () => {
  await startLesson();
  await finishLesson(LESSON, 60);
  expect(screen.getByText('Keep practising')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Listen: Ang' })).toBeOnTheScreen();
});

test('a failing score keeps Next locked', async () => {
  await startLesson();
  await finishLesson(LESSON, 60);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a failed save is shown until Try again succeeds', async () => {
  const device = await startLesson();
  device.stores.app.isFull = true;
  await finishLesson(LESSON);
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  device.stores.app.isFull = false;
  await pressButton('Try again');
  expect(screen.queryByText(/Couldn’t save/)).toBeNull();
});

test('Start writing, at the end of the course, opens a new note', async () => {
  await renderApp(createFakeDevice(createProgressOptions(Array(13).fill(100))));
  await openTab('Learn');
  await openLesson(14);
  await finishLesson(getLesson('typing'));
  await pressAfterPause('Start writing');
  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
