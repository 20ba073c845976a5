/** A keyboard host without a screen: it runs the engine's commands on a simulated field. */
import { isEditCommand } from '../../../src/engine/host/textBuffer';
import { createKeyboardEngine } from '../../../src/engine/keyboardEngine';
import type {
  DrawCommand,
  EngineCommand,
  EngineEvent,
  EngineHost,
  Environment,
  LayerName,
} from '../../../src/engine/protocol';
import type { KeyboardStoreName } from '../../../src/engine/storage';
import { createMemoryStore, type MemoryStore } from '../../fakes/memoryStore';
import { loadBuiltModel } from './builtModels';
import {
  createSimulatedField,
  type FieldBehaviour,
  type SimulatedField,
} from './simulatedField';
import { createVirtualClock, type VirtualClock } from './virtualClock';

export type Layer = Pick<DrawCommand, 'items' | 'nodes'>;

/** An event sent from the listener is delivered after the current commands have run. */
type CommandListener = (command: EngineCommand) => void;

/** Observes each event and its reply, before the commands run. */
export type EventObserver = (
  event: EngineEvent,
  timeMs: number,
  commands: EngineCommand[],
) => void;

export interface SimulatedHost {
  readonly stores: Record<KeyboardStoreName, MemoryStore>;
  /** The engine's stores and models. A test replaces its functions to inject faults. */
  readonly engineHost: EngineHost;
  readonly clock: VirtualClock;
  readonly field: SimulatedField;
  readonly layers: Record<LayerName, Layer>;
  getRunningTimerIds(): string[];
  sendEvent(event: EngineEvent): void;
  /** Returns a function that removes the listener. */
  addCommandListener(listener: CommandListener): () => void;
  /** Discards the engine and its timers, as the death of its process does. */
  replaceEngine(): void;
}

const EMPTY_LAYER: Layer = { items: [], nodes: [] };

export function createSimulatedHost(
  platform: Environment['platform'],
  behaviour: FieldBehaviour,
  onEvent?: EventObserver,
): SimulatedHost {
  const stores = {
    settings: createMemoryStore(),
    keyboard: createMemoryStore(),
    learning: createMemoryStore(),
  };
  const engineHost: EngineHost = {
    openStore: name => stores[name],
    loadModel: loadBuiltModel,
  };
  const clock = createVirtualClock();
  const field = createSimulatedField(platform, behaviour, clock, sendEvent);
  const layers = {
    keys: EMPTY_LAYER,
    strip: EMPTY_LAYER,
    overlay: EMPTY_LAYER,
  };
  const timerCancellers = new Map<string, () => void>();
  const listeners = new Set<CommandListener>();
  const eventQueue: EngineEvent[] = [];
  let engine = createKeyboardEngine(engineHost);
  let isDispatching = false;

  function sendEvent(event: EngineEvent): void {
    eventQueue.push(event);
    if (isDispatching) {
      return;
    }
    isDispatching = true;
    try {
      for (let next = eventQueue.shift(); next; next = eventQueue.shift()) {
        const commands = engine.handleEvent(next, clock.timeMs);
        onEvent?.(next, clock.timeMs, commands);
        runCommands(commands);
      }
    } finally {
      isDispatching = false;
    }
  }

  function runCommands(commands: EngineCommand[]): void {
    for (const command of commands) {
      runCommand(command);
      listeners.forEach(listener => listener(command));
    }
    if (commands.some(({ type }) => type === 'readTextContext')) {
      sendEvent({ type: 'textContext', context: field.readContext() });
    }
  }

  function runCommand(command: EngineCommand): void {
    if (isEditCommand(command)) {
      field.applyCommand(command);
    } else if (command.type === 'draw') {
      layers[command.layer] = command;
    } else if (command.type === 'startTimer') {
      startTimer(command.timerId, command.delayMs);
    } else if (command.type === 'cancelTimer') {
      cancelTimer(command.timerId);
    }
  }

  function startTimer(timerId: string, delayMs: number): void {
    cancelTimer(timerId);
    const cancel = clock.scheduleTask(delayMs, () => {
      timerCancellers.delete(timerId);
      sendEvent({ type: 'timer', timerId });
    });
    timerCancellers.set(timerId, cancel);
  }

  function cancelTimer(timerId: string): void {
    timerCancellers.get(timerId)?.();
    timerCancellers.delete(timerId);
  }

  return {
    stores,
    engineHost,
    clock,
    field,
    layers,
    getRunningTimerIds: () => [...timerCancellers.keys()],
    sendEvent,
    addCommandListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    replaceEngine() {
      [...timerCancellers.keys()].forEach(cancelTimer);
      engine = createKeyboardEngine(engineHost);
    },
  };
}
