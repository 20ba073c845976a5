/** Formats `share`, between 0 and 1, as a percentage with one decimal. */
export function formatShare(share: number): string {
  return `${(100 * share).toFixed(1)}%`;
}
