import { existsSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import {
  APPLICATION_ID,
  KOTLIN_DIRECTORY,
  MAIN_DIRECTORY,
  readXml,
} from './androidProject';
import { PROJECT_DIRECTORY, listFiles, readText } from './projectFiles';

const [manifest] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [service] = application.service;

function readPermissions(manifestPath: string) {
  return readXml(manifestPath).manifest[0]['uses-permission'] ?? [];
}

test('asks only for the permissions that voice input needs', () => {
  expect(manifest['uses-permission']).toEqual([
    { name: 'android.permission.RECORD_AUDIO' },
    { name: 'android.permission.ACCESS_NETWORK_STATE' },
  ]);
});

test('removes INTERNET from the release build', () => {
  expect(
    readPermissions('android/app/src/release/AndroidManifest.xml'),
  ).toEqual([{ name: 'android.permission.INTERNET', node: 'remove' }]);
});

test('no library adds a permission to the release build', () => {
  const manifestPaths = Object.keys(packageJson.dependencies)
    .map(name => `node_modules/${name}/android`)
    .filter(directory => existsSync(path.join(PROJECT_DIRECTORY, directory)))
    .concat('node_modules/react-native/ReactAndroid/src')
    .flatMap(directory => listFiles(directory, '/main/AndroidManifest.xml'));

  expect(manifestPaths).toContainEqual(
    expect.stringContaining('react-native-share'),
  );
  expect(manifestPaths.flatMap(readPermissions)).toEqual([]);
});

test('turns backup off', () => {
  expect(application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes the stores from %s',
  section => {
    const rules = readXml(
      `${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    );

    expect(
      rules['data-extraction-rules'][0][section][0].exclude,
    ).toContainEqual({
      domain: 'file',
      path: '.',
    });
  },
);

test.each([application, service, ...application.activity])(
  'has the class $name',
  ({ name }) => {
    const source = readText(
      `${KOTLIN_DIRECTORY}${name.replaceAll('.', '/')}.kt`,
    );

    expect(source).toMatch(
      new RegExp(`^class ${name.split('.').pop()}\\b`, 'm'),
    );
  },
);

test('declares an input method that works before the first unlock', () => {
  expect(service).toMatchObject({
    exported: 'true',
    permission: 'android.permission.BIND_INPUT_METHOD',
    directBootAware: 'true',
    'intent-filter': [{ action: [{ name: 'android.view.InputMethod' }] }],
    'meta-data': [{ name: 'android.view.im', resource: '@xml/input_method' }],
  });
});

test('declares one ASCII-capable subtype and the settings activity', () => {
  const [inputMethod] = readXml(`${MAIN_DIRECTORY}/res/xml/input_method.xml`)[
    'input-method'
  ];

  expect(inputMethod).toMatchObject({
    settingsActivity: `${APPLICATION_ID}.MainActivity`,
    subtype: [{ imeSubtypeMode: 'keyboard', isAsciiCapable: 'true' }],
  });
});

test('runs the keyboard in the process that skips React Native', () => {
  expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
    `KEYBOARD_PROCESS_SUFFIX = "${service.process}"`,
  );
});

test("asks for the microphone in the keyboard's process", () => {
  expect(application.activity).toContainEqual(
    expect.objectContaining({
      name: '.keyboard.speech.MicrophonePermissionActivity',
      process: service.process,
      exported: 'false',
    }),
  );
});

test('can see the speech recognizer', () => {
  expect(manifest.queries[0].intent[0].action).toEqual([
    { name: 'android.speech.RecognitionService' },
  ]);
});
