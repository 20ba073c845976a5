import { LanguageModel } from '../../src/engine/prediction/languageModel';
import {
  BASE_FREQUENCY_TOTAL,
  type Lexicon,
  type Script,
} from '../../src/language/lexicon';
import { compileModel } from './compileModel';
import { readEditedWords } from './wordEdits';

/**
 * Returns the bundled words of `script`, in lowercase, with the keyboard's base
 * frequencies. It reads dict/, so it works before the models are built.
 */
export function loadLexicon(script: Script): Lexicon {
  const buffer = compileModel(
    { words: readEditedWords(script), bigrams: new Map(), suffixes: new Map() },
    script,
  );
  const model = new LanguageModel(buffer, script);
  return {
    getFrequency: word =>
      (BASE_FREQUENCY_TOTAL * model.getShare(model.findWord(word))) /
      model.shareSum,
    hasPrefix: prefix => model.hasPrefix(prefix),
  };
}
