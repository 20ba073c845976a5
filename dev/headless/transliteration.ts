import { compilePronunciations } from '../../scripts/build/buildPronunciations';
import { loadLexicon } from '../../scripts/words/loadLexicon';
import {
  createTransliterator,
  type SpokenLanguage,
  type Transliterator,
} from '../../src/language/transliteration/transliterator';

let transliterator: Transliterator | undefined;

/** Converts any supported script, as voice input does. */
export function transliterateToOlChiki(
  text: string,
  spokenLanguage?: SpokenLanguage,
): string {
  transliterator ??= createTransliterator({
    lexicon: loadLexicon('olchiki'),
    loadPronunciationModel: () => compilePronunciations().buffer,
  });
  return transliterator.transliterate(text, spokenLanguage);
}
