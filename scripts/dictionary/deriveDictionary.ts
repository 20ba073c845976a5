/** Derives `dict/dictionary.tsv` from the language data directory. */
import { readPathArgument } from '../readPathArgument';
import { readCorpusStatistics } from './corpusStatistics';
import { readCorrections } from './corrections';
import { createEntries } from './createEntries';
import { writeDictionaryTable } from './dictionaryTable';
import { readSources } from './readSources';
import { addExamples } from './selectExamples';

function deriveDictionary(dataDirectory: string): void {
  const corpus = readCorpusStatistics(dataDirectory);
  const rows = readSources(dataDirectory, corpus.lexicon);
  const entries = addExamples(
    createEntries(rows, readCorrections(), corpus),
    corpus,
  );
  writeDictionaryTable(entries);
  console.log(
    `Wrote ${entries.length} entries from ${rows.length} source rows.`,
  );
}

deriveDictionary(
  readPathArgument('npm run derive:dictionary -- <data directory>'),
);
