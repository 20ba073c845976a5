/** Derives `dict/dictionary.tsv`. Usage: npm run derive:dictionary -- <data directory> */
import { readCorpusStatistics } from './corpusStatistics';
import { readCorrections } from './corrections';
import { createEntries } from './createEntries';
import { writeDictionaryTable } from './dictionaryTable';
import { readSources } from './readSources';
import { addExamples } from './selectExamples';

function deriveDictionary(dataDirectory: string | undefined): void {
  if (!dataDirectory) {
    throw new Error('Usage: npm run derive:dictionary -- <data directory>');
  }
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

deriveDictionary(process.argv[2]);
