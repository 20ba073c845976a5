import { CHARACTER_NAMES } from '../../language/characterNames';
import { DIGITS, hasOlChiki } from '../../language/olChiki';
import { symbolStrings } from '../../localization/symbolStrings';
import type { Appearance } from './panel';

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
  const symbolNames: Record<string, string | undefined> =
    symbolStrings[appearance.uiLanguage];
  return symbolNames[text] ?? text;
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
