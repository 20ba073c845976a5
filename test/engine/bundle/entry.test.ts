import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  newQuickJSWASMModuleFromVariant,
  RELEASE_SYNC,
  type QuickJSContext,
} from 'quickjs-emscripten';

import { loadBuiltModel } from '../../../dev/headless/driver/builtModels';
import { FIELD_PRESETS } from '../../../dev/headless/fieldPresets';
import { DEFAULT_ENVIRONMENT } from '../../../dev/headless/keyboardDriver';
import {
  createTextBuffer,
  getTextContext,
} from '../../../src/engine/host/textBuffer';
import { stringifyAsciiJson } from '../../../src/engine/storage';

const BUNDLE = readFileSync(
  path.resolve(__dirname, '../../../build/engine.js'),
  'utf8',
);
const ASCII_TEXT = /^[\t\n -~]*$/;

/** A native host whose stores are empty and reject every write. */
const HOST_SOURCE = `globalThis.SantaliKeyboardHost = {
  getString: () => null, getBytes: () => null,
  setString: () => false, setBytes: () => false,
  removeKey: () => false, eraseStore: () => false,
  loadModel,
}`;

// The package loads these two with `import()`, which Jest does not support.
const quickJs = newQuickJSWASMModuleFromVariant({
  ...RELEASE_SYNC,
  importFFI: async () =>
    require('@jitl/quickjs-wasmfile-release-sync/ffi').QuickJSFFI,
  importModuleLoader: async () =>
    require('@jitl/quickjs-wasmfile-release-sync/emscripten-module'),
});

let context: QuickJSContext;
let nodes: Record<string, { x: number; y: number; label: string }>;
let replies: string[];

function evaluateSource(source: string) {
  return context.unwrapResult(context.evalCode(source)).consume(context.dump);
}

function sendEvent(event: object) {
  const reply = evaluateSource(
    `handleKeyboardEvent(${JSON.stringify(stringifyAsciiJson(event))}, 0)`,
  );
  const commands = JSON.parse(reply);
  replies.push(reply);
  commands
    .flatMap(command => command.nodes ?? [])
    .forEach(node => (nodes[node.id] = node));
  return commands;
}

function tapNode(nodeId: string) {
  const touch = {
    type: 'touch',
    pointerId: 0,
    x: nodes[nodeId].x + 10,
    y: nodes[nodeId].y + 10,
  };
  return ['down', 'up'].flatMap(phase => sendEvent({ ...touch, phase }));
}

function typeKeys(text: string) {
  [...text].forEach(character => tapNode(`key:${character}`));
}

beforeEach(async () => {
  context = (await quickJs).newContext();
  nodes = {};
  replies = [];
  context
    .newFunction('loadModel', name =>
      context.newArrayBuffer(loadBuiltModel(context.getString(name))),
    )
    .consume(handle => context.setProp(context.global, 'loadModel', handle));
  evaluateSource(HOST_SOURCE);
  evaluateSource(BUNDLE);
  sendEvent({ type: 'environment', environment: DEFAULT_ENVIRONMENT });
  sendEvent({
    type: 'show',
    field: FIELD_PRESETS.text,
    isRestart: false,
    context: getTextContext(createTextBuffer('')),
  });
});

afterEach(() => context.dispose());

test('in QuickJS, ᱡᱚᱦ suggests ᱡᱚᱦᱟᱨ, and a tap completes it', () => {
  typeKeys('ᱡᱚᱦ');
  expect(nodes['candidate:0'].label).toBe('ᱡᱚᱦᱟᱨ');
  expect(tapNode('candidate:0')).toContainEqual({
    type: 'insertText',
    text: 'ᱟᱨ ',
  });
});

test('in QuickJS, the globe leads to English suggestions', () => {
  tapNode('globe');
  typeKeys('tomorr');
  expect(nodes['candidate:0'].label).toBe('Tomorrow');
});

test('in QuickJS, Roman typing converts', () => {
  sendEvent({ type: 'activate', nodeId: 'globe', isLongPress: true });
  tapNode('popup:roman');
  typeKeys('johar');
  expect(tapNode('space')).toContainEqual({
    type: 'insertText',
    text: 'ᱡᱚᱦᱟᱨ ',
  });
});

test('in QuickJS, backspace deletes a whole flag', () => {
  sendEvent({
    type: 'textContext',
    context: getTextContext(createTextBuffer('🇮🇳🇮🇳')),
  });
  expect(tapNode('backspace')).toContainEqual({
    type: 'deleteText',
    length: 4,
    backspaceCount: 1,
  });
});

test('rejected writes do not escape as exceptions', () => {
  typeKeys('ᱡᱚ');
  tapNode('space');
  tapNode('globe');
  expect(() => sendEvent({ type: 'hide' })).not.toThrow();
});

test('the bundle is ASCII', () => {
  expect(ASCII_TEXT.test(BUNDLE)).toBe(true);
});

test('the replies are ASCII', () => {
  typeKeys('ᱡᱚ');
  tapNode('emoji');
  expect(ASCII_TEXT.test(replies.join(''))).toBe(true);
});
