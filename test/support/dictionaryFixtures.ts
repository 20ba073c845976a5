import { compileDictionary } from '../../scripts/dictionary/compileDictionary';
import { parseSenses } from '../../scripts/dictionary/dictionaryTable';
import { createDictionary } from '../../src/services/dictionary/dictionary';

export function createTableEntry(headword, senses, fields = {}) {
  return {
    headword,
    pos: '',
    senses: parseSenses(senses, 1),
    example: null,
    variants: [],
    sourceIds: ['campbell'],
    isSpellingConfirmed: true,
    frequency: 0,
    ...fields,
  };
}

export function createTestDictionary(...entries) {
  return createDictionary(compileDictionary(entries));
}

/** `frequencies` holds the uses per million of each word and phrase in running text. */
export function createCorpus(frequencies = {}, recurringPhrases = []) {
  return {
    recurringPhrases,
    getFrequency: text => frequencies[text] ?? 0,
    isInRunningText: text => text in frequencies,
    isAttested: text => text.split(' ').every(word => word in frequencies),
  };
}
