/**
 * Prints the accuracy of transliteration and of Roman typing.
 * Usage: npm run evaluate:transliteration -- <data directory>
 */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readTable } from '../../scripts/dictionary/readTable';
import { readPathArgument } from '../../scripts/readPathArgument';
import { extractWords, getWordScript } from '../../src/language/tokenizer';
import { romanize } from '../../src/language/transliteration/romanize';
import { createKeyboardDriver } from '../headless/keyboardDriver';
import { transliterateToOlChiki } from '../headless/transliteration';
import { formatShare } from './formatShare';
import { spellAsInChat, stripDiacritics } from './romanSpellings';

interface Pair {
  source: string;
  expected: string;
}

const MAX_SENTENCE_COUNT = 500;

const dataDirectory = readPathArgument(
  'npm run evaluate:transliteration -- <data directory>',
);

function readPairs(
  fileName: string,
  sourceColumn: string,
  expectedColumn: string,
): Pair[] {
  return readTable(path.join(dataDirectory, fileName))
    .map(row => ({
      source: row[sourceColumn],
      expected: extractWords(row[expectedColumn]).join(' '),
    }))
    .filter(pair => pair.source !== '');
}

function readPairFile(name: string): Pair[] {
  return readPairs(
    `transliteration/${name}_pairs.tsv`,
    'other_spelling',
    'ol_chiki',
  );
}

/** A pair whose sides differ in word count stays whole, and so counts as an error. */
function splitPair({ source, expected }: Pair): Pair[] {
  const sources = source.split(' ');
  const expectedWords = expected.split(' ');
  return sources.length === expectedWords.length
    ? sources.map((word, index) => ({
        source: word,
        expected: expectedWords[index],
      }))
    : [{ source: sources.join(''), expected }];
}

function readConversation(spellWord: (word: string) => string): Pair[][] {
  return readFileSync(
    path.join(dataDirectory, 'evaluation/santali_conversation.txt'),
    'utf8',
  )
    .split('\n')
    .slice(0, MAX_SENTENCE_COUNT)
    .map(line =>
      extractWords(line)
        .filter(word => getWordScript(word) === 'olchiki')
        .map(word => ({ source: spellWord(word), expected: word })),
    );
}

function formatAccuracy(results: boolean[]): string {
  return formatShare(results.filter(Boolean).length / results.length);
}

function evaluatePairs(pairs: Pair[]): object {
  return {
    count: pairs.length,
    exact: formatAccuracy(
      pairs.map(pair => transliterateToOlChiki(pair.source) === pair.expected),
    ),
  };
}

function evaluateSentences(sentences: Pair[][]): object {
  const results = sentences.flatMap(pairs => {
    const words = transliterateToOlChiki(
      pairs.map(pair => pair.source).join(' '),
    ).split(' ');
    return pairs.map((pair, index) => words[index] === pair.expected);
  });
  return { count: results.length, exact: formatAccuracy(results) };
}

/** Types each word after the correct earlier ones, in a field that learns nothing. */
function evaluateTyping(sentences: Pair[][]): object {
  const driver = createKeyboardDriver({
    layout: 'roman',
    fieldKind: 'noLearning',
  });
  const ranks = sentences.flatMap(pairs =>
    pairs.map(({ source, expected }, index) => {
      driver.setText(
        pairs
          .slice(0, index)
          .map(pair => `${pair.expected} `)
          .join(''),
      );
      driver.typeText(stripDiacritics(source));
      return driver.getSuggestions().indexOf(expected);
    }),
  );
  return {
    count: ranks.length,
    first: formatAccuracy(ranks.map(rank => rank === 0)),
    topThree: formatAccuracy(ranks.map(rank => rank >= 0)),
  };
}

const campbellPairs = readPairFile('latin_campbell');
const gatitosPairs = readPairFile('latin_gatitos');
const plantNames = readPairs(
  'dictionary/hembram_plant_names.tsv',
  'campbell_latin',
  'headword',
).map(pair => ({ ...pair, source: pair.source.replace(/[,.]/g, '') }));
const chatSentences = readConversation(spellAsInChat);

console.table({
  'Devanagari pairs': evaluatePairs(readPairFile('devanagari')),
  'Odia pairs': evaluatePairs(readPairFile('odia')),
  'Campbell pairs': evaluatePairs(campbellPairs),
  'GATITOS pairs': evaluatePairs(gatitosPairs),
  'plant name words': evaluatePairs(plantNames.flatMap(splitPair)),
  'foreign names': evaluatePairs(
    readPairs('transliteration/foreign_names.tsv', 'latin_name', 'ol_chiki'),
  ),
  'conversation, scholarly': evaluateSentences(readConversation(romanize)),
  'conversation, chat': evaluateSentences(chatSentences),
});
console.table({
  'Campbell pairs': evaluateTyping(campbellPairs.map(splitPair)),
  'GATITOS pairs': evaluateTyping(gatitosPairs.map(splitPair)),
  'plant name words': evaluateTyping(plantNames.map(splitPair)),
  'conversation, no diacritics': evaluateTyping(readConversation(romanize)),
  'conversation, chat': evaluateTyping(chatSentences),
});
