/** Where punctuation takes a space, and where it takes none. */

/** ᱾ is not among these: it is written after a space. */
const CLOSING_PUNCTUATION = new Set(".,?!:;)]}…”’»'");
/** The start of the text, a space, an opening sign or a joining one. */
const WORD_BOUNDARY = /(^|[\s([{<“‘«/–—-])["']*$/;
const OPEN_QUOTATIONS: Record<string, RegExp | undefined> = {
  '"': /(^|[\s([{])"[^"\n]*$/,
  "'": /(^|[\s([{])'[^'\n]*$/,
  '’': /‘[^’\n]*$/,
};

/** Returns whether `text` is a quotation mark that `textBefore` has opened. */
export function closesQuotation(textBefore: string, text: string): boolean {
  return OPEN_QUOTATIONS[text]?.test(textBefore) ?? false;
}

/** Returns whether `text` follows the last word of `textBefore` with no space. */
export function isClosingPunctuation(
  textBefore: string,
  text: string,
): boolean {
  return CLOSING_PUNCTUATION.has(text) || closesQuotation(textBefore, text);
}

/** Returns the space that a new word needs after `textBefore`, or ''. */
export function getWordSeparator(textBefore: string): string {
  return WORD_BOUNDARY.test(textBefore) ? '' : ' ';
}
