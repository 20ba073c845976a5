import { number, object, string, type InferType } from 'yup';

import { LETTERS } from '../../language/olChiki';
import { readJson, type KeyValueStore } from '../../engine/storage';
import { createObservable, type Observable } from '../observable';
import { writeVersionedJson } from '../versionedStore';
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

interface ProgressService {
  /** One record for each lesson, in course order. */
  progress: Observable<LessonProgress[]>;
  /** True after a failed write. The attempt still counts while the app runs. */
  hasUnsavedChanges: Observable<boolean>;
  recordAttempt(lessonId: string, score: number): void;
  /** Retries a failed write. */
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
function readResults(store: KeyValueStore): LessonResult[] {
  const records = readJson(store, PROGRESS_KEY);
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

export function countLearnedLetters(progress: LessonProgress[]): number {
  const learnedSymbols = getCourse()
    .lessons.filter((_, index) => progress[index].status === 'completed')
    .flatMap(lesson => lesson.letters);
  return [...LETTERS].filter(letter => learnedSymbols.includes(letter)).length;
}

export function createProgressService(store: KeyValueStore): ProgressService {
  const progress = createObservable(deriveProgress(readResults(store)));
  const hasUnsavedChanges = createObservable(false);

  function writeProgress(records: LessonProgress[]): void {
    writeVersionedJson(store, PROGRESS_KEY, JSON.stringify(records));
    hasUnsavedChanges.setValue(false);
  }

  function saveProgress(): void {
    try {
      writeProgress(progress.getValue());
    } catch {
      hasUnsavedChanges.setValue(true);
    }
  }

  return {
    progress,
    hasUnsavedChanges,
    recordAttempt(lessonId, score) {
      const results = progress.getValue().map(record =>
        record.lessonId === lessonId
          ? {
              lessonId,
              bestScore: Math.max(record.bestScore, score),
              attempts: record.attempts + 1,
            }
          : record,
      );
      progress.setValue(deriveProgress(results));
      saveProgress();
    },
    saveProgress,
    resetProgress() {
      const initialProgress = deriveProgress([]);
      writeProgress(initialProgress);
      progress.setValue(initialProgress);
    },
  };
}
