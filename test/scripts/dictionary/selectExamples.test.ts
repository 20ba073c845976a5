import { addExamples } from '../../../scripts/dictionary/selectExamples';
import {
  createCorpus,
  createTableEntry,
} from '../../support/dictionaryFixtures';

const ENTRIES = [
  createTableEntry('ᱫᱟᱜ', 'water=9'),
  createTableEntry('ᱧᱩ', 'to drink=9'),
  createTableEntry('ᱟᱨ', 'and=9', { pos: 'conjunction' }),
  createTableEntry('ᱧᱩ ᱫᱟᱜ', 'drinking water=9'),
  createTableEntry('ᱞᱚᱞᱚ', 'hot=9'),
];

function selectExample(headword, phraseFrequencies) {
  const corpus = {
    ...createCorpus({}, Object.keys(phraseFrequencies)),
    getFrequency: text => phraseFrequencies[text] ?? 100,
  };
  return addExamples(ENTRIES, corpus).find(entry => entry.headword === headword)
    .example;
}

test('the more frequent phrase is chosen', () => {
  expect(selectExample('ᱫᱟᱜ', { 'ᱞᱚᱞᱚ ᱫᱟᱜ': 2, 'ᱫᱟᱜ ᱧᱩ': 9 })).toBe('ᱫᱟᱜ ᱧᱩ');
});

test('a self-contained phrase beats a more frequent fragment', () => {
  expect(selectExample('ᱫᱟᱜ', { 'ᱫᱟᱜ ᱟᱨ': 50, 'ᱫᱟᱜ ᱧᱩ': 2 })).toBe('ᱫᱟᱜ ᱧᱩ');
});

test('a phrase with a word that has no entry is not chosen', () => {
  expect(selectExample('ᱫᱟᱜ', { 'ᱫᱟᱜ ᱵᱚᱛᱚᱞ': 9 })).toBeNull();
});

test('a compound’s example has a word besides the compound', () => {
  expect(selectExample('ᱧᱩ ᱫᱟᱜ', { 'ᱧᱩ ᱫᱟᱜ': 9, 'ᱞᱚᱞᱚ ᱧᱩ ᱫᱟᱜ': 2 })).toBe(
    'ᱞᱚᱞᱚ ᱧᱩ ᱫᱟᱜ',
  );
});
