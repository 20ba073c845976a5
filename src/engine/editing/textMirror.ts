/**
 * Tracks the field's text without waiting for the host. Each edit is applied
 * here at once. The host's reports then either confirm it, echo an earlier
 * state late, or reveal a change that the engine did not make.
 */
import type { TextContext } from '../protocol';
import type { CommandOutput } from '../state/commandOutput';
import {
  createSnapshot,
  getPosition,
  isSameText,
  UNKNOWN_TEXT,
  type TextSnapshot,
} from './textSnapshot';

export const VERIFY_TEXT_TIMER = 'verifyText';

/** A host may reject or rewrite an edit silently, so a pause in typing rereads the text. */
const VERIFY_DELAY_MS = 400;
/** An older state that the host reports is a real change, not a late echo. */
const MAX_ECHO_DELAY_MS = 1000;
const MAX_UNCONFIRMED_COUNT = 64;

export interface TextMirror {
  readonly snapshot: TextSnapshot;
  startField(context: TextContext): void;
  clearSnapshot(): void;
  /** Records the expected result of an edit command. */
  applyEdit(changes: Partial<TextSnapshot>, timeMs: number): void;
  /** Call after a command whose effect on the text is unknown. */
  expectUnknownEdit(): void;
  /** Rereads the text. An unreadable answer keeps what the engine knows. */
  verifyText(): void;
  handleSelectionChange(start: number, end: number, timeMs: number): void;
  /** Returns whether the host changed the text or the selection. */
  handleTextContext(context: TextContext, timeMs: number): boolean;
}

type ReadReason = 'verification' | 'hostChange';

interface ReplacedSnapshot {
  snapshot: TextSnapshot;
  replacedAtMs: number;
}

export function createTextMirror(output: CommandOutput): TextMirror {
  /** Earlier states that the host may still report, oldest first. */
  let unconfirmedSnapshots: ReplacedSnapshot[] = [];
  /** Why the engine waits for a `textContext` event; null if it does not. */
  let pendingRead: ReadReason | null = null;

  function dropExpiredSnapshots(timeMs: number): void {
    while (
      unconfirmedSnapshots.length > MAX_UNCONFIRMED_COUNT ||
      (unconfirmedSnapshots.length > 0 &&
        Math.abs(timeMs - unconfirmedSnapshots[0].replacedAtMs) >
          MAX_ECHO_DELAY_MS)
    ) {
      unconfirmedSnapshots.shift();
    }
  }

  function scheduleVerification(): void {
    output.startTimer(VERIFY_TEXT_TIMER, VERIFY_DELAY_MS);
  }

  function requestRead(reason: ReadReason): void {
    if (pendingRead === null) {
      output.emit({ type: 'readTextContext' });
    }
    if (pendingRead !== 'hostChange') {
      pendingRead = reason;
    }
  }

  function handleSelectionChange(
    start: number,
    end: number,
    timeMs: number,
  ): void {
    dropExpiredSnapshots(timeMs);
    const position = getPosition(start, end);
    const hasSelection = start !== end;
    const isReported = (snapshot: TextSnapshot): boolean =>
      snapshot.position === position && snapshot.hasSelection === hasSelection;
    const isEarlier = unconfirmedSnapshots.some(({ snapshot }) =>
      isReported(snapshot),
    );
    const isCurrent = isReported(mirror.snapshot);

    if (isCurrent && !isEarlier && unconfirmedSnapshots.length > 0) {
      unconfirmedSnapshots = [];
    } else {
      // Offsets cannot tell an echo from a change by the host; the text can.
      requestRead(isCurrent || isEarlier ? 'verification' : 'hostChange');
    }
  }

  function handleTextContext(context: TextContext, timeMs: number): boolean {
    dropExpiredSnapshots(timeMs);
    const isVerification = pendingRead === 'verification';
    pendingRead = null;
    if (context.textBefore === null) {
      if (!isVerification) {
        unconfirmedSnapshots = [];
        mirror.snapshot = createSnapshot(context);
      }
      return !isVerification;
    }
    const expected = mirror.snapshot;
    const reported = createSnapshot(context);
    const isExpected = isSameText(reported, expected);
    const isEcho =
      !(isExpected && reported.textBefore === expected.textBefore) &&
      unconfirmedSnapshots.some(({ snapshot }) =>
        isSameText(reported, snapshot),
      );
    if (isEcho) {
      scheduleVerification();
      return false;
    }
    if (!isExpected) {
      unconfirmedSnapshots = [];
    } else if (unconfirmedSnapshots.length > 0) {
      // A host's offsets can lag behind its text.
      reported.position = expected.position;
    }
    mirror.snapshot = reported;
    return !isExpected;
  }

  const mirror = {
    snapshot: UNKNOWN_TEXT,
    startField(context: TextContext): void {
      pendingRead = null;
      unconfirmedSnapshots = [];
      mirror.snapshot = createSnapshot(context);
      output.cancelTimer(VERIFY_TEXT_TIMER);
    },
    clearSnapshot(): void {
      unconfirmedSnapshots = [];
      mirror.snapshot = UNKNOWN_TEXT;
    },
    applyEdit(changes: Partial<TextSnapshot>, timeMs: number): void {
      unconfirmedSnapshots.push({
        snapshot: mirror.snapshot,
        replacedAtMs: timeMs,
      });
      dropExpiredSnapshots(timeMs);
      mirror.snapshot = { ...mirror.snapshot, ...changes };
      scheduleVerification();
    },
    expectUnknownEdit(): void {
      requestRead('verification');
      scheduleVerification();
    },
    verifyText: () => requestRead('verification'),
    handleSelectionChange,
    handleTextContext,
  };
  return mirror;
}
