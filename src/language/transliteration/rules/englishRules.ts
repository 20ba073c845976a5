import { ANY, createSegmenter, EDGE, type SpellingRule } from '../segments';

/*
 * Indian English in ASCII, a character a sound. Vowels: a (car), A (cat), V
 * (cup), @ (ago), 3 (her), e (bed), E (day), I (report), i, o (hot), O (go), u.
 * Consonants: T (thin), D (this), C (chair), N (sing), and the plain letters.
 */
const VOWEL = 'aAV@3eEIioOu';
const BEFORE_NO_AHAD = `${VOWEL}wy`;

function createEnglishRules(): SpellingRule[] {
  return [
    ['iIeE', '@', ANY, { ᱭᱟ: 0, ᱭᱚ: 1, ᱟ: 1 }],
    ['iIeE', '3', ANY, { ᱭᱟ: 0, ᱭᱚ: 0.5, ᱭᱮ: 1, '': 2 }],
    ['iI', 'V', ANY, { ᱭᱟ: 0, ᱭᱚ: 0.5, ᱟ: 1 }],
    ['iI', 'o', ANY, { ᱭᱚ: 0, ᱭᱳ: 1, ᱭᱟ: 1, ᱚ: 1 }],
    ['iI', 'O', ANY, { ᱭᱳ: 0, ᱭᱚ: 0.5, ᱳ: 1, ᱚ: 1 }],
    ['iI', 'e', ANY, { ᱭᱮ: 0, ᱮ: 1 }],
    ['iI', 'E', ANY, { ᱭᱮ: 0, ᱮ: 1 }],
    ['uO', '@', ANY, { ᱣᱟ: 0, ᱟ: 0.5, ᱣᱮ: 1 }],
    ['uO', '3', ANY, { ᱣᱟ: 0, ᱣᱚ: 0.5, ᱟ: 1 }],
    [ANY, 'ay', VOWEL, { ᱟᱭ: 0, ᱟᱤ: 2 }],
    [ANY, 'ay', ANY, { ᱟᱭ: 0, ᱟᱭᱤ: 0.5, ᱟᱤ: 1, ᱟᱹᱭ: 1, ᱟᱹᱤ: 2 }],
    [ANY, 'aw', `${VOWEL}${EDGE}`, { ᱟᱣ: 0, ᱟᱩ: 1, ᱟᱹᱣ: 1 }],
    [ANY, 'aw', ANY, { ᱟᱣᱩ: 0, ᱟᱣ: 0.5, ᱟᱩ: 0.5, ᱟᱹᱣ: 1 }],
    [ANY, 'a', ANY, { ᱟ: 0, ᱟᱹ: 2, ᱚ: 4 }],
    [ANY, 'A', ANY, { ᱮ: 0, ᱟ: 0.5, ᱭᱟ: 2, ᱮᱭ: 3 }],
    [ANY, 'V', ANY, { ᱟ: 0, ᱚ: 0.5, ᱟᱹ: 0.5, ᱩ: 3 }],
    [ANY, '@', ANY, { ᱟ: 0, ᱮ: 0.5, ᱚ: 1, ᱟᱹ: 1.5 }],
    [ANY, '3', 'r', { ᱟ: 0, ᱚ: 0.3, ᱟᱹ: 1, ᱮ: 2, ᱳ: 3 }],
    [ANY, '3', ANY, { ᱚ: 0, ᱟ: 1, ᱮ: 1, ᱟᱹ: 1, ᱤ: 2, ᱩ: 2, '': 2 }],
    [ANY, 'e', 'r', { ᱮ: 0, ᱮᱭᱟ: 0.5, ᱮᱭᱚ: 1, ᱟ: 2 }],
    [ANY, 'e', ANY, { ᱮ: 0, ᱤ: 3, ᱚ: 3 }],
    [ANY, 'E', ANY, { ᱮ: 0, ᱮᱭ: 2, ᱮᱤ: 3 }],
    [ANY, 'I', ANY, { ᱤ: 0, ᱮ: 0.5 }],
    [ANY, 'i', 'r', { ᱤ: 0, ᱤᱭᱟ: 0.5, ᱤᱭᱚ: 1 }],
    [ANY, 'i', ANY, { ᱤ: 0, ᱮ: 4 }],
    [ANY, 'o', ANY, { ᱚ: 0, ᱳ: 1, ᱟ: 3 }],
    [ANY, 'O', ANY, { ᱳ: 0, ᱚ: 0.5 }],
    [EDGE, 'yu', ANY, { ᱭᱩ: 0, ᱤᱭᱩ: 0.5, ᱤᱩ: 0.5 }],
    [ANY, 'yu', ANY, { ᱤᱭᱩ: 0, ᱭᱩ: 0.5, ᱤᱩ: 0.5, ᱩ: 1.5, ᱤᱣ: 1.5 }],
    ['ntds', 'u', ANY, { ᱩ: 0, ᱤᱭᱩ: 1.5, ᱤᱩ: 1.5, ᱭᱩ: 1.5, ᱤᱣ: 2 }],
    [ANY, 'u', ANY, { ᱩ: 0 }],
    [ANY, 'g', BEFORE_NO_AHAD, { ᱜ: 0 }],
    [ANY, 'b', BEFORE_NO_AHAD, { ᱵ: 0 }],
    [ANY, 'j', BEFORE_NO_AHAD, { ᱡ: 0 }],
    [ANY, 'z', BEFORE_NO_AHAD, { ᱡ: 0, ᱥ: 2 }],
    ['bdgvlmnNr', 'z', EDGE, { ᱥ: 0, ᱡᱽ: 1, ᱡ: 1 }],
    [ANY, 'g', ANY, { ᱜᱽ: 0, ᱜ: 0.5, ᱠ: 3 }],
    [ANY, 'b', ANY, { ᱵᱽ: 0, ᱵ: 0.5 }],
    [ANY, 'j', ANY, { ᱡᱽ: 0, ᱡ: 0.5 }],
    [ANY, 'z', ANY, { ᱡᱽ: 0, ᱡ: 0.5, ᱥ: 1.5 }],
    [ANY, 'n', 'jC', { ᱧ: 0, ᱱ: 0.5, ᱸ: 2 }],
    [ANY, 'n', 'td', { ᱱ: 0, ᱬ: 1, ᱸ: 1.5 }],
    [ANY, 'N', 'kg', { ᱝ: 0, ᱸ: 1.5, ᱱ: 1.5 }],
    [ANY, 'N', ANY, { ᱝ: 0, ᱝᱜ: 2, ᱸᱜ: 2 }],
    [ANY, 't', ANY, { ᱴ: 0, ᱛ: 3 }],
    [ANY, 'd', ANY, { ᱰ: 0, ᱫ: 3 }],
    [ANY, 'T', ANY, { ᱛᱷ: 0, ᱴᱷ: 2 }],
    [ANY, 'D', ANY, { ᱫ: 0, ᱛᱷ: 3 }],
    [ANY, 'C', ANY, { ᱪ: 0 }],
    [ANY, 'f', ANY, { ᱯᱷ: 0 }],
    [ANY, 'v', ANY, { ᱵᱷ: 0, ᱣ: 1, ᱵ: 2, ᱶ: 2 }],
    [ANY, 'w', ANY, { ᱣ: 0, ᱶ: 2, ᱳᱣ: 2, ᱩ: 2, ᱩᱣ: 2 }],
    [ANY, 'y', ANY, { ᱭ: 0, ᱤᱭ: 0.5 }],
    [ANY, 'h', ANY, { ᱦ: 0 }],
    [ANY, 'k', ANY, { ᱠ: 0 }],
    [ANY, 'l', ANY, { ᱞ: 0 }],
    [ANY, 'm', ANY, { ᱢ: 0 }],
    [ANY, 'n', ANY, { ᱱ: 0 }],
    [ANY, 'p', ANY, { ᱯ: 0 }],
    [ANY, 'r', ANY, { ᱨ: 0 }],
    [ANY, 's', ANY, { ᱥ: 0 }],
  ];
}

export const segmentEnglish = createSegmenter(createEnglishRules);
