import { getMarkBaseLetter } from '../../engine/layout/layouts';
import type { UiLanguage } from '../../engine/settings';
import { CHARACTER_NAMES } from '../../language/characterNames';
import { romanize } from '../../language/transliteration/romanize';
import { findSymbol, getPracticeWord } from './course';
import type { Exercise } from './courseSchema';

/** A bare mark looks like punctuation, so it is shown after a letter that takes it. */
export function getDisplayText(text: string): string {
  return (getMarkBaseLetter(text) ?? '') + text;
}

/** Returns the sound of a symbol or a word in Latin letters, or a digit's value. */
export function getLatinText(text: string): string {
  const symbol = findSymbol(text);
  return romanize((symbol?.kind === 'mark' && symbol.spokenText) || text);
}

/** Returns the name of a symbol. Other text is its own name. */
export function getSymbolName(text: string, language: UiLanguage): string {
  const name = CHARACTER_NAMES[text];
  if (language === 'en') {
    return name?.latin ?? romanize(text);
  }
  return name?.olChiki ?? findSymbol(text)?.spokenText ?? text;
}

/** Returns what a screen reader says for `option`, which may be shown as a picture. */
export function getOptionLabel(
  exercise: Exercise,
  option: string,
  language: UiLanguage,
): string {
  return exercise.variant === 'word'
    ? getPracticeWord(option).meaning
    : getSymbolName(option, language);
}
