import {
  courseStrings,
  lessonStrings,
} from '../../../src/localization/lessonStrings';
import { getCourse, getLesson } from '../../../src/services/lessons/course';
import type {
  Exercise,
  Lesson,
} from '../../../src/services/lessons/courseSchema';
import { getSymbolName } from '../../../src/services/lessons/symbolLabels';
import { createLearner, type Learner } from '../../browser/lessonActions';
import { openTab } from '../../browser/phoneActions';
import { createZigzag, traceGlyph } from '../../lessons/simulatedStrokes';
import { createProgressOptions } from '../../lessons/storedProgress';
import { LANDSCAPE, type Scene } from '../scene';

type Strings = (typeof lessonStrings)['en'];

const ALL_SCORES = getCourse().lessons.map(() => 90);

function createLessonScene(
  name: string,
  lessonId: string,
  play?: (learner: Learner, lesson: Lesson, strings: Strings) => Promise<void>,
): Scene {
  const lesson = getLesson(lessonId);
  return {
    name,
    options: createProgressOptions(ALL_SCORES.slice(0, lesson.order - 1)),
    async preparePage(page, language) {
      const learner = createLearner(page, language);
      await learner.openLesson(lesson);
      await play?.(learner, lesson, lessonStrings[language]);
    },
  };
}

function createTracingScene(
  name: string,
  strokes: Parameters<Learner['drawStrokes']>[0],
): Scene {
  return createLessonScene(name, 'row-1', async learner => {
    await learner.pressContinue();
    await learner.drawStrokes(strokes);
  });
}

/** Plays up to the lesson's first exercise of `variant`. */
function createQuestionScene(
  name: string,
  lessonId: string,
  variant: Exercise['variant'],
  play?: (learner: Learner, exercise: Exercise) => Promise<void>,
): Scene {
  return createLessonScene(name, lessonId, async (learner, { exercises }) => {
    const index = exercises.findIndex(exercise => exercise.variant === variant);
    await learner.skipToQuestions();
    await learner.playExercises(exercises.slice(0, index), 0);
    await play?.(learner, exercises[index]);
  });
}

function createResultScene(
  name: string,
  lessonId: string,
  mistakeCount: number,
): Scene {
  return createLessonScene(name, lessonId, async (learner, { exercises }) => {
    await learner.skipToQuestions();
    await learner.playExercises(
      [...exercises, ...exercises.slice(0, mistakeCount)],
      mistakeCount,
    );
  });
}

function createChartScene(name: string, symbolText?: string): Scene {
  return {
    name,
    async preparePage(page, language) {
      const learner = createLearner(page, language);
      await openTab(page, 'Learn');
      await learner.pressButton(courseStrings[language].alphabetChart);
      if (symbolText) {
        await learner.pressButton(getSymbolName(symbolText, language));
      }
    },
  };
}

export const SCENES: Scene[] = [
  {
    name: 'list',
    options: createProgressOptions([100, 80]),
    preparePage: page => openTab(page, 'Learn'),
  },
  {
    name: 'list-end',
    options: createProgressOptions(ALL_SCORES.slice(1)),
    async preparePage(page, language) {
      await openTab(page, 'Learn');
      await page
        .getByText(courseStrings[language].voiceNotice)
        .scrollIntoViewIfNeeded();
    },
  },
  createChartScene('chart'),
  createChartScene('chart-symbol', 'ᱺ'),
  createLessonScene('intro-letter', 'row-1'),
  createLessonScene('intro-comparison', 'look-alikes'),
  createLessonScene('intro-aspirate', 'aspirates'),
  createLessonScene('intro-final-sound', 'checked-consonants'),
  createLessonScene('intro-digit', 'digits-5-9'),
  createLessonScene('intro-word', 'typing'),
  createTracingScene('tracing-partial', [traceGlyph('ᱚ')[0].slice(0, 60)]),
  createTracingScene('tracing-scribble', [createZigzag(8, 0.3)]),
  createTracingScene('tracing-passed', traceGlyph('ᱚ')),
  {
    ...createTracingScene('tracing-landscape', []),
    options: LANDSCAPE,
  },
  createLessonScene('leave', 'row-1', async (learner, _lesson, strings) => {
    await learner.pressContinue();
    await learner.pressButton(strings.leaveLesson);
  }),
  createQuestionScene(
    'choice-shape',
    'vowel-marks',
    'shape',
    (learner, exercise) => learner.answerExercise(exercise, false),
  ),
  createQuestionScene('choice-sound', 'row-3', 'sound', (learner, exercise) =>
    learner.answerExercise(exercise, true),
  ),
  createQuestionScene('choice-gap', 'checked-consonants', 'gap'),
  createQuestionScene('choice-word', 'reading', 'word'),
  createQuestionScene('choice-picture', 'typing', 'picture'),
  createQuestionScene('choice-count', 'digits-0-4', 'count'),
  createQuestionScene('choice-digit', 'digits-5-9', 'digit'),
  createQuestionScene('build-copy', 'row-1', 'copy'),
  createQuestionScene(
    'build-mistake',
    'typing',
    'copy',
    (learner, { answer }) => learner.typeText(answer.slice(0, 2) + answer[0]),
  ),
  createQuestionScene('build-correct', 'typing', 'copy', (learner, exercise) =>
    learner.answerExercise(exercise, true),
  ),
  {
    ...createQuestionScene('build-landscape', 'row-1', 'copy'),
    options: LANDSCAPE,
  },
  createQuestionScene('build-recall', 'typing', 'recall'),
  createQuestionScene('build-digits', 'digits-0-4', 'copy'),
  createResultScene('result-passed', 'row-1', 2),
  createResultScene('result-failed', 'row-1', 5),
  createResultScene('result-course', 'typing', 0),
];
