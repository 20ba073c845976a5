import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig } from '../../package.json';
import { APP_TARGET } from './iosProject';
import { PROJECT_DIRECTORY, readText } from './projectFiles';

let specHeader: string;

beforeAll(() => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  execFileSync(process.execPath, [
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ),
    ...['--path', PROJECT_DIRECTORY, '--targetPlatform', 'ios'],
    ...['--outputPath', outputDirectory],
  ]);
  const { name } = codegenConfig;
  specHeader = readFileSync(
    `${outputDirectory}/build/generated/ios/ReactCodegen/${name}/${name}.h`,
    'utf8',
  );
  rmSync(outputDirectory, { recursive: true });
});

function listSignatures(source: string) {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').trim());
}

function getDeclaration(firstWords: string) {
  return specHeader.split(firstWords)[1].split('@end')[0];
}

describe.each(Object.entries(codegenConfig.ios.modulesProvider))(
  '%s',
  (moduleName, className) => {
    const specName = `${moduleName.replace('Santali', 'Native')}Spec`;
    const source = readText(`ios/${APP_TARGET}/Modules/${className}.mm`);

    test('is the class that package.json names', () => {
      expect(source).toContain(
        `@interface ${className} : ${specName}Base <${specName}`,
      );
    });

    test('implements every method of its generated protocol', () => {
      const expected = listSignatures(getDeclaration(`@protocol ${specName} `));
      expect(expected).not.toEqual([]);
      expect(listSignatures(source)).toEqual(expect.arrayContaining(expected));
    });

    test('emits exactly the events of its spec', () => {
      const listEmitters = text => text.match(/emitOn\w+/g) ?? [];
      expect(listEmitters(source)).toEqual(
        listEmitters(getDeclaration(`@interface ${specName}Base `)),
      );
    });
  },
);
