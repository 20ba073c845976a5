import { getCourse } from '../../src/services/lessons/course';
import { PROGRESS_KEY } from '../../src/services/lessons/progressService';
import type { FakeDeviceOptions } from '../fakes/fakeDevice';

/** Returns a device on which the first lessons were played once, with `scores`. */
export function createProgressOptions(scores: number[]): FakeDeviceOptions {
  const records = scores.map((bestScore, index) => ({
    lessonId: getCourse().lessons[index].id,
    bestScore,
    attempts: 1,
  }));
  return { storedValues: { app: { [PROGRESS_KEY]: JSON.stringify(records) } } };
}
