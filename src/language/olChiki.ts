/** The 30 letters, U+1C5A to U+1C77, in alphabet order. */
export const LETTERS = 'ᱚᱛᱜᱝᱞᱟᱠᱡᱢᱣᱤᱥᱦᱧᱨᱩᱪᱫᱬᱭᱮᱯᱰᱱᱲᱳᱴᱵᱶᱷ';
export const VOWELS = 'ᱚᱟᱤᱩᱮᱳ';
/** Consonants that are glottalized unless a vowel or the ahad follows. */
export const CHECKED_CONSONANTS = 'ᱜᱡᱫᱵ';

/** The six marks, U+1C78 to U+1C7D. They are spacing letters and belong to words. */
export const MARKS = 'ᱸᱹᱺᱻᱼᱽ';
export const MU_TTUDDAG = 'ᱸ';
export const GAAHLAA_TTUDDAAG = 'ᱹ';
export const MU_GAAHLAA_TTUDDAAG = 'ᱺ';
export const RELAA = 'ᱻ';
export const PHAARKAA = 'ᱼ';
export const AHAD = 'ᱽ';

export const DIGITS = '᱐᱑᱒᱓᱔᱕᱖᱗᱘᱙';
export const MUCAAD = '᱾';
export const DOUBLE_MUCAAD = '᱿';

export function hasOlChiki(text: string): boolean {
  return /[᱐-᱿]/.test(text);
}

export function convertToOlChikiDigits(text: string): string {
  return text.replace(/[0-9]/g, digit => DIGITS[Number(digit)]);
}
