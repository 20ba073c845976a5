import { findSymbol } from './course';
import {
  SCORED_QUESTION_COUNT,
  type Exercise,
  type Introduction,
  type Lesson,
} from './courseSchema';
import { MAX_SCORE } from './progressService';

export interface QuestionStep {
  type: 'question';
  exercise: Exercise;
  /** False when a missed question returns at the end. */
  isScored: boolean;
}

export type Step =
  | { type: 'introduction'; introduction: Introduction }
  | { type: 'tracing'; character: string }
  | QuestionStep;

export interface Answer {
  /** The chosen option or the typed word. */
  text: string;
  /** The symbols or the word that the learner got wrong. Empty for a correct answer. */
  missedTexts: string[];
}

/** One run through a lesson. Every function returns a new value. */
export interface Session {
  steps: Step[];
  /** Equals `steps.length` once the session has finished. */
  stepIndex: number;
  /** The answer to the current step. Null until a question is answered. */
  answer: Answer | null;
  correctCount: number;
  /** What was missed in scored questions, without repeats. */
  missedTexts: string[];
}

function shuffleItems<Item>(items: Item[]): Item[] {
  return items
    .map(item => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

function createQuestionStep(
  exercise: Exercise,
  isScored: boolean,
): QuestionStep {
  const options = shuffleItems(exercise.options);
  return { type: 'question', exercise: { ...exercise, options }, isScored };
}

function createIntroductionSteps(introduction: Introduction): Step[] {
  const kind = findSymbol(introduction.text)?.kind;
  const step: Step = { type: 'introduction', introduction };
  return kind === 'letter' || kind === 'digit'
    ? [step, { type: 'tracing', character: introduction.text }]
    : [step];
}

export function createSession(
  lesson: Lesson,
  introductions: Introduction[] = lesson.introductions,
): Session {
  return {
    steps: [
      ...introductions.flatMap(createIntroductionSteps),
      ...lesson.exercises.map(exercise => createQuestionStep(exercise, true)),
    ],
    stepIndex: 0,
    answer: null,
    correctCount: 0,
    missedTexts: [],
  };
}

/** A retry introduces only what `previousSession` missed. */
export function createRetrySession(
  lesson: Lesson,
  previousSession: Session,
): Session {
  return createSession(
    lesson,
    previousSession.missedTexts.map(text => ({
      type: findSymbol(text) ? 'symbol' : 'word',
      text,
    })),
  );
}

/** Returns null once the session has finished. */
export function getCurrentStep(session: Session): Step | null {
  return session.steps[session.stepIndex] ?? null;
}

export function getScore(session: Session): number {
  return (session.correctCount * MAX_SCORE) / SCORED_QUESTION_COUNT;
}

export function isCorrectAnswer(answer: Answer): boolean {
  return answer.missedTexts.length === 0;
}

export function judgeOption(exercise: Exercise, option: string): Answer {
  const missedText =
    exercise.variant === 'digit' ? exercise.prompt : exercise.answer;
  return {
    text: option,
    missedTexts: option === exercise.answer ? [] : [missedText],
  };
}

/** Only the first answer to a question counts. */
export function answerQuestion(session: Session, answer: Answer): Session {
  const step = getCurrentStep(session);
  if (step?.type !== 'question' || session.answer) {
    return session;
  }
  if (!step.isScored) {
    return { ...session, answer };
  }
  if (isCorrectAnswer(answer)) {
    return { ...session, answer, correctCount: session.correctCount + 1 };
  }
  return {
    ...session,
    answer,
    steps: [...session.steps, createQuestionStep(step.exercise, false)],
    missedTexts: [...new Set([...session.missedTexts, ...answer.missedTexts])],
  };
}

/** An unanswered question cannot be skipped. */
export function advanceSession(session: Session): Session {
  const step = getCurrentStep(session);
  if (!step || (step.type === 'question' && !session.answer)) {
    return session;
  }
  return { ...session, stepIndex: session.stepIndex + 1, answer: null };
}

export function skipToQuestions(session: Session): Session {
  const questionIndex = session.steps.findIndex(
    step => step.type === 'question',
  );
  return { ...session, stepIndex: Math.max(session.stepIndex, questionIndex) };
}
