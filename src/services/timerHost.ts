import type { EngineCommand } from '../engine/protocol';

/** Returns a function that runs the protocol's timer commands, and ignores any other. */
export function createTimerHost(
  onTimer: (timerId: string) => void,
): (command: EngineCommand) => void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  return command => {
    if (command.type === 'startTimer' || command.type === 'cancelTimer') {
      clearTimeout(timers.get(command.timerId));
    }
    if (command.type === 'startTimer') {
      const { timerId, delayMs } = command;
      timers.set(
        timerId,
        setTimeout(() => onTimer(timerId), delayMs),
      );
    }
  };
}
