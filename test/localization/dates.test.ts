import { formatRecentDate } from '../../src/localization/dates';

const NOW = new Date(2026, 2, 1, 0, 30);

it.each([
  [new Date(2026, 2, 1, 0, 5), '0:05', '᱐:᱐᱕'],
  [new Date(2026, 1, 28, 23, 59), 'Yesterday', 'ᱦᱚᱞᱟ'],
  [new Date(2026, 0, 4), '4 Jan', '᱔ ᱡᱟᱱᱣᱟᱨᱤ'],
  [new Date(2025, 2, 1), '1 Mar 2025', '᱑ ᱢᱟᱨᱪ ᱒᱐᱒᱕'],
])('formats %p as %j and %j', (date, englishText, santaliText) => {
  expect(formatRecentDate(date, NOW, 'en')).toBe(englishText);
  expect(formatRecentDate(date, NOW, 'sat')).toBe(santaliText);
});

it('knows yesterday across a new year', () => {
  expect(
    formatRecentDate(new Date(2025, 11, 31), new Date(2026, 0, 1), 'en'),
  ).toBe('Yesterday');
});
