import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SENTENCE_STARTS } from '../../src/engine/prediction/modelFormat';
import { findPreviousWord } from '../../src/engine/prediction/textAnalysis';
import type { Script } from '../../src/language/lexicon';
import type { WordFrequencies } from '../../src/language/spelling';
import { getWordScript, tokenize } from '../../src/language/tokenizer';

interface Occurrence {
  /** Lowercase. */
  word: string;
  previousWord: string | null;
}

export interface Sentence {
  /** As written. */
  text: string;
  occurrences: Occurrence[];
  /** How much each occurrence counts. */
  weight: number;
}

export function readLines(dataDirectory: string, fileName: string): string[] {
  return readFileSync(path.join(dataDirectory, fileName), 'utf8')
    .split(/\r?\n/)
    .filter(line => line.trim() !== '');
}

/** Returns the rows of a file whose lines are a word, a tab and a count. */
export function readWordCounts(
  dataDirectory: string,
  fileName: string,
): [string, number][] {
  return readLines(dataDirectory, fileName)
    .map(line => line.split('\t'))
    .map(([word, count]) => [word, Number(count)]);
}

/** Returns the words of `line` with the contexts that the keyboard gives them. */
export function findOccurrences(
  line: string,
  script: Script,
  frequencies?: WordFrequencies,
): Occurrence[] {
  const tokens = tokenize(`${SENTENCE_STARTS[script]} ${line}`, frequencies);
  return tokens.flatMap(({ kind, text }, index) =>
    kind === 'word' && getWordScript(text) === script
      ? {
          word: text.toLowerCase(),
          previousWord: findPreviousWord(tokens, index, script),
        }
      : [],
  );
}
