import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  APP_TARGET,
  getPhaseFiles,
  getPhases,
  getTarget,
  KEYBOARD_TARGET,
  readPlist,
} from './iosProject';
import { listFiles, PROJECT_DIRECTORY, readText } from './projectFiles';

function listSources(directories: string[]) {
  return directories
    .flatMap(directory => [
      ...listFiles(directory, '.swift'),
      ...listFiles(directory, '.mm'),
    ])
    .sort();
}

const FONT_FILES = listFiles('assets/fonts', '.ttf').sort();
const GENERATED_FILES = [
  'build/engine.js',
  ...listFiles('build/models', '.bin').sort(),
];
const SHARED_DIRECTORIES = ['ios/Shared', 'ios/Core/Sources/Storage'];

test.each([
  [APP_TARGET, ['ios/SantaliKeyboard', 'ios/Core/Sources/Speech']],
  [
    KEYBOARD_TARGET,
    [
      'ios/KeyboardExtension',
      'ios/Core/Sources/Host',
      'ios/Core/Sources/Protocol',
    ],
  ],
])(
  '%s compiles exactly the sources in its directories',
  (name, directories) => {
    expect(getPhaseFiles(name, 'PBXSourcesBuildPhase')).toEqual(
      listSources([...directories, ...SHARED_DIRECTORIES]),
    );
  },
);

test('the app bundles its icons, fonts, audio and privacy manifest', () => {
  expect(getPhaseFiles(APP_TARGET, 'PBXResourcesBuildPhase')).toEqual([
    'assets/audio',
    ...FONT_FILES,
    'ios/SantaliKeyboard/Images.xcassets',
    'ios/SantaliKeyboard/PrivacyInfo.xcprivacy',
  ]);
});

test('the keyboard bundles the fonts, the engine, every model and its privacy manifest', () => {
  expect(getPhaseFiles(KEYBOARD_TARGET, 'PBXResourcesBuildPhase')).toEqual([
    ...FONT_FILES,
    ...GENERATED_FILES,
    'ios/KeyboardExtension/PrivacyInfo.xcprivacy',
  ]);
});

test.each([APP_TARGET, KEYBOARD_TARGET])(
  'every resource of %s exists',
  name => {
    const missingFiles = getPhaseFiles(name, 'PBXResourcesBuildPhase').filter(
      filePath => !existsSync(path.join(PROJECT_DIRECTORY, filePath)),
    );
    expect(missingFiles).toEqual([]);
  },
);

test.each([APP_TARGET, KEYBOARD_TARGET])('%s registers every font', name => {
  expect(readPlist(`ios/${name}/Info.plist`).UIAppFonts).toEqual(
    FONT_FILES.map(filePath => path.basename(filePath)),
  );
});

test('the keyboard builds the generated files before it copies them', () => {
  const { buildPhases } = getTarget(KEYBOARD_TARGET).props;
  const scriptIndex = buildPhases.findIndex(phase =>
    phase.props.shellScript?.includes('npm run build:assets'),
  );
  const [resourcesPhase] = getPhases(KEYBOARD_TARGET, 'PBXResourcesBuildPhase');

  expect(buildPhases[scriptIndex].props.outputPaths).toEqual(
    GENERATED_FILES.map(filePath => `$(SRCROOT)/../${filePath}`),
  );
  expect(scriptIndex).toBeLessThan(buildPhases.indexOf(resourcesPhase));
});

test('the app builds after the keyboard', () => {
  expect(
    getTarget(APP_TARGET).props.dependencies.map(
      ({ props }) => props.target.uuid,
    ),
  ).toEqual([getTarget(KEYBOARD_TARGET).uuid]);
});

test('the app embeds the keyboard as a plug-in', () => {
  const plugInsDestination = 13;
  const [{ props }] = getPhases(APP_TARGET, 'PBXCopyFilesBuildPhase');

  expect(props.dstSubfolderSpec).toBe(plugInsDestination);
  expect(props.files.map(file => file.props.fileRef.uuid)).toEqual([
    getTarget(KEYBOARD_TARGET).props.productReference.uuid,
  ]);
});

test('the shared scheme builds the app', () => {
  const scheme = readText(
    `ios/${APP_TARGET}.xcodeproj/xcshareddata/xcschemes/${APP_TARGET}.xcscheme`,
  );
  expect(new Set(scheme.match(/(?<=BlueprintIdentifier = ")\w+/g))).toEqual(
    new Set([getTarget(APP_TARGET).uuid]),
  );
});

test('the keyboard imports no React Native or network module', () => {
  const importedModules = getPhaseFiles(
    KEYBOARD_TARGET,
    'PBXSourcesBuildPhase',
  ).flatMap(filePath => readText(filePath).match(/(?<=^ *import )\w+/gm) ?? []);
  expect([...new Set(importedModules)].sort()).toEqual([
    'AudioToolbox',
    'CoreGraphics',
    'CoreText',
    'Foundation',
    'JavaScriptCore',
    'MMKVAppExtension',
    'UIKit',
    'os',
  ]);
});
