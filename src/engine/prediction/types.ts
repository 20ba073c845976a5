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
   * Call after the user types anything but a letter, or selects a candidate.
   * `textBefore` ends with that separator. Learns the word that it commits, if any.
   */
  learnCommittedWord(textBefore: string, script: Script): void;
  /** Stops offering `word`, learned or bundled. */
  removeWord(word: string, script: Script): void;
  /** Call when the keyboard appears: applies a pending "Clear learned words". */
  startField(): void;
  hasUnsavedChanges(): boolean;
  /** Writes one batch. It never throws. Call from a timer and on hiding. */
  save(timeMs: number): void;
}
