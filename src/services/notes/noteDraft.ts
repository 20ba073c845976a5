import {
  createTextBuffer,
  type TextBuffer,
} from '../../engine/host/textBuffer';
import { createObservable, type Observable } from '../observable';
import { isBlankText } from './note';
import type { NotesService } from './notesService';
import {
  countText,
  recountText,
  truncateText,
  type TextCounts,
} from './textCounts';

export const MAX_NOTE_CHARACTER_COUNT = 100_000;

export interface DraftState extends TextCounts {
  body: string;
  isBlank: boolean;
  /** True if the last input was blocked or cut by `MAX_NOTE_CHARACTER_COUNT`. */
  wasInputLimited: boolean;
}

/** The text of an open editor. Each change goes on to the notes service. */
interface NoteDraft {
  state: Observable<DraftState>;
  /** Records the field's selection, in UTF-16 offsets: the next input replaces it. */
  setSelection(start: number, end: number): void;
  /** Takes the field's whole text after an input. */
  changeText(text: string): void;
  /** Saves now. A note that was emptied is discarded, and Undo restores it as it was opened. */
  close(): void;
}

export function createNoteDraft(
  notesService: NotesService,
  noteId: string,
): NoteDraft {
  const openedNote = notesService.getNote(noteId);
  const initialBody = openedNote?.body ?? '';
  const state = createObservable<DraftState>({
    ...countText(initialBody),
    body: initialBody,
    isBlank: isBlankText(initialBody),
    wasInputLimited: false,
  });
  let selection = { start: initialBody.length, end: initialBody.length };

  return {
    state,
    setSelection(start, end) {
      selection = { start, end };
    },
    close() {
      notesService.saveChanges();
      if (openedNote && state.getValue().isBlank) {
        notesService.startUndoPeriod(openedNote);
      }
    },
    changeText(text) {
      const previous = state.getValue();
      const counts = recountText(previous, previous.body, text);
      // A stored note that is already too long can still be shortened.
      const wasInputLimited =
        counts.characterCount >
        Math.max(MAX_NOTE_CHARACTER_COUNT, previous.characterCount);
      const body = wasInputLimited
        ? cutInput(
            createTextBuffer(previous.body, selection.start, selection.end),
            text,
            MAX_NOTE_CHARACTER_COUNT - previous.characterCount,
          )
        : text;
      state.setValue({
        ...(wasInputLimited
          ? recountText(previous, previous.body, body)
          : counts),
        body,
        isBlank: isBlankText(body),
        wasInputLimited,
      });
      if (body !== previous.body) {
        notesService.setBody(noteId, body);
      }
    },
  };
}

/**
 * Returns `newText` with only as much of the input as fits. The native
 * `maxLength` is not used, since it counts UTF-16 units and splits emoji.
 * An input that did not replace the selection is refused whole: its position
 * cannot be inferred from the text, and a wrong guess would cut existing text.
 */
function cutInput(
  field: TextBuffer,
  newText: string,
  freeCharacterCount: number,
): string {
  const { text, selectionStart, selectionEnd } = field;
  const textBefore = text.slice(0, selectionStart);
  const textAfter = text.slice(selectionEnd);
  if (!newText.startsWith(textBefore) || !newText.endsWith(textAfter)) {
    return text;
  }
  const replacedText = text.slice(selectionStart, selectionEnd);
  const input = truncateText(
    newText.slice(textBefore.length, newText.length - textAfter.length),
    freeCharacterCount + countText(replacedText).characterCount,
  );
  return input === '' ? text : textBefore + input + textAfter;
}
