import type { DisplayItem, EngineCommand } from '../protocol';
import { stringifyAsciiJson } from '../storage';

/** The renderer reuses key layers, so shift and page changes reuse their JSON too. */
const keyLayerJson = new WeakMap<DisplayItem[], string>();

export function serializeCommands(commands: EngineCommand[]): string {
  return `[${commands.map(serializeCommand).join(',')}]`;
}

function serializeCommand(command: EngineCommand): string {
  if (command.type !== 'draw' || command.layer !== 'keys') {
    return stringifyAsciiJson(command);
  }
  const json = keyLayerJson.get(command.items) ?? stringifyAsciiJson(command);
  keyLayerJson.set(command.items, json);
  return json;
}
