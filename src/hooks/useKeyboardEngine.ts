import { useLayoutEffect, useRef, useState } from 'react';

import { createKeyboardEngine } from '../engine/keyboardEngine';
import type {
  DrawCommand,
  EngineCommand,
  EngineEvent,
  EngineHost,
  LayerName,
  TextContext,
} from '../engine/protocol';
import { createTimerHost } from '../services/timerHost';

type Layer = Pick<DrawCommand, 'items' | 'nodes'>;

export interface KeyboardDisplay {
  height: number;
  backgroundColor: string;
  layers: Record<LayerName, Layer>;
}

interface KeyboardEngineBinding {
  display: KeyboardDisplay;
  /** Its identity is stable. */
  sendEvent: (event: EngineEvent) => void;
}

const EMPTY_LAYER: Layer = { items: [], nodes: [] };
const EMPTY_DISPLAY: KeyboardDisplay = {
  height: 0,
  backgroundColor: 'transparent',
  layers: { keys: EMPTY_LAYER, strip: EMPTY_LAYER, overlay: EMPTY_LAYER },
};

function applyDisplayCommand(
  display: KeyboardDisplay,
  command: EngineCommand,
): KeyboardDisplay {
  switch (command.type) {
    case 'resize':
      return {
        ...display,
        height: command.height,
        backgroundColor: command.backgroundColor,
      };
    case 'draw':
      return {
        ...display,
        layers: { ...display.layers, [command.layer]: command },
      };
    default:
      return display;
  }
}

/**
 * Hosts one engine for the life of the component: its display, its timers and
 * its text reads. `onCommands` receives the commands of each event, to run the rest.
 */
export function useKeyboardEngine(
  createHost: () => EngineHost,
  onCommands: (commands: EngineCommand[]) => void,
  readTextContext: () => TextContext,
): KeyboardEngineBinding {
  const [display, setDisplay] = useState(EMPTY_DISPLAY);
  const callbacks = useRef({ onCommands, readTextContext });
  useLayoutEffect(() => {
    callbacks.current = { onCommands, readTextContext };
  });

  const [sendEvent] = useState(() => {
    const engine = createKeyboardEngine(createHost());
    const runTimerCommand = createTimerHost(timerId =>
      handleEvent({ type: 'timer', timerId }),
    );

    function handleEvent(event: EngineEvent): void {
      const commands = engine.handleEvent(event, Date.now());
      setDisplay(current => commands.reduce(applyDisplayCommand, current));
      commands.forEach(runTimerCommand);
      callbacks.current.onCommands(commands);
      if (commands.some(({ type }) => type === 'readTextContext')) {
        handleEvent({
          type: 'textContext',
          context: callbacks.current.readTextContext(),
        });
      }
    }

    return handleEvent;
  });

  return { display, sendEvent };
}
