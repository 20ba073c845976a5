import type { EngineCommand } from '../protocol';

/** Collects the commands of one event, and tracks the host's running timers. */
export interface CommandOutput {
  emit(command: EngineCommand): void;
  takeCommands(): EngineCommand[];
  startTimer(timerId: string, delayMs: number): void;
  cancelTimer(timerId: string): void;
  cancelAllTimers(): void;
  isTimerRunning(timerId: string): boolean;
  /** Returns false if the timer was cancelled while its event was in transit. */
  completeTimer(timerId: string): boolean;
}

export function createCommandOutput(): CommandOutput {
  const commands: EngineCommand[] = [];
  const runningTimerIds = new Set<string>();

  function cancelTimer(timerId: string): void {
    if (runningTimerIds.delete(timerId)) {
      commands.push({ type: 'cancelTimer', timerId });
    }
  }

  return {
    emit: command => commands.push(command),
    takeCommands: () => commands.splice(0),
    startTimer(timerId, delayMs) {
      runningTimerIds.add(timerId);
      commands.push({ type: 'startTimer', timerId, delayMs });
    },
    cancelTimer,
    cancelAllTimers: () => [...runningTimerIds].forEach(cancelTimer),
    isTimerRunning: timerId => runningTimerIds.has(timerId),
    completeTimer: timerId => runningTimerIds.delete(timerId),
  };
}
