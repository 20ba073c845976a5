import symbolNames from '../../../keyboards/symbolNames.json';
import { CHARACTER_NAMES } from '../../language/characterNames';
import { DIGITS, hasOlChiki } from '../../language/olChiki';
import type { Appearance } from './panel';

/** Screen readers skip punctuation at some verbosity levels, so it is spelled out. */
const SYMBOL_NAMES: Record<string, string | undefined> = symbolNames;

/** Returns the name of a key's text. No screen reader knows Ol Chiki characters. */
export function getSpokenName(text: string, appearance: Appearance): string {
  if (hasOlChiki(text)) {
    return [...text]
      .map(character => getOlChikiName(character, appearance))
      .join(', ');
  }
  if (text !== text.toLowerCase()) {
    return appearance.strings.capitalLetter(text);
  }
  return SYMBOL_NAMES[text] ?? text;
}

function getOlChikiName(
  character: string,
  { strings, uiLanguage }: Appearance,
): string {
  const digit = DIGITS.indexOf(character);
  if (digit >= 0) {
    return strings.olChikiDigit(digit);
  }
  return CHARACTER_NAMES[character][uiLanguage === 'en' ? 'latin' : 'olChiki'];
}
