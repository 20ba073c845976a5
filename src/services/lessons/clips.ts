import { CHARACTER_NAMES } from '../../language/characterNames';
import { findSymbol, findPracticeWord, getCourse } from './course';
import type { Exercise, PracticeWord, ScriptSymbol } from './courseSchema';

export interface Clip {
  /** The file is `assets/audio/<name>.m4a`. */
  name: string;
  /** What the clip says, in Ol Chiki. Empty for the chime. */
  spokenText: string;
}

/** Two rising notes for a correct answer. */
export const CHIME_CLIP: Clip = { name: 'chime', spokenText: '' };

function getWordClip(word: PracticeWord): Clip {
  return { name: `word_${word.meaning.toLowerCase()}`, spokenText: word.text };
}

/** Returns the symbol's name and then its sound, as far as it has them. */
function getSymbolClips(symbol: ScriptSymbol): Clip[] {
  const clips: Clip[] = [];
  const name = CHARACTER_NAMES[symbol.text];
  if (name) {
    clips.push({ name: `name_${symbol.id}`, spokenText: name.olChiki });
  }
  if (symbol.spokenText) {
    clips.push({ name: `sound_${symbol.id}`, spokenText: symbol.spokenText });
  }
  return clips;
}

/** Returns the clips of a word, a symbol, or a sequence of symbols such as ᱑᱒᱓. */
export function getClips(text: string): Clip[] {
  const word = findPracticeWord(text);
  if (word) {
    return [getWordClip(word)];
  }
  const symbol = findSymbol(text);
  if (symbol) {
    return getSymbolClips(symbol);
  }
  return text.length > 1 ? [...text].flatMap(getClips) : [];
}

/** Returns the word or symbol that `exercise` is about. */
export function getExerciseSubject(exercise: Exercise): string {
  return exercise.variant === 'count' ? exercise.answer : exercise.prompt;
}

/** Returns what to play before the answer: nothing in a reading exercise, which it would solve. */
export function getPromptText(exercise: Exercise): string {
  const isReading = exercise.variant === 'word' || exercise.variant === 'digit';
  return isReading ? '' : getExerciseSubject(exercise);
}

/** Returns every clip that the course can play. */
export function listClips(): Clip[] {
  const { symbols, words } = getCourse();
  return [
    CHIME_CLIP,
    ...symbols.flatMap(getSymbolClips),
    ...words.map(getWordClip),
  ];
}
