/** Santali puts a space before its full stop. For display, this keeps the stop from starting a line. */
export function preventBreakBeforeMucaad(text: string): string {
  return text.replace(/ (?=[᱾᱿])/g, '\u00a0');
}
