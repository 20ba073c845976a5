import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function readText(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Returns the paths, at any depth under `directory`, that end in `suffix`. */
export function listFiles(directory: string, suffix: string) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
  })
    .map(name => `${directory}/${name}`)
    .filter(filePath => filePath.endsWith(suffix));
}
