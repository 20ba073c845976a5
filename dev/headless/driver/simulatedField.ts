/** The host app's text field, with the ways in which real ones report their text. */
import { getLastTextUnit } from '../../../src/engine/editing/textUnits';
import {
  applyEditCommand,
  createTextBuffer,
  getTextContext,
  type TextBuffer,
} from '../../../src/engine/host/textBuffer';
import type {
  EditCommand,
  EngineEvent,
  Environment,
  TextContext,
} from '../../../src/engine/protocol';
import type { VirtualClock } from './virtualClock';

export interface FieldBehaviour {
  /** Selection reports and text reads lag by this much, as in a web page. */
  reportDelayMs?: number;
  isReportDuplicated?: boolean;
  isTextUnreadable?: boolean;
}

export interface SimulatedField {
  readonly buffer: TextBuffer;
  /** Replaces the contents with no report, as a newly focused field has them. */
  reset(buffer: TextBuffer): void;
  applyCommand(command: EditCommand): void;
  /** Applies and reports a change by the host app. */
  applyExternalEdit(buffer: TextBuffer): void;
  readContext(): TextContext;
}

export function createSimulatedField(
  platform: Environment['platform'],
  behaviour: FieldBehaviour,
  clock: VirtualClock,
  sendEvent: (event: EngineEvent) => void,
): SimulatedField {
  let readableBuffer = createTextBuffer('');
  let cancelReports: (() => void)[] = [];

  function readContext(): TextContext {
    const context = getTextContext(readableBuffer);
    // An iOS host can tell an empty field from an unreadable one.
    const isKnownEmpty = platform === 'ios' && readableBuffer.text === '';
    const text =
      behaviour.isTextUnreadable && !isKnownEmpty
        ? { ...context, textBefore: null, textAfter: null }
        : context;
    return platform === 'ios'
      ? { ...text, selectionStart: null, selectionEnd: null }
      : text;
  }

  function sendReport(buffer: TextBuffer, isExternal: boolean): void {
    const { selectionStart, selectionEnd } = buffer;
    const hasMoved =
      selectionStart !== readableBuffer.selectionStart ||
      selectionEnd !== readableBuffer.selectionEnd;
    readableBuffer = buffer;
    const reportCount = behaviour.isReportDuplicated ? 2 : 1;
    for (let index = 0; index < reportCount; index++) {
      if (platform === 'android' && (hasMoved || isExternal)) {
        sendEvent({ type: 'selectionChange', selectionStart, selectionEnd });
      } else if (platform !== 'android' && isExternal) {
        sendEvent({ type: 'textContext', context: readContext() });
      }
    }
  }

  function updateBuffer(buffer: TextBuffer, isExternal: boolean): void {
    field.buffer = buffer;
    if (behaviour.reportDelayMs) {
      cancelReports.push(
        clock.scheduleTask(behaviour.reportDelayMs, () => {
          cancelReports.shift();
          sendReport(buffer, isExternal);
        }),
      );
    } else {
      sendReport(buffer, isExternal);
    }
  }

  const field = {
    buffer: readableBuffer,
    reset(buffer: TextBuffer): void {
      cancelReports.forEach(cancel => cancel());
      cancelReports = [];
      field.buffer = buffer;
      readableBuffer = buffer;
    },
    applyCommand(command: EditCommand): void {
      updateBuffer(
        platform === 'ios' && command.type === 'deleteText'
          ? pressIosBackspace(field.buffer, command.backspaceCount)
          : applyEditCommand(field.buffer, command),
        false,
      );
    },
    applyExternalEdit: (buffer: TextBuffer) => updateBuffer(buffer, true),
    readContext,
  };
  return field;
}

function pressIosBackspace(buffer: TextBuffer, pressCount: number): TextBuffer {
  if (pressCount === 0) {
    return buffer;
  }
  const { text, selectionStart, selectionEnd } = buffer;
  const { length } = getLastTextUnit(text.slice(0, selectionStart));
  const command: EditCommand =
    selectionStart === selectionEnd
      ? { type: 'deleteText', length, backspaceCount: 1 }
      : { type: 'deleteSelection' };
  return pressIosBackspace(applyEditCommand(buffer, command), pressCount - 1);
}
