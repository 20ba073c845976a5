import { findVisibleOffset, type Note } from './note';
import { findMatchOffset } from './noteSearch';
import { truncateText } from './textCounts';

/** More than a line of a list row shows, on the widest screen. */
const MAX_LINE_CHARACTER_COUNT = 100;
/** Only this much text is read for a line. It holds a line of the longest emoji, of 15 UTF-16 units. */
const LINE_SOURCE_LENGTH = MAX_LINE_CHARACTER_COUNT * 16;
/** A match within this many characters of a line's start is visible on a narrow screen. */
const VISIBLE_MATCH_OFFSET = 12;

interface NoteSummary {
  /** The first line that is not blank. */
  title: string;
  /** The text after the title, or from the first search match. Empty if there is none. */
  preview: string;
}

export function summarizeNote(
  note: Note,
  searchTerms: string[] = [],
): NoteSummary {
  const text = note.body.slice(findVisibleOffset(note.body));
  const lineEnd = text.indexOf('\n');
  const titleLength = lineEnd < 0 ? text.length : lineEnd;
  const matchOffset =
    searchTerms.length > 0 ? findMatchOffset(text, searchTerms) : -1;
  const offsetInLine =
    matchOffset < titleLength ? matchOffset : matchOffset - titleLength;
  return {
    title: shortenToLine(text.slice(0, titleLength)),
    preview:
      offsetInLine > VISIBLE_MATCH_OFFSET
        ? `… ${shortenToLine(text.slice(matchOffset))}`
        : shortenToLine(text.slice(titleLength)),
  };
}

function shortenToLine(text: string): string {
  const line = text.trim().slice(0, LINE_SOURCE_LENGTH).replace(/\s+/g, ' ');
  return truncateText(line, MAX_LINE_CHARACTER_COUNT);
}
