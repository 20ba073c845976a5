import { formatNumber } from '../../src/localization/numbers';

it.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [100000, '1,00,000'],
  [12345678, '1,23,45,678'],
])('groups %i as %s', (value, expectedText) => {
  expect(formatNumber(value, 'en')).toBe(expectedText);
});

it('writes Ol Chiki digits in Santali', () => {
  expect(formatNumber(12345, 'sat')).toBe('᱑᱒,᱓᱔᱕');
});
