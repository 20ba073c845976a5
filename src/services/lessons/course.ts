import lessons from '../../../assets/lessons/lessons.json';
import symbols from '../../../assets/lessons/symbols.json';
import words from '../../../assets/lessons/words.json';
import {
  courseSchema,
  type Course,
  type Lesson,
  type PracticeWord,
  type ScriptSymbol,
} from './courseSchema';

let validatedCourse: Course | null = null;

/** Validates the bundled course at its first use, which keeps it out of app start. */
export function getCourse(): Course {
  validatedCourse ??= courseSchema.validateSync({ lessons, symbols, words });
  return validatedCourse;
}

export function findSymbol(text: string): ScriptSymbol | undefined {
  return getCourse().symbols.find(symbol => symbol.text === text);
}

export function findPracticeWord(text: string): PracticeWord | undefined {
  return getCourse().words.find(word => word.text === text);
}

function requireEntry<Entry>(entry: Entry | undefined, key: string): Entry {
  if (!entry) {
    throw new Error(`assets/lessons has no entry for "${key}"`);
  }
  return entry;
}

export function getSymbol(text: string): ScriptSymbol {
  return requireEntry(findSymbol(text), text);
}

export function getPracticeWord(text: string): PracticeWord {
  return requireEntry(findPracticeWord(text), text);
}

export function getLesson(lessonId: string): Lesson {
  return requireEntry(
    getCourse().lessons.find(({ id }) => id === lessonId),
    lessonId,
  );
}
