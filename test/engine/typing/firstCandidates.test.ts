import { loadBuiltModel } from '../../../dev/headless/driver/builtModels';
import { FIELD_PRESETS } from '../../../dev/headless/fieldPresets';
import { DEFAULT_ENVIRONMENT } from '../../../dev/headless/keyboardDriver';
import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import {
  createTextBuffer,
  getTextContext,
} from '../../../src/engine/host/textBuffer';
import { createKeyboardEngine } from '../../../src/engine/keyboardEngine';
import { FIRST_CANDIDATES_TIMER } from '../../../src/engine/typing/candidates';

const SHOW_EVENT = {
  type: 'show',
  field: FIELD_PRESETS.text,
  isRestart: false,
  context: getTextContext(createTextBuffer('')),
};

function startEngine() {
  const loadModel = jest.fn(loadBuiltModel);
  const engine = createKeyboardEngine({
    openStore: createMemoryStore,
    loadModel,
  });
  const getDrawnNodeIds = event =>
    engine
      .handleEvent(event, 0)
      .flatMap(command => command.nodes ?? [])
      .map(node => node.id);
  getDrawnNodeIds({ type: 'environment', environment: DEFAULT_ENVIRONMENT });
  return {
    loadModel,
    getDrawnNodeIds,
    firstNodeIds: getDrawnNodeIds(SHOW_EVENT),
  };
}

test('the keys are drawn before any model is read', () => {
  const { loadModel, firstNodeIds } = startEngine();

  expect(firstNodeIds).toContain('key:ᱚ');
  expect(loadModel).not.toHaveBeenCalled();
});

test('the candidates follow on a timer', () => {
  const { getDrawnNodeIds } = startEngine();

  expect(
    getDrawnNodeIds({ type: 'timer', timerId: FIRST_CANDIDATES_TIMER }),
  ).toContain('candidate:0');
});

test('a touch before the timer draws the candidates', () => {
  const { getDrawnNodeIds } = startEngine();

  expect(
    getDrawnNodeIds({
      type: 'touch',
      phase: 'down',
      pointerId: 0,
      x: 20,
      y: 60,
    }),
  ).toContain('candidate:0');
});

test('a later appearance draws the candidates at once', () => {
  const { getDrawnNodeIds } = startEngine();

  getDrawnNodeIds({ type: 'hide' });

  expect(getDrawnNodeIds(SHOW_EVENT)).toContain('candidate:0');
});
