import { number, object, string, type InferType } from 'yup';

import { LETTERS } from '../../language/olChiki';
import { readJson, type KeyValueStore } from '../../engine/storage';
import { createObservable, type Observable } from '../observable';
import { readJsonForUpdate, writeVersionedJson } from '../versionedStore';
import { getCourse } from './course';

export const PASSING_SCORE = 70;
export const MAX_SCORE = 100;

export const PROGRESS_KEY = 'lessonProgress';

type LessonStatus = 'locked' | 'available' | 'completed';

export interface LessonProgress {
  lessonId: string;
  status: LessonStatus;
  bestScore: number;
  attempts: number;
}

interface Attempt {
  lessonId: string;
  score: number;
}

interface ProgressService {
  /** One record for each lesson, in course order. */
  progress: Observable<LessonProgress[]>;
  /** True after a failed save. The attempt still counts while the app runs. */
  hasUnsavedChanges: Observable<boolean>;
  recordAttempt(lessonId: string, score: number): void;
  /** Retries a failed save. */
  saveProgress(): void;
  /** Throws, and changes nothing, if the store rejects the write. */
  resetProgress(): void;
}

const resultSchema = object({
  lessonId: string().required(),
  bestScore: number().integer().min(0).max(MAX_SCORE).required(),
  attempts: number().integer().min(0).required(),
})
  .required()
  .strict();

type LessonResult = InferType<typeof resultSchema>;

/** A damaged record loses only its own lesson. */
function selectValidResults(records: unknown): LessonResult[] {
  return Array.isArray(records)
    ? records.filter(record => resultSchema.isValidSync(record))
    : [];
}

/** Derives each status from the scores, so that the two cannot disagree. */
function deriveProgress(results: LessonResult[]): LessonProgress[] {
  let isPreviousCompleted = true;
  return getCourse().lessons.map(({ id: lessonId }) => {
    const { bestScore = 0, attempts = 0 } =
      results.find(result => result.lessonId === lessonId) ?? {};
    const isCompleted = bestScore >= PASSING_SCORE;
    const incompleteStatus =
      isPreviousCompleted || attempts > 0 ? 'available' : 'locked';
    isPreviousCompleted = isCompleted;
    const status = isCompleted ? 'completed' : incompleteStatus;
    return { lessonId, status, bestScore, attempts };
  });
}

function addAttempt(
  progress: LessonProgress[],
  { lessonId, score }: Attempt,
): LessonProgress[] {
  return deriveProgress(
    progress.map(record =>
      record.lessonId === lessonId
        ? {
            lessonId,
            bestScore: Math.max(record.bestScore, score),
            attempts: record.attempts + 1,
          }
        : record,
    ),
  );
}

export function countLearnedLetters(progress: LessonProgress[]): number {
  const learnedSymbols = getCourse()
    .lessons.filter((_, index) => progress[index].status === 'completed')
    .flatMap(lesson => lesson.letters);
  return [...LETTERS].filter(letter => learnedSymbols.includes(letter)).length;
}

export function createProgressService(store: KeyValueStore): ProgressService {
  const progress = createObservable(
    deriveProgress(selectValidResults(readJson(store, PROGRESS_KEY))),
  );
  const hasUnsavedChanges = createObservable(false);
  let unsavedAttempts: Attempt[] = [];

  function writeProgress(records: LessonProgress[]): void {
    writeVersionedJson(store, PROGRESS_KEY, JSON.stringify(records));
    unsavedAttempts = [];
    progress.setValue(records);
    hasUnsavedChanges.setValue(false);
  }

  /** Reads the store again, because `progress` lacks the stored results if the first read failed. */
  function saveProgress(): void {
    try {
      const storedResults = selectValidResults(
        readJsonForUpdate(store, PROGRESS_KEY),
      );
      writeProgress(
        unsavedAttempts.reduce(addAttempt, deriveProgress(storedResults)),
      );
    } catch {
      hasUnsavedChanges.setValue(true);
    }
  }

  return {
    progress,
    hasUnsavedChanges,
    recordAttempt(lessonId, score) {
      const attempt = { lessonId, score };
      unsavedAttempts.push(attempt);
      progress.setValue(addAttempt(progress.getValue(), attempt));
      saveProgress();
    },
    saveProgress,
    resetProgress: () => writeProgress(deriveProgress([])),
  };
}
