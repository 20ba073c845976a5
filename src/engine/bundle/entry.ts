/** The entry point of `build/engine.js`, which the Android and iOS hosts evaluate. */
import { createKeyboardEngine } from '../keyboardEngine';
import type { NativeEntryFunction, NativeHostFunctions } from '../protocol';
import { createEngineHost } from './nativeHost';
import { serializeCommands } from './serializeCommands';

declare const SantaliKeyboardHost: NativeHostFunctions;

const engine = createKeyboardEngine(createEngineHost(SantaliKeyboardHost));

const handleKeyboardEvent: NativeEntryFunction = (eventJson, timeMs) =>
  serializeCommands(engine.handleEvent(JSON.parse(eventJson), timeMs));

Object.assign(globalThis, { handleKeyboardEvent });
