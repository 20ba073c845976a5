import { useEffect, useState } from 'react';

import {
  createTextBuffer,
  type TextBuffer,
} from '../../src/engine/host/textBuffer';

type DomField = HTMLInputElement | HTMLTextAreaElement;

const FOCUS_POLL_INTERVAL_MS = 50;

function getFocusedField(): DomField | null {
  const field = document.activeElement?.closest<DomField>(
    'textarea, input:not([type=checkbox])',
  );
  // react-native-web sets this policy for `showSoftInputOnFocus={false}`.
  return field && field.getAttribute('virtualkeyboardpolicy') !== 'manual'
    ? field
    : null;
}

/** On a phone, pressing a control leaves the text field focused. */
function preserveFocus(event: MouseEvent): void {
  if (
    (event.target as Element).closest(
      'button, [role=radio], [role=tab], .system-keyboard',
    )
  ) {
    event.preventDefault();
  }
}

/** Returns the field that would show the system keyboard. */
export function useFocusedField(): DomField | null {
  const [field, setField] = useState<DomField | null>(null);
  useEffect(() => {
    // Polling, because no event reports that the focused element was removed.
    const timer = setInterval(
      () => setField(getFocusedField()),
      FOCUS_POLL_INTERVAL_MS,
    );
    document.addEventListener('mousedown', preserveFocus);
    return () => {
      clearInterval(timer);
      document.removeEventListener('mousedown', preserveFocus);
    };
  }, []);
  return field;
}

export function readField(field: DomField): TextBuffer {
  return createTextBuffer(
    field.value,
    field.selectionStart ?? undefined,
    field.selectionEnd ?? undefined,
  );
}

export function writeField(field: DomField, buffer: TextBuffer): void {
  const hasTextChanged = field.value !== buffer.text;
  // The prototype's setter bypasses React's value tracking, so React reports the change.
  Reflect.set(Object.getPrototypeOf(field), 'value', buffer.text, field);
  field.setSelectionRange(buffer.selectionStart, buffer.selectionEnd);
  if (hasTextChanged) {
    field.dispatchEvent(new Event('input', { bubbles: true }));
  }
  if (buffer.selectionEnd === buffer.text.length) {
    field.scrollTo(field.scrollWidth, field.scrollHeight);
  }
}

export function submitField(field: DomField): void {
  field.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
}
