/** Fails unless the built engine repeats a recorded session in Node, QuickJS and JavaScriptCore. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInThisContext } from 'node:vm';
import { runWithoutJit } from '../../dev/benchmarks/runWithoutJit';
import { stringifyAsciiJson } from '../../src/engine/storage';
import { recordSession } from './recordSession';
import {
  replayEvents,
  type FileAccess,
  type ReplayInput,
} from './replayEvents';

const WORKLOAD_PATH = path.join(__dirname, 'replayWorkload.ts');

const NODE_FILES: FileAccess = {
  loadScript: filePath => runInThisContext(readFileSync(filePath, 'utf8')),
  readBytes: filePath => new Uint8Array(readFileSync(filePath)).buffer,
};

for (const host of ['android', 'ios'] as const) {
  const recording = recordSession(host);
  const input: ReplayInput = {
    buildDirectory: path.resolve(__dirname, '../../build'),
    events: recording.map(({ event, timeMs }) => ({
      eventJson: stringifyAsciiJson(event),
      timeMs,
    })),
  };
  const repliesByRuntime = {
    node: replayEvents(input, NODE_FILES),
    qjs: runWithoutJit<string[]>(WORKLOAD_PATH, 'qjs', input).result,
    jsc: runWithoutJit<string[]>(WORKLOAD_PATH, 'jsc', input).result,
  };
  for (const [runtime, replies] of Object.entries(repliesByRuntime)) {
    recording.forEach(({ event, commands }, index) =>
      assert.deepEqual(
        { runtime, index, event, commands: JSON.parse(replies[index]) },
        {
          runtime,
          index,
          event,
          commands: JSON.parse(JSON.stringify(commands)),
        },
      ),
    );
    console.log(
      `${runtime}: identical commands for ${recording.length} ${host} events`,
    );
  }
}
