import type { Lexicon, Script } from '../../language/lexicon';

export const CANDIDATE_COUNT = 3;

export interface Prediction {
  /** The unfinished word before the cursor, as typed. A candidate replaces it. */
  typedText: string;
  /** Best first, at most `CANDIDATE_COUNT`, in the form to insert. */
  candidates: string[];
}

/** For each lowercase character, the characters on the adjacent keys. */
export type KeyNeighbours = ReadonlyMap<string, string>;

/**
 * Prediction and learning. Each `textBefore` is the field's text before the
 * cursor. The caller decides whether the field allows either.
 */
export interface Predictor {
  getPrediction(
    textBefore: string,
    script: Script,
    keyNeighbours: KeyNeighbours,
  ): Prediction;
  /**
   * Returns the best `CANDIDATE_COUNT` known words that begin with one of
   * `prefixes`, as the next word after `textBefore`.
   */
  getCompletions(
    textBefore: string,
    script: Script,
    prefixes: string[],
  ): string[];
  /** Returns the score of `word` as the next word after `textBefore`; 0 if unknown. */
  getScore(textBefore: string, script: Script, word: string): number;
  /** Returns the bundled and learned words of `script`, without removed ones. */
  getLexicon(script: Script): Lexicon;
  /**
   * Call after each insertion by the user: a letter, a separator, a newline or
   * a candidate with its space. Learns the words that the last character
   * commits. A word before punctuation may begin an address or a code, so it
   * waits for the next character or for `finishField`.
   */
  learnFromText(textBefore: string): void;
  /** Stops offering `word`, learned or bundled. Call `save` after it. */
  removeWord(word: string): void;
  /** Call when the keyboard appears: applies a pending "Clear learned words". */
  startField(): void;
  /** Call when the keyboard hides, before `save`: learns a word that still waits. */
  finishField(): void;
  hasUnsavedChanges(): boolean;
  /** Writes one batch. It never throws. Call from a timer and on hiding. */
  save(timeMs: number): void;
}
