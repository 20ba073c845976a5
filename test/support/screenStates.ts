import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createProgressOptions } from '../../dev/lessons/storedProgress';
import { createSampleNotes } from '../../dev/sampleNotes';
import { createDictationUrl } from '../../src/engine/voice/transcriptFile';
import { getLesson } from '../../src/services/lessons/course';
import {
  answerExercise,
  finishLesson,
  openLesson,
  playExercises,
  pressAfterPause,
} from './lessonActions';
import { openTab, renderApp } from './renderApp';

const LESSON = getLesson('row-1');
const BUILD_INDEX = LESSON.exercises.findIndex(({ type }) => type === 'build');

/** Returns a step that opens a tab and presses the named buttons in turn. */
function followPath(tabName, ...buttonNames) {
  return async () => {
    await openTab(tabName);
    for (const name of buttonNames) {
      await pressAfterPause(name);
    }
  };
}

function playLesson(play) {
  return async () => {
    await openTab('Learn');
    await openLesson(1);
    await play();
  };
}

function playQuestions(play) {
  return playLesson(async () => {
    await pressAfterPause('Skip to the questions');
    await play();
  });
}

/** The steps from Home to each screen and dialog. They need fake timers. */
const STEPS = {
  Home: followPath('Home'),
  dictation: device =>
    act(async () => device.openUrl(createDictationUrl('sat'))),
  'dictionary search': followPath('Dictionary'),
  'dictionary results': followPath(
    'Dictionary',
    'water',
    'Show Ol Chiki keyboard',
  ),
  'dictionary entry': followPath('Dictionary', 'water', /^ᱫᱟᱜ,/, 'Copy word'),
  'note list': followPath('Notepad'),
  'note list with Undo': async () => {
    await openTab('Notepad');
    fireEvent(
      screen.getByRole('button', { name: /^Class 3/ }),
      'accessibilityAction',
    );
  },
  'new note': followPath('Notepad', 'New note'),
  'delete dialog': followPath('Notepad', /^Class 3/, 'Delete'),
  'lesson list': followPath('Learn'),
  'alphabet chart': followPath('Learn', 'Alphabet chart'),
  'chart symbol': followPath('Learn', 'Alphabet chart', 'La'),
  'lesson introduction': playLesson(() => {}),
  tracing: playLesson(() => pressAfterPause('Continue')),
  'correct answer': playQuestions(() => answerExercise(LESSON.exercises[0])),
  'wrong answer': playQuestions(() =>
    answerExercise(LESSON.exercises[0], false),
  ),
  spelling: playQuestions(() =>
    playExercises(LESSON.exercises.slice(0, BUILD_INDEX)),
  ),
  'lesson result': playLesson(() => finishLesson(LESSON, 80)),
  settings: followPath('Settings'),
  'voice language dialog': followPath('Settings', /^Voice language/),
  'keyboard layout': followPath('Settings', /^Layout and size/),
  about: followPath('Settings', /^About/),
  credits: followPath('Settings', /^About/, /^Credits/),
  license: followPath('Settings', /^About/, /^Credits/, /^Noto Sans Ol Chiki/),
};

export const SCREEN_STATE_NAMES = Object.keys(STEPS);

/** Renders the app on an iPhone, which has every screen, and leads it to the state. */
export async function openScreenState(stateName) {
  const notes = { notes: JSON.stringify(createSampleNotes()) };
  const { storedValues } = createProgressOptions([80]);
  const device = await renderApp(
    createFakeDevice({
      platform: 'ios',
      storedValues: { ...storedValues, notes, notesBackup: notes },
    }),
  );
  await STEPS[stateName](device);
  return device;
}

/** Returns the native elements that are on screen and exposed to a screen reader. */
export function findVisibleElements(isMatch) {
  const cache = new WeakMap();
  return screen.UNSAFE_root.findAll(
    element =>
      typeof element.type === 'string' &&
      isMatch(element) &&
      !isHiddenFromAccessibility(element, { cache }),
  );
}
