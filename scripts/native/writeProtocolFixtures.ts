/** Writes the fixtures of the Kotlin and Swift protocol tests into `build/`. */
import path from 'node:path';
import {
  LAYER_NAMES,
  MAX_TEXT_AFTER_LENGTH,
  MAX_TEXT_BEFORE_LENGTH,
  MIN_TEXT_SCALE,
  type EngineCommand,
  type EngineEvent,
} from '../../src/engine/protocol';
import { stringifyAsciiJson } from '../../src/engine/storage';
import { writeOutputFile } from '../build/writeOutputFile';
import { getCommandSamples, getIgnoredCommandSamples } from './commandSamples';
import { getEventSamples } from './eventSamples';
import { formatKotlinFixtures } from './formatKotlinFixtures';
import type { HostName } from './protocolSamples';
import { recordSession } from './recordSession';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build');

interface HostFixtures {
  events: EngineEvent[];
  commands: EngineCommand[];
  ignoredCommands: EngineCommand[];
  constants: object;
}

/** Returns the engine's commands, with one of each kind: the same type, layer and item count. */
function recordDistinctCommands(host: HostName): EngineCommand[] {
  const commands = recordSession(host).flatMap(recorded => recorded.commands);
  const getKind = (command: EngineCommand): string =>
    command.type === 'draw'
      ? `${command.layer}:${command.items.length}`
      : command.type;
  return [
    ...new Map(commands.map(command => [getKind(command), command])).values(),
  ];
}

function createFixtures(host: HostName): HostFixtures {
  return {
    events: getEventSamples(host),
    commands: [...recordDistinctCommands(host), ...getCommandSamples(host)],
    ignoredCommands: getIgnoredCommandSamples(host),
    constants: {
      MAX_TEXT_BEFORE_LENGTH,
      MAX_TEXT_AFTER_LENGTH,
      MIN_TEXT_SCALE,
      LAYER_NAMES,
    },
  };
}

const android = createFixtures('android');
writeOutputFile(
  path.join(OUTPUT_DIRECTORY, 'protocolFixtures.json'),
  stringifyAsciiJson({ android, ios: createFixtures('ios') }),
);
writeOutputFile(
  path.join(OUTPUT_DIRECTORY, 'ProtocolFixtures.kt'),
  formatKotlinFixtures({
    event: android.events,
    command: android.commands,
    ignoredCommand: android.ignoredCommands,
    constant: [android.constants],
  }),
);
