import type { UiLanguage } from '../../engine/settings';
import { CHARACTER_NAMES } from '../../language/characterNames';
import { AHAD, MARKS, PHAARKAA } from '../../language/olChiki';
import { romanize } from '../../language/transliteration/romanize';
import { findSymbol } from './course';

/** A bare mark looks like punctuation, so it is shown after a letter that takes it. */
export function getBaseLetter(text: string): string {
  if (text.length !== 1 || !MARKS.includes(text)) {
    return '';
  }
  return text === PHAARKAA || text === AHAD ? 'ᱜ' : 'ᱟ';
}

export function getDisplayText(text: string): string {
  return getBaseLetter(text) + text;
}

/** Returns the sound of a symbol or a word in Latin letters, or a digit's value. */
export function getLatinText(text: string): string {
  const symbol = findSymbol(text);
  return romanize((symbol?.kind === 'mark' && symbol.spokenText) || text);
}

/** Returns the name of a symbol. Other text is its own name. */
export function getName(text: string, language: UiLanguage): string {
  const name = CHARACTER_NAMES[text];
  if (language === 'en') {
    return name?.latin ?? romanize(text);
  }
  return name?.olChiki ?? findSymbol(text)?.spokenText ?? text;
}
