import type { Script } from '../../src/language/lexicon';
import { normalizeSpelling } from '../../src/language/spelling';
import { getWordScript, isWord } from '../../src/language/tokenizer';
import {
  getTablePath,
  indexSpellings,
  MILLION,
  readCounts,
  readRows,
  type Counts,
} from './wordTables';

/** Returns `words` after the `edits`, which are rows of `<language>_edits.tsv`. */
export function applyWordEdits(
  words: Counts,
  edits: string[][],
  script: Script,
): Counts {
  const spellings = indexSpellings(words);
  const editedWords = new Map(words);
  for (const [typedWord, typedEdit = ''] of edits) {
    const word = normalizeSpelling(typedWord);
    const edit = typedEdit.trim();
    const frequency = Number(edit);
    const isFrequency = frequency > 0 && frequency < MILLION;
    if (!isWord(word) || getWordScript(word) !== script) {
      throw new Error(
        `${getTablePath(
          script,
          'edits',
        )}: "${typedWord}" is not one ${script} word`,
      );
    }
    if (!isFrequency && edit !== 'remove' && edit !== 'block') {
      throw new Error(
        `${getTablePath(
          script,
          'edits',
        )}: the edit of "${word}" is "${edit}"; expected uses per million, "remove" or "block"`,
      );
    }
    editedWords.delete(spellings.get(word.toLowerCase()) ?? word);
    spellings.set(word.toLowerCase(), word);
    if (edit !== 'remove') {
      editedWords.set(word, isFrequency ? frequency : 0);
    }
  }
  return editedWords;
}

export function readEditedWords(script: Script): Counts {
  return applyWordEdits(
    readCounts(script, 'words'),
    readRows(script, 'edits'),
    script,
  );
}
