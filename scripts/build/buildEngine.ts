import { buildSync } from 'esbuild';
import path from 'node:path';

import { stringifyAsciiJson } from '../../src/engine/storage';
import { writeOutputFile } from './writeOutputFile';

const ENTRY_PATH = path.resolve(__dirname, '../../src/engine/bundle/entry.ts');

export function buildEngine(outputDirectory: string): void {
  const { outputFiles } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    // QuickJS scans a parenthesized expression twice, so the scope is not esbuild's `iife`.
    format: 'esm',
    banner: { js: '!function(){"use strict";' },
    footer: { js: '}();' },
    target: 'es2019',
    charset: 'ascii',
    // The hosts parse the bundle at each start.
    minify: true,
    // For ES2019, each class field would become an `Object.defineProperty` call.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    write: false,
  });
  // esbuild leaves non-ASCII characters in regular expression literals.
  const asciiCode = outputFiles[0].text.replace(/[\u0080-\uffff]/g, character =>
    stringifyAsciiJson(character).slice(1, -1),
  );
  writeOutputFile(path.join(outputDirectory, 'engine.js'), asciiCode);
}
