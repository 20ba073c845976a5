import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import { loadBuiltModel } from '../../../dev/headless/driver/builtModels';
import { createPredictor } from '../../../src/engine/prediction/predictor';
import { hasOlChiki, LETTERS } from '../../../src/language/olChiki';

/** A predictor on memory stores, driven as the engine drives it. */
export function createPredictorFixture(loadModel = loadBuiltModel) {
  const stores = {
    settings: createMemoryStore(),
    keyboard: createMemoryStore(),
    learning: createMemoryStore(),
  };
  const host = { openStore: name => stores[name], loadModel };
  let timeMs = Date.UTC(2027, 0, 1);
  const fixture = {
    stores,
    predictor: createPredictor(host),
    /** Types `text` into a new field, one character at a time. */
    typeField(text) {
      fixture.predictor.startField();
      for (let length = 1; length <= text.length; length++) {
        fixture.predictor.learnFromText(
          text.slice(Math.max(0, length - 256), length),
        );
      }
      fixture.predictor.finishField();
    },
    getCandidates(text, keyNeighbours = new Map()) {
      const script = hasOlChiki(text) ? 'olchiki' : 'latin';
      return fixture.predictor.getPrediction(text, script, keyNeighbours)
        .candidates;
    },
    saveBatch() {
      timeMs += 60000;
      fixture.predictor.save(timeMs);
    },
    restartPredictor() {
      fixture.predictor = createPredictor(host);
    },
  };
  return fixture;
}

/** Returns every value written since the store's file was created, as text. */
export function readStoreFile(store) {
  return store.writeLog
    .map(({ value }) =>
      typeof value === 'string'
        ? value
        : Buffer.from(value).toString('utf16le'),
    )
    .join('\n');
}

/** Returns a distinct five-letter word for each `index` below 810,000. */
export function createWord(index) {
  return [1, 30, 900, 27000]
    .map(divisor => LETTERS[Math.floor(index / divisor) % 30])
    .join('')
    .concat('ᱬ');
}
