import fc from 'fast-check';
import { transliterateToOlChiki } from '../../../dev/headless/transliteration';
import { createTransliterator } from '../../../src/language/transliteration/transliterator';

const EMPTY_LEXICON = { getFrequency: () => 0, hasPrefix: () => false };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
// Babel expands a literal with its own Unicode version, not the runtime's.
const LETTER_OR_DIGIT = new RegExp('[\\p{L}\\p{M}\\p{Nd}]', 'u');
const LANGUAGES = [undefined, 'sat', 'hi', 'en', 'bn', 'or'] as const;

const { transliterate: transliterateByRule } = createTransliterator({
  lexicon: EMPTY_LEXICON,
  loadPronunciationModel: () => null,
});

function listLetters(pattern: RegExp) {
  return Array.from({ length: 0x20000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter(
    character => pattern.test(character) && LETTER_OR_DIGIT.test(character),
  );
}

const SOURCE_LETTERS = {
  Latin: listLetters(new RegExp('\\p{Script=Latin}', 'u')),
  Devanagari: listLetters(/[\u0900-\u097f]/),
  Bengali: listLetters(/[\u0980-\u09ff]/),
  Odia: listLetters(/[\u0b00-\u0b7f]/),
};

describe.each(Object.entries(SOURCE_LETTERS))('%s', (_script, letters) => {
  test('no single letter remains', () => {
    expect(transliterateToOlChiki(letters.join(' '))).toMatch(/^[᱐-᱿ ]*$/);
  });

  test('no letter of any word remains, in any language', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...letters, ' '), maxLength: 16 }),
        fc.constantFrom(...LANGUAGES),
        (text, language) => {
          expect(transliterateToOlChiki(text, language)).toMatch(/^[᱐-᱿ ]*$/);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('no word of ASCII letters disappears', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-zA-Z]{1,8}$/),
      fc.constantFrom(...LANGUAGES),
      (word, language) => {
        expect(transliterateToOlChiki(word, language)).toMatch(/^[ᱚ-ᱷ][ᱚ-ᱽ]*$/);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  'Iń do oṛak̕ teń calak̕ kana',
  'How are you',
  'ज़िंदगी पढ़ना',
  'বাড়ি কোথায়',
  'ଓଡ଼ିଆ କୋଠା',
])('"%s" gives one result in any case and normalization form', text => {
  const variants = [
    text.toUpperCase(),
    text.normalize('NFC'),
    text.normalize('NFD'),
  ];
  expect(
    new Set(variants.map(variant => transliterateToOlChiki(variant))).size,
  ).toBe(1);
});

test.each(['', 'ᱡᱚᱦᱟᱨ, ᱠᱟ.ᱢᱤ ᱾', '👨‍👩‍👧 1️⃣ 🇮🇳 ™️ ℹ️ Ⓜ️', '“…” (?!) ₹ -\n\t'])(
  '"%s" passes through',
  text => {
    expect(transliterateToOlChiki(text)).toBe(text);
  },
);

test('converts the digits of every script', () => {
  expect(transliterateToOlChiki('19 १९ ১৯ ୧୯ １９')).toBe('᱑᱙ ᱑᱙ ᱑᱙ ᱑᱙ ᱑᱙');
});

test('converts the danda and the double danda', () => {
  expect(transliterateToOlChiki('जोहार। जोहार ॥')).toBe('ᱡᱚᱦᱟᱨ᱾ ᱡᱚᱦᱟᱨ ᱿');
});

test('converts a sentence that mixes scripts', () => {
  expect(transliterateToOlChiki('मेरा phone नया', 'hi')).toBe('ᱢᱮᱨᱟ ᱯᱷᱳᱱ ᱱᱚᱭᱟ');
});

test('loads the pronunciations once, at the first Latin word', () => {
  const loadPronunciationModel = jest.fn(() => null);
  const { transliterate } = createTransliterator({
    lexicon: EMPTY_LEXICON,
    loadPronunciationModel,
  });
  transliterate('भारत');
  expect(loadPronunciationModel).toHaveBeenCalledTimes(0);
  transliterate('one two');
  expect(loadPronunciationModel).toHaveBeenCalledTimes(1);
});

describe('by rule, without a lexicon', () => {
  test.each([
    ['a final inherent vowel is silent', 'hi', 'कमल', 'ᱠᱚᱢᱚᱞ'],
    ['a medial inherent vowel is silent', 'hi', 'सरकार', 'ᱥᱚᱨᱠᱟᱨ'],
    [
      'two inherent vowels in a row are not both silent',
      'hi',
      'समझना',
      'ᱥᱚᱢᱚᱡᱷᱱᱟ',
    ],
    ['a conjunct keeps the vowel before it', 'hi', 'नमस्ते', 'ᱱᱚᱢᱚᱥᱛᱮ'],
    ['the nukta makes a flap', 'hi', 'बड़ा', 'ᱵᱚᱲᱟ'],
    [
      'the anusvara matches the next consonant',
      'hi',
      'गंगा लंबा',
      'ᱜᱚᱝᱜᱟ ᱞᱚᱢᱵᱟ',
    ],
    ['the candrabindu nasalizes', 'hi', 'माँ', 'ᱢᱟᱸ'],
    ['a final voiced stop takes the ahad', 'hi', 'आग', 'ᱟᱜᱽ'],
    ['a Hindi virama does not check', 'hi', 'जगत्', 'ᱡᱚᱜᱚᱛ'],
    ['a Santali virama checks', 'sat', 'दाक् मेत्', 'ᱫᱟᱜ ᱢᱮᱫ'],
    ['a nukta on a vowel is ᱹ', 'sat', 'का़मी', 'ᱠᱟᱹᱢᱤ'],
    ['য is j and য় is y', 'bn', 'যায়', 'ᱡᱟᱭ'],
    ['ওয় is w', 'bn', 'হাওয়া', 'ᱦᱟᱣᱟ'],
    ['্যা in a first syllable is e', 'bn', 'ব্যাংক', 'ᱵᱮᱝᱠ'],
    ['ব below a consonant is silent', 'bn', 'স্বামী', 'ᱥᱟᱢᱤ'],
    ['ক্ষ is kkh', 'bn', 'শিক্ষা', 'ᱥᱤᱠᱠᱷᱟ'],
    ['ৎ has no vowel', 'bn', 'হঠাৎ', 'ᱦᱚᱴᱷᱟᱛ'],
    ['a final Bengali conjunct keeps its vowel', 'bn', 'কষ্ট', 'ᱠᱚᱥᱴᱚ'],
    ['Santali in Bengali script checks with ঃ', 'sat', 'দাঃ কৗমি', 'ᱫᱟᱜ ᱠᱟᱹᱢᱤ'],
    ['Odia keeps every inherent vowel', 'or', 'କଟକ', 'ᱠᱚᱴᱚᱠᱚ'],
    ['ଳ is l in Odia', 'or', 'ଜଳ', 'ᱡᱚᱞᱚ'],
    ['ଳ is a flap in Santali', 'sat', 'ହଳ୍', 'ᱦᱚᱲ'],
    [
      'Santali in Odia script has ∞ and a period',
      'sat',
      'ଦା∞ କା.ମି',
      'ᱫᱟᱜ ᱠᱟᱹᱢᱤ',
    ],
    ['a hyphen before a checked consonant is dropped', 'sat', 'ମେ-ଦ୍', 'ᱢᱮᱫ'],
    ['a period after an Odia word stays', 'or', 'ଭାଷା.', 'ᱵᱷᱟᱥᱟ.'],
    ['Latin vowels spell glides', 'sat', 'hoe benao sea', 'ᱦᱚᱭ ᱵᱮᱱᱟᱣ ᱥᱮᱭᱟ'],
    [
      'a checked consonant before a vowel takes ᱼ',
      'sat',
      'menak’-a',
      'ᱢᱮᱱᱟᱜᱼᱟ',
    ],
    ['an English word is read by sound', 'en', 'nation shine', 'ᱱᱮᱥᱚᱱ ᱥᱟᱭᱱ'],
    ['a word without a vowel is spelled out', 'en', 'BBC', 'ᱵᱤᱵᱤᱥᱤ'],
    ['an Indian name is not read as English', 'en', 'Bhola', 'ᱵᱷᱚᱞᱟ'],
  ] as const)('%s', (_description, language, text, expected) => {
    expect(transliterateByRule(text, language)).toBe(expected);
  });
});

describe('with the lexicon, without a language', () => {
  test.each([
    ['the name of the script', 'Ol Chiki', 'ᱚᱞ ᱪᱤᱠᱤ'],
    [
      'the marks that everyday Latin omits',
      'inj do kami menaga',
      'ᱤᱧ ᱫᱚ ᱠᱟᱹᱢᱤ ᱢᱮᱱᱟᱜᱼᱟ',
    ],
    ['an English loan', 'school', 'ᱥᱠᱩᱞ'],
    [
      'an English loan in a Santali sentence',
      'am do school re',
      'ᱟᱢ ᱫᱚ ᱥᱠᱩᱞ ᱨᱮ',
    ],
    ['a word of both languages, alone', 'gate', 'ᱜᱟᱛᱮ'],
    ['a word of both languages, in English', 'open the gate', 'ᱳᱯᱮᱱ ᱫᱟ ᱜᱮᱴ'],
    [
      'an English word that resembles a frequent Santali one',
      'he said',
      'ᱦᱤ ᱥᱮᱰ',
    ],
    ['a closing quote', "'hello'", "'ᱦᱮᱞᱳ'"],
    ['an apostrophe that checks', "dak'", 'ᱫᱟᱜ'],
    ['fullwidth letters', 'Ｊｏｈａｒ', 'ᱡᱚᱦᱟᱨ'],
    ['a doubled stop is not checked', 'अच्छा', 'ᱟᱪᱪᱷᱟ'],
    ['two Santali words run together', 'ମୁତୁଲ୍‌ଦାରେ', 'ᱢᱩᱛᱩᱞ ᱫᱟᱨᱮ'],
    ['a foreign word is not split', 'সকাল', 'ᱥᱚᱠᱟᱞ'],
    ['a Bengali name', 'কলকাতা', 'ᱠᱚᱞᱠᱟᱛᱟ'],
    ['Santali in Bengali script', 'ইঞ দ হড়', 'ᱤᱧ ᱫᱚ ᱦᱚᱲ'],
    ['a Hindi sentence', 'यह बात एक है', 'ᱭᱚᱦ ᱵᱟᱛ ᱮᱠ ᱦᱮ'],
  ])('%s', (_description, text, expected) => {
    expect(transliterateToOlChiki(text)).toBe(expected);
  });
});

test('restores the checked consonants that a Hindi recognizer writes as plain stops', () => {
  expect(transliterateToOlChiki('ओड़ाक रे दाक', 'sat')).toBe('ᱚᱲᱟᱜ ᱨᱮ ᱫᱟᱜ');
});
