import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import {
  APP,
  getPhaseFiles,
  getPhases,
  getTarget,
  KEYBOARD,
  PROJECT_DIRECTORY,
  readPlist,
  readText,
} from './iosProject';

function listFiles(directories: string[], pattern: RegExp) {
  return directories
    .flatMap(directory =>
      readdirSync(path.join(PROJECT_DIRECTORY, directory), {
        recursive: true,
      }).map(fileName => `${directory}/${fileName}`),
    )
    .filter(filePath => pattern.test(filePath))
    .sort();
}

const SOURCE_PATTERN = /\.(swift|mm)$/;
const FONT_FILES = listFiles(['assets/fonts'], /\.ttf$/);
const GENERATED_FILES = [
  'build/engine.js',
  ...listFiles(['build/models'], /\.bin$/),
];
const SHARED_DIRECTORIES = ['ios/Shared', 'ios/Core/Sources/Storage'];

test.each([
  [APP, ['ios/SantaliKeyboard', 'ios/Core/Sources/Speech']],
  [
    KEYBOARD,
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
      listFiles([...directories, ...SHARED_DIRECTORIES], SOURCE_PATTERN),
    );
  },
);

test('the app bundles its icons, fonts, audio and privacy manifest', () => {
  expect(getPhaseFiles(APP, 'PBXResourcesBuildPhase')).toEqual([
    'assets/audio',
    ...FONT_FILES,
    'ios/SantaliKeyboard/Images.xcassets',
    'ios/SantaliKeyboard/PrivacyInfo.xcprivacy',
  ]);
});

test('the keyboard bundles the fonts, the engine, every model and its privacy manifest', () => {
  expect(getPhaseFiles(KEYBOARD, 'PBXResourcesBuildPhase')).toEqual([
    ...FONT_FILES,
    ...GENERATED_FILES,
    'ios/KeyboardExtension/PrivacyInfo.xcprivacy',
  ]);
});

test.each([APP, KEYBOARD])('every resource of %s exists', name => {
  const missingFiles = getPhaseFiles(name, 'PBXResourcesBuildPhase').filter(
    filePath => !existsSync(path.join(PROJECT_DIRECTORY, filePath)),
  );
  expect(missingFiles).toEqual([]);
});

test.each([APP, KEYBOARD])('%s registers every font', name => {
  expect(readPlist(`ios/${name}/Info.plist`).UIAppFonts).toEqual(
    FONT_FILES.map(filePath => path.basename(filePath)),
  );
});

test('the keyboard builds the generated files before it copies them', () => {
  const { buildPhases } = getTarget(KEYBOARD).props;
  const scriptIndex = buildPhases.findIndex(phase =>
    phase.props.shellScript?.includes('npm run build:assets'),
  );
  const [resourcesPhase] = getPhases(KEYBOARD, 'PBXResourcesBuildPhase');

  expect(buildPhases[scriptIndex].props.outputPaths).toEqual(
    GENERATED_FILES.map(filePath => `$(SRCROOT)/../${filePath}`),
  );
  expect(scriptIndex).toBeLessThan(buildPhases.indexOf(resourcesPhase));
});

test('the app builds after the keyboard', () => {
  expect(
    getTarget(APP).props.dependencies.map(({ props }) => props.target.uuid),
  ).toEqual([getTarget(KEYBOARD).uuid]);
});

test('the app embeds the keyboard as a plug-in', () => {
  const plugInsDestination = 13;
  const [{ props }] = getPhases(APP, 'PBXCopyFilesBuildPhase');

  expect(props.dstSubfolderSpec).toBe(plugInsDestination);
  expect(props.files.map(file => file.props.fileRef.uuid)).toEqual([
    getTarget(KEYBOARD).props.productReference.uuid,
  ]);
});

test('the shared scheme builds the app', () => {
  const scheme = readText(
    `ios/${APP}.xcodeproj/xcshareddata/xcschemes/${APP}.xcscheme`,
  );
  expect(new Set(scheme.match(/(?<=BlueprintIdentifier = ")\w+/g))).toEqual(
    new Set([getTarget(APP).uuid]),
  );
});

test('the keyboard imports no React Native or network module', () => {
  const importedModules = getPhaseFiles(
    KEYBOARD,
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
