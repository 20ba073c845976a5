import { CHECKED_CONSONANTS, DIGITS, LETTERS, VOWELS } from '../olChiki';

/** One entry for each of `LETTERS`. */
const LATIN_LETTERS =
  'o t g ṅ l a k j m w i s h ñ r u c d ṇ y e p ḍ n ṛ ō ṭ b w̃ h';
/** One entry for each of `CHECKED_CONSONANTS`. */
const LATIN_CHECKED_CONSONANTS = 'kctp';
const LATIN_SIGNS: Record<string, string> = {
  ᱸ: '\u0303',
  ᱹ: '\u0323',
  ᱺ: '\u0323\u0303',
  ᱻ: 'ː',
  ᱼ: '',
  ᱽ: '',
  '᱾': '.',
  '᱿': '.',
};

/**
 * Writers often omit the ahad before a liquid or a glide, so the consonant
 * counts as voiced there, except before the suffix ᱨᱮ.
 */
const VOICING_CONTEXT = `[${VOWELS}ᱽᱷᱲᱞᱣᱭ]|ᱨ(?!ᱮ)`;

function replaceCheckedConsonants(text: string): string {
  const pattern = new RegExp(
    `([${VOWELS}ᱸᱹᱺᱻᱣᱭᱶ])([${CHECKED_CONSONANTS}])(?!${VOICING_CONTEXT}|\\2)`,
    'g',
  );
  return text.replace(
    pattern,
    (_match, vowel: string, consonant: string) =>
      `${vowel}${
        LATIN_CHECKED_CONSONANTS[CHECKED_CONSONANTS.indexOf(consonant)]
      }’`,
  );
}

/**
 * Writes Ol Chiki in scholarly Latin: ᱫᱟᱜ is dak’ and ᱫᱟᱹᱲ is dạṛ. Other
 * characters pass through. The result is in NFC.
 */
export function romanize(olChikiText: string): string {
  const latinLetters = LATIN_LETTERS.split(' ');
  return replaceCheckedConsonants(olChikiText)
    .replace(/ ?[᱾᱿]|[᱐-᱙]|[ᱚ-ᱽ]/g, match => {
      const character = match.trim();
      return (
        latinLetters[LETTERS.indexOf(character)] ??
        LATIN_SIGNS[character] ??
        String(DIGITS.indexOf(character))
      );
    })
    .normalize('NFC');
}
