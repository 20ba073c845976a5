import fc from 'fast-check';

import { FIELD_PRESETS } from '../../dev/headless/fieldPresets';
import {
  createKeyboardDriver,
  type KeyboardDriver,
} from '../../dev/headless/keyboardDriver';
import { splitTextUnits } from '../../src/engine/editing/textUnits';
import { createIosDriver, createIosField } from '../support/keyboardFixtures';

const POINTER_IDS = [0, 1, 2];
const LONE_SURROGATE = /\p{Surrogate}/u;
const EXTERNAL_TEXT_PARTS = [
  'ᱡᱚᱦ',
  'ᱟᱹ',
  ' ',
  '\n',
  'Hel',
  '😀',
  '🇮🇳',
  '👨‍👩‍👧',
  'कि',
  '😀'.repeat(130),
];

const point = fc.record({
  x: fc.integer({ min: -20, max: 380 }),
  y: fc.integer({ min: -20, max: 300 }),
});

const operation = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({ type: fc.constant('tapNode'), index: fc.nat() }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('tapKey'),
      nodeId: fc.constantFrom(
        'space',
        'backspace',
        'enter',
        'candidate:0',
        'emoji',
        'globe',
      ),
    }),
  },
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constant('touch'),
      phase: fc.constantFrom('down', 'down', 'move', 'move', 'up', 'cancel'),
      pointerId: fc.constantFrom(...POINTER_IDS),
      point,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      durationMs: fc.nat(2000),
    }),
  },
  fc.record({
    type: fc.constant('activate'),
    index: fc.nat(),
    isLongPress: fc.boolean(),
  }),
  fc.record({
    type: fc.constant('focus'),
    fieldKind: fc.constantFrom('text', 'text', ...Object.keys(FIELD_PRESETS)),
  }),
  fc.record({
    type: fc.constant('resize'),
    width: fc.constantFrom(320, 360, 740),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      parts: fc.array(fc.constantFrom(...EXTERNAL_TEXT_PARTS), {
        maxLength: 6,
      }),
      selectionSeeds: fc.oneof(
        fc.tuple(fc.nat(), fc.nat()),
        fc.nat().map(seed => [seed, seed]),
      ),
    }),
  },
);

const scenario = fc.record({
  layout: fc.constantFrom('olchiki', 'english', 'roman'),
  isIos: fc.boolean(),
  behaviour: fc.constantFrom(
    {},
    {},
    { isReportDuplicated: true },
    { reportDelayMs: 300 },
    { isTextUnreadable: true },
  ),
  operations: fc.array(operation, { maxLength: 60, size: 'max' }),
});

function runOperation(driver: KeyboardDriver, step, { isIos, behaviour }) {
  const nodes = driver.getNodes();
  switch (step.type) {
    case 'tapNode':
      return driver.tap(nodes[step.index % nodes.length].id);
    case 'tapKey':
      return driver.hasNode(step.nodeId) && driver.tap(step.nodeId);
    case 'touch':
      return driver.touch(step.phase, step.point, step.pointerId);
    case 'wait':
      return driver.host.clock.advance(step.durationMs);
    case 'activate':
      return driver.host.sendEvent({
        type: 'activate',
        nodeId: nodes[step.index % nodes.length].id,
        isLongPress: step.isLongPress,
      });
    case 'focus':
      return driver.focusField(isIos ? createIosField() : step.fieldKind);
    case 'resize':
      return driver.updateEnvironment({ width: step.width });
    case 'edit': {
      const units = splitTextUnits(step.parts.join(''));
      const [start, end] = step.selectionSeeds
        .map(seed => units.slice(0, seed % (units.length + 1)).join('').length)
        .sort((first, second) => first - second);
      // A host that has not confirmed the last keys is indistinguishable from a delayed one.
      cancelPointers(driver);
      driver.host.clock.advance(behaviour.reportDelayMs || isIos ? 1500 : 0);
      driver.setText(units.join(''), start, end);
      return driver.host.clock.advance(behaviour.reportDelayMs ?? 0);
    }
  }
}

function cancelPointers(driver: KeyboardDriver) {
  POINTER_IDS.forEach(pointerId =>
    driver.touch('cancel', { x: 0, y: 0 }, pointerId),
  );
}

function assertProperty(
  check: (driver: KeyboardDriver, commands, values) => void,
) {
  fc.assert(
    fc.property(scenario, values => {
      const { layout, isIos, behaviour, operations } = values;
      const driver = (isIos ? createIosDriver : createKeyboardDriver)({
        layout,
        behaviour,
      });
      const commands = driver.recordCommands(() =>
        operations.forEach(step => {
          runOperation(driver, step, values);
          expect(driver.getText()).not.toMatch(LONE_SURROGATE);
        }),
      );
      check(driver, commands, values);
    }),
    { seed: 20030107, numRuns: 50 },
  );
}

test('random input never leaves a lone surrogate in the text or in a command', () => {
  assertProperty((_driver, commands) => {
    // JSON.stringify escapes lone surrogates only.
    expect(JSON.stringify(commands)).not.toMatch(/\\ud[89a-f]/);
  });
});

test('random input leaves no timer running once the fingers have lifted', () => {
  assertProperty(driver => {
    cancelPointers(driver);
    driver.host.clock.advance(120000);
    expect(driver.host.getRunningTimerIds()).toEqual([]);
  });
});

test('hiding stops every timer', () => {
  assertProperty(driver => {
    driver.hideKeyboard();
    expect(driver.host.getRunningTimerIds()).toEqual([]);
  });
});

test("after random input, the suggestions are those of the host's text", () => {
  assertProperty((driver, _commands, { behaviour }) => {
    fc.pre(!behaviour.isTextUnreadable && driver.getSuggestions().length > 0);
    cancelPointers(driver);
    driver.host.clock.advance(behaviour.reportDelayMs ? 2000 : 0);
    const getSuggestions = () => driver.getSuggestions().join().toLowerCase();
    const suggestions = getSuggestions();
    driver.host.sendEvent({
      type: 'textContext',
      context: driver.host.field.readContext(),
    });
    expect(getSuggestions()).toBe(suggestions);
  });
});
