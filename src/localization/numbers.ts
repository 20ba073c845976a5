import type { UiLanguage } from '../engine/settings';
import { convertToOlChikiDigits } from '../language/olChiki';

/** Writes the digits of `text` in the script of `language`. */
export function localizeDigits(text: string, language: UiLanguage): string {
  return language === 'sat' ? convertToOlChikiDigits(text) : text;
}

/** Formats a whole number with Indian grouping, as in 1,00,000. */
export function formatNumber(value: number, language: UiLanguage): string {
  const grouped = String(value).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
  return localizeDigits(grouped, language);
}
