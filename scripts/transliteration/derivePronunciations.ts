/** Derives `dict/english_pronunciations.tsv`. The argument is the language data directory. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { dictionary } from 'cmu-pronouncing-dictionary';
import { sumValues } from '../../src/math/numbers';
import { PRONUNCIATION_TABLE_PATH } from '../build/buildPronunciations';
import { writeOutputFile } from '../build/writeOutputFile';
import { readPathArgument } from '../readPathArgument';
import { convertArpabet } from './convertArpabet';

const MAX_WORD_COUNT = 25000;

function readWordCounts(dataDirectory: string): Map<string, number> {
  const counts = new Map<string, number>();
  const filePath = path.join(dataDirectory, 'corpus/english/word_counts.tsv');
  for (const line of readFileSync(filePath, 'utf8').trim().split('\n')) {
    const [word, count] = line
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .split('\t');
    counts.set(word, (counts.get(word) ?? 0) + Number(count));
  }
  return counts;
}

function derivePronunciations(dataDirectory: string): void {
  const counts = [...readWordCounts(dataDirectory)];
  const totalCount = sumValues(counts.map(([, count]) => count));
  const rows = counts
    .filter(([word]) => /^[a-z']+$/.test(word))
    .filter(([word]) => Object.hasOwn(dictionary, word))
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_WORD_COUNT)
    .map(([word, count]) =>
      [
        word,
        convertArpabet(word, dictionary[word]),
        Math.round(Math.log(count / totalCount)),
      ].join('\t'),
    );
  writeOutputFile(
    PRONUNCIATION_TABLE_PATH,
    `${['word\tphonemes\tlog_probability', ...rows.sort()].join('\n')}\n`,
  );
}

derivePronunciations(
  readPathArgument('npm run derive:pronunciations -- <data directory>'),
);
