import dictionaryData from '../../../build/dictionary.json';
import { createDictionary } from './dictionary';

export const BUNDLED_DICTIONARY = createDictionary(dictionaryData);
