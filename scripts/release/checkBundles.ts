/**
 * Builds the release JavaScript bundle of each platform, compiles it with
 * Hermes, and fails if it contains development code. Prints the sizes.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|scripts|node_modules\/(react-dom|react-native-web))\//;
const HERMES_COMPILER = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runProgram(program: string, args: string[]): void {
  execFileSync(program, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

/** Metro writes an index source map, with one section for each module. */
function readSourcePaths(sourceMapPath: string): string[] {
  const { sections }: { sections: { map: { sources: string[] } }[] } =
    JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(({ map }) => map.sources)
    .map(source => path.relative(PROJECT_DIRECTORY, source));
}

function checkBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runProgram('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  runProgram(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  const forbiddenPaths = sourcePaths.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (!sourcePaths.includes('src/App.tsx')) {
    throw new Error(
      `The source map ${sourceMapPath} does not list src/App.tsx`,
    );
  }
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${forbiddenPaths.join(
        ', ',
      )}`,
    );
  }
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(
      bytecodePath,
    )} of bytecode, no development code`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('android');
checkBundle('ios');
