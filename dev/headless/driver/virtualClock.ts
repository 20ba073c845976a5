/** A clock whose time changes only in `advance`, which also runs the due tasks. */
export interface VirtualClock {
  readonly timeMs: number;
  /** Returns a function that cancels the task. */
  scheduleTask(delayMs: number, run: () => void): () => void;
  advance(durationMs: number): void;
}

interface Task {
  dueTimeMs: number;
  run: () => void;
}

const START_TIME_MS = Date.UTC(2025, 0, 1);

export function createVirtualClock(): VirtualClock {
  let tasks: Task[] = [];
  const clock = {
    timeMs: START_TIME_MS,
    scheduleTask(delayMs: number, run: () => void): () => void {
      const task = { dueTimeMs: clock.timeMs + delayMs, run };
      tasks.push(task);
      tasks.sort((first, second) => first.dueTimeMs - second.dueTimeMs);
      return () => {
        tasks = tasks.filter(other => other !== task);
      };
    },
    advance(durationMs: number): void {
      const endTimeMs = clock.timeMs + durationMs;
      while (tasks.length > 0 && tasks[0].dueTimeMs <= endTimeMs) {
        const [task] = tasks.splice(0, 1);
        clock.timeMs = task.dueTimeMs;
        task.run();
      }
      clock.timeMs = endTimeMs;
    },
  };
  return clock;
}
