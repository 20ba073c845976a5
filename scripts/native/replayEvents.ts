/** Replays events on the built engine. It uses nothing that QuickJS or JavaScriptCore lacks. */
import { createMemoryStore } from '../../dev/fakes/memoryStore';
import type {
  ModelName,
  NativeEntryFunction,
  NativeHostFunctions,
} from '../../src/engine/protocol';

export interface ReplayInput {
  buildDirectory: string;
  events: { eventJson: string; timeMs: number }[];
}

export interface FileAccess {
  loadScript(filePath: string): void;
  readBytes(filePath: string): ArrayBuffer;
}

declare const handleKeyboardEvent: NativeEntryFunction;

function createNativeHost(
  loadModel: (name: ModelName) => ArrayBuffer,
): NativeHostFunctions {
  const stores = {
    settings: createMemoryStore(),
    keyboard: createMemoryStore(),
    learning: createMemoryStore(),
  };
  const runWrite = (write: () => void): boolean => {
    write();
    return true;
  };
  return {
    getString: (name, key) => stores[name].getString(key),
    getBytes: (name, key) => stores[name].getBytes(key),
    setString: (name, key, value) =>
      runWrite(() => stores[name].setString(key, value)),
    setBytes: (name, key, value) =>
      runWrite(() => stores[name].setBytes(key, value)),
    removeKey: (name, key) => runWrite(() => stores[name].removeKey(key)),
    eraseStore: name => runWrite(stores[name].erase),
    loadModel,
  };
}

/** Returns the JSON of each event's commands. */
export function replayEvents(
  { buildDirectory, events }: ReplayInput,
  files: FileAccess,
): string[] {
  Object.assign(globalThis, {
    SantaliKeyboardHost: createNativeHost(name =>
      files.readBytes(`${buildDirectory}/models/${name}.bin`),
    ),
  });
  files.loadScript(`${buildDirectory}/engine.js`);
  return events.map(({ eventJson, timeMs }) =>
    handleKeyboardEvent(eventJson, timeMs),
  );
}
