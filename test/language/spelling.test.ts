import fc from 'fast-check';
import { LETTERS, MARKS } from '../../src/language/olChiki';
import {
  createSearchKey,
  normalizeSpelling,
} from '../../src/language/spelling';

const TYPED_AND_CLEAN = [
  ['ᱠᱟ.ᱢᱤ', 'ᱠᱟᱹᱢᱤ'],
  ['ᱠᱟ.ᱱᱟ.ᱧ', 'ᱠᱟᱹᱱᱟᱹᱧ'],
  ['ᱜᱤᱫᱽᱨᱟ., ᱟᱨ', 'ᱜᱤᱫᱽᱨᱟᱹ, ᱟᱨ'],
  ['ᱢᱮᱱᱟᱜ-ᱟ', 'ᱢᱮᱱᱟᱜᱼᱟ'],
  ['ᱯᱩᱨᱟ.-ᱡᱤᱞᱤ', 'ᱯᱩᱨᱟᱹᱼᱡᱤᱞᱤ'],
  ['ᱦᱚᱲ |', 'ᱦᱚᱲ ᱾'],
  ['ᱦᱚᱲ ।', 'ᱦᱚᱲ ᱾'],
  ['ᱦᱚᱲ.', 'ᱦᱚᱲ᱾'],
  ['ᱦᱚᱲ .', 'ᱦᱚᱲ ᱾'],
  ['ᱠᱟᱱᱟ.', 'ᱠᱟᱱᱟ᱾'],
  ['ᱥᱟᱸᱹᱜᱤᱧ', 'ᱥᱟᱺᱜᱤᱧ'],
  ['ᱥᱟᱹᱸᱜᱤᱧ', 'ᱥᱟᱺᱜᱤᱧ'],
  ['ᱥᱟᱸ.ᱜᱤᱧ', 'ᱥᱟᱺᱜᱤᱧ'],
  ['ᱥᱟ:ᱜᱤᱧ', 'ᱥᱟᱺᱜᱤᱧ'],
  ['ᱪᱮ~ᱫ', 'ᱪᱮᱻᱫ'],
  ['\u00a0ᱦᱚ\u200cᱲ\u00a0ᱠᱚ\ufeff ', 'ᱦᱚᱲ ᱠᱚ'],
  ['don’t', "don't"],
];

describe('normalizeSpelling', () => {
  it.each(TYPED_AND_CLEAN)('reads %s as %s', (typed, clean) => {
    expect(normalizeSpelling(typed)).toBe(clean);
  });

  it.each(['3.5', 'Dr. Murmu', 'ᱦᱚᱲ - ᱠᱚ', 'ᱵᱟᱝ...', 'ᱧᱩᱛᱩᱢ: ᱥᱚᱢ'])(
    'keeps the punctuation of %s',
    text => {
      expect(normalizeSpelling(text)).toBe(text);
    },
  );

  it('reads a final period or colon as the more frequent word has it', () => {
    const frequencies = {
      getFrequency: word => Number(['ᱜᱤᱫᱽᱨᱟᱹ', 'ᱠᱟᱱᱟ'].includes(word)),
    };
    expect(normalizeSpelling('ᱜᱤᱫᱽᱨᱟ. ᱠᱟᱱᱟ. ᱠᱟᱱᱟ:', frequencies)).toBe(
      'ᱜᱤᱫᱽᱨᱟᱹ ᱠᱟᱱᱟ᱾ ᱠᱟᱱᱟ:',
    );
  });
});

describe('createSearchKey', () => {
  it.each([
    ...TYPED_AND_CLEAN,
    ['ᱜᱤᱫᱽᱨᱟ.', 'ᱜᱤᱫᱽᱨᱟᱹ'],
    ['ᱯᱟᱨᱥᱤ', 'ᱯᱟᱹᱨᱥᱤ'],
    ['ᱦᱚᱲ᱾\nᱠᱚ', 'ᱦᱚᱲ ᱾ ᱠᱚ'],
    ['JOHAR', 'johar'],
  ])('is equal for %s and %s', (typed, clean) => {
    expect(createSearchKey(typed)).toBe(createSearchKey(clean));
  });

  it('distinguishes letters', () => {
    expect(createSearchKey('ᱛᱟᱠᱟ')).not.toBe(createSearchKey('ᱴᱟᱠᱟ'));
  });

  it('finds every part of a text in the key of the text', () => {
    const text = fc.string({
      unit: fc.constantFrom(...LETTERS.slice(0, 6), ...MARKS, ...'.-:᱾ \nAb'),
    });
    fc.assert(
      fc.property(text, text, text, (before, part, after) => {
        expect(createSearchKey(before + part + after)).toContain(
          createSearchKey(part),
        );
      }),
      { seed: 1 },
    );
  });
});
