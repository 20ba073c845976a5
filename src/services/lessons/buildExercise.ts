import { DIGITS, hasOlChiki } from '../../language/olChiki';
import { getCourse } from './course';
import type { Lesson } from './courseSchema';

/** The state of a `build` exercise. Only correct characters are kept. */
export interface Spelling {
  typedLength: number;
  /** The expected characters at which the learner pressed another key. */
  missedCharacters: string[];
  /** The key that the learner just pressed by mistake. Null after a correct key. */
  wrongCharacter: string | null;
}

export const EMPTY_SPELLING: Spelling = {
  typedLength: 0,
  missedCharacters: [],
  wrongCharacter: null,
};

/** `editedText` is the typed text after one key press. Space and punctuation are ignored. */
export function applyEdit(
  spelling: Spelling,
  answer: string,
  editedText: string,
): Spelling {
  const { typedLength, missedCharacters } = spelling;
  const character = editedText.slice(-1);
  if (typedLength === answer.length) {
    return spelling;
  }
  if (editedText.length < typedLength) {
    return {
      typedLength: editedText.length,
      missedCharacters,
      wrongCharacter: null,
    };
  }
  if (!hasOlChiki(character)) {
    return spelling;
  }
  if (character === answer[typedLength]) {
    return {
      typedLength: typedLength + 1,
      missedCharacters,
      wrongCharacter: null,
    };
  }
  return {
    typedLength,
    missedCharacters: [...new Set([...missedCharacters, answer[typedLength]])],
    wrongCharacter: character,
  };
}

/** Returns the characters that `lesson` and the lessons before it teach. */
export function getTaughtCharacters(lesson: Lesson): string[] {
  const symbols = getCourse()
    .lessons.slice(0, lesson.order)
    .flatMap(({ letters }) => letters);
  return [...new Set(symbols.join(''))];
}

/** Returns the taught characters of the keyboard page on which `answer` is typed. */
export function getEnabledCharacters(lesson: Lesson, answer: string): string[] {
  const isNumber = DIGITS.includes(answer[0]);
  return getTaughtCharacters(lesson).filter(
    character => DIGITS.includes(character) === isNumber,
  );
}
