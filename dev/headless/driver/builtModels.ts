import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ModelName } from '../../../src/engine/protocol';

const MODEL_DIRECTORY = path.resolve(__dirname, '../../../build/models');

const models = new Map<ModelName, ArrayBuffer>();

/** Reads a model that `npm run build:assets` has built. */
export function loadBuiltModel(name: ModelName): ArrayBuffer {
  const model =
    models.get(name) ??
    new Uint8Array(readFileSync(path.join(MODEL_DIRECTORY, `${name}.bin`)))
      .buffer;
  models.set(name, model);
  return model;
}
