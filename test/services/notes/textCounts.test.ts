import emojis from 'emojibase-data/en/compact.json';
import fc from 'fast-check';

import {
  countText,
  recountText,
  truncateText,
} from '../../../src/services/notes/textCounts';

const TEXT_FRAGMENTS = [
  'ᱚ',
  'ᱠᱟᱹᱢᱤ',
  'ᱼ',
  '᱾',
  ' ',
  '\n',
  '.',
  '-',
  'a',
  '1',
  'कि',
  'e\u0301',
  '😀',
  '😁',
  '👍🏽',
  '🇮🇳',
  '👨‍👩‍👧',
  '1️⃣',
];
const generateFragments = maxLength =>
  fc.array(fc.constantFrom(...TEXT_FRAGMENTS), { maxLength, size: 'max' });

describe('countText', () => {
  it.each([
    ['', 0],
    ['ᱥᱟᱹᱜᱩᱱ ᱥᱮᱛᱟᱜ\nᱦᱚ', 3],
    ['ᱢᱮᱱᱟᱜᱼᱟ ᱾', 1],
    ['ᱠᱟ.ᱢᱤ ᱢᱮᱱᱟᱜ-ᱟ', 2],
    ['ᱚᱛ,ᱚᱞ᱾ᱫᱟᱨᱮ', 3],
    ['don’t 😀 — 12:30', 2],
    ['᱑᱒ किताब', 2],
    ['1️⃣ ℹ️', 0],
  ])('finds in %j %i words', (text, wordCount) => {
    expect(countText(text).wordCount).toBe(wordCount);
  });

  it.each([
    ['ᱠᱟᱹᱢᱤ', 5],
    ['ᱥᱟᱹᱜᱩᱱ ᱥᱮᱛᱟᱜ\nᱦᱚ', 15],
    ['🇮🇳🇮🇳👨‍👩‍👧1️⃣👍🏽', 5],
    ['cafe\u0301 कि', 6],
  ])('finds in %j %i characters', (text, characterCount) => {
    expect(countText(text).characterCount).toBe(characterCount);
  });

  it('counts every emoji as one character', () => {
    const sequences = emojis
      .flatMap(emoji => [emoji, ...(emoji.skins ?? [])])
      .map(({ unicode }) => unicode);
    expect(
      sequences.filter(sequence => countText(sequence).characterCount !== 1),
    ).toEqual([]);
  });

  it('counts characters as Intl.Segmenter does', () => {
    const segmenter = new Intl.Segmenter();
    fc.assert(
      fc.property(generateFragments(40), parts => {
        const text = parts.join('');
        expect(countText(text).characterCount).toBe(
          [...segmenter.segment(text)].length,
        );
      }),
      { seed: 1 },
    );
  });
});

it('recountText equals a whole count after any edit', () => {
  fc.assert(
    fc.property(
      generateFragments(80),
      generateFragments(3),
      generateFragments(3),
      generateFragments(80),
      (before, removed, inserted, after) => {
        const oldText = [...before, ...removed, ...after].join('');
        const newText = [...before, ...inserted, ...after].join('');
        expect(recountText(countText(oldText), oldText, newText)).toEqual(
          countText(newText),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  [0, ''],
  [2, 'ᱚ👨‍👩‍👧'],
  [3, 'ᱚ👨‍👩‍👧🇮🇳'],
  [9, 'ᱚ👨‍👩‍👧🇮🇳a'],
])('truncateText keeps %i whole characters', (count, expectedText) => {
  expect(truncateText('ᱚ👨‍👩‍👧🇮🇳a', count)).toBe(expectedText);
});
