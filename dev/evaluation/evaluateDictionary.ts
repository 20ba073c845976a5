/**
 * Measures the dictionary's size, and the share of a text's running words that
 * lead to an entry. Usage: npm run evaluate:dictionary -- <Santali text file>
 */
import { readFileSync } from 'node:fs';

import { compileDictionary } from '../../scripts/dictionary/compileDictionary';
import { readDictionaryTable } from '../../scripts/dictionary/dictionaryTable';
import { readPathArgument } from '../../scripts/readPathArgument';
import { loadLexicon } from '../../scripts/words/loadLexicon';
import { getWordScript, tokenize } from '../../src/language/tokenizer';
import { createDictionary } from '../../src/services/dictionary/dictionary';
import { formatShare } from './formatShare';

function evaluateDictionary(filePath: string): void {
  const entries = readDictionaryTable();
  const dictionary = createDictionary(compileDictionary(entries));
  const words = tokenize(readFileSync(filePath, 'utf8'), loadLexicon('olchiki'))
    .filter(
      ({ kind, text }) => kind === 'word' && getWordScript(text) === 'olchiki',
    )
    .map(({ text }) => text);
  const matches = dictionary
    .glossPhrase(words.join(' '))
    .map(({ text, entryId }) => ({
      text,
      entry: dictionary.getEntries([entryId])[0],
    }));
  const directMatches = matches.filter(({ text, entry }) =>
    [entry.headword, ...entry.variants].includes(text),
  );
  const sourcedMatches = matches.filter(({ entry }) =>
    entry.sourceIds.some(id => id !== 'model'),
  );
  console.table({
    entries: entries.length,
    withExample: entries.filter(entry => entry.example).length,
    withConfirmedSpelling: entries.filter(entry => entry.isSpellingConfirmed)
      .length,
    withPartOfSpeech: entries.filter(entry => entry.pos).length,
    withModelLabelledSense: entries.filter(entry =>
      entry.sourceIds.includes('model'),
    ).length,
    runningWords: words.length,
    coverage: formatShare(matches.length / words.length),
    coverageAsSpelled: formatShare(directMatches.length / words.length),
    coverageBySourcedEntries: formatShare(sourcedMatches.length / words.length),
  });
}

evaluateDictionary(
  readPathArgument('npm run evaluate:dictionary -- <Santali text file>'),
);
