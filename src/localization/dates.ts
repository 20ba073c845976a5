import type { UiLanguage } from '../engine/settings';
import { localizeDigits } from './numbers';
import { defineStrings } from './stringTables';

// The names are those of Unicode CLDR. Hermes's `Intl` has no Santali data on many phones.
export const dateStrings = defineStrings({
  en: {
    yesterday: 'Yesterday',
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  },
  sat: {
    yesterday: 'ᱦᱚᱞᱟ',
    months: [
      'ᱡᱟᱱᱣᱟᱨᱤ',
      'ᱯᱷᱟᱨᱣᱟᱨᱤ',
      'ᱢᱟᱨᱪ',
      'ᱟᱯᱨᱮᱞ',
      'ᱢᱮ',
      'ᱡᱩᱱ',
      'ᱡᱩᱞᱟᱭ',
      'ᱟᱜᱟᱥᱛ',
      'ᱥᱮᱯᱴᱮᱢᱵᱟᱨ',
      'ᱚᱠᱴᱚᱵᱟᱨ',
      'ᱱᱟᱣᱟᱢᱵᱟᱨ',
      'ᱫᱤᱥᱟᱢᱵᱟᱨ',
    ],
  },
});

/**
 * Formats `date` in local time: the 24-hour time for today, "Yesterday", the
 * day and month within this year, and with the year otherwise.
 */
export function formatRecentDate(
  date: Date,
  now: Date,
  language: UiLanguage,
): string {
  const { yesterday, months } = dateStrings[language];
  const previousDay = new Date(now);
  previousDay.setDate(now.getDate() - 1);
  if (isSameDay(date, now)) {
    const minutes = String(date.getMinutes()).padStart(2, '0');
    return localizeDigits(`${date.getHours()}:${minutes}`, language);
  }
  if (isSameDay(date, previousDay)) {
    return yesterday;
  }
  const dayAndMonth = `${date.getDate()} ${months[date.getMonth()]}`;
  return localizeDigits(
    date.getFullYear() === now.getFullYear()
      ? dayAndMonth
      : `${dayAndMonth} ${date.getFullYear()}`,
    language,
  );
}

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}
