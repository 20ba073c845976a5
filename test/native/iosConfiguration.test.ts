import path from 'node:path';

import sharp from 'sharp';

import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { SAMPLE_FIELDS } from '../../scripts/native/eventSamples';
import { classifyIosField } from '../../src/engine/fields/iosField';
import type { IosField } from '../../src/engine/protocol';
import { createDictationUrl } from '../../src/engine/voice/transcriptFile';
import { keyboardStrings } from '../../src/localization/keyboardStrings';
import { FONT_FAMILIES } from '../../src/styles/tokens';
import {
  APP_TARGET,
  expandSettings,
  KEYBOARD_TARGET,
  readPlist,
} from './iosProject';
import { PROJECT_DIRECTORY, readText } from './projectFiles';

const appInfo = readPlist(`ios/${APP_TARGET}/Info.plist`);
const keyboardInfo = readPlist(`ios/${KEYBOARD_TARGET}/Info.plist`);
const CATALOG = `ios/${APP_TARGET}/Images.xcassets`;

describe.each([
  [APP_TARGET, appInfo, 'org.santalikeyboard.app'],
  [KEYBOARD_TARGET, keyboardInfo, 'org.santalikeyboard.app.keyboard'],
])('%s', (name, info, bundleIdentifier) => {
  test('has its bundle identifier', () => {
    expect(expandSettings(name, info.CFBundleIdentifier)).toEqual([
      bundleIdentifier,
    ]);
  });

  test('has the name of app.json', () => {
    expect(info.CFBundleDisplayName).toBe(appConfig.displayName);
  });

  test('has the version of package.json', () => {
    expect(expandSettings(name, info.CFBundleShortVersionString)).toEqual([
      packageConfig.version,
    ]);
  });

  test('is entitled to the App Group that it opens', () => {
    const [entitlementsPath] = expandSettings(
      name,
      '$(CODE_SIGN_ENTITLEMENTS)',
    );
    expect(readPlist(`ios/${entitlementsPath}`)).toEqual({
      'com.apple.security.application-groups': [info.SantaliAppGroup],
    });
    expect(expandSettings(name, info.SantaliAppGroup)).toEqual([
      'group.org.santalikeyboard.app',
    ]);
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist(`ios/${name}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

test('the extension is an ASCII-capable keyboard that may get Full Access', () => {
  expect(keyboardInfo.NSExtension).toMatchObject({
    NSExtensionPointIdentifier: 'com.apple.keyboard-service',
    NSExtensionAttributes: { IsASCIICapable: true, RequestsOpenAccess: true },
  });
});

test.each([
  [KEYBOARD_TARGET, keyboardInfo.NSExtension.NSExtensionPrincipalClass],
  [
    APP_TARGET,
    appInfo.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
  ],
])('%s defines the class %s', (name, qualifiedName) => {
  const className = qualifiedName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(readText(`ios/${name}/${className}.swift`)).toContain(
    `class ${className}:`,
  );
});

test('the app starts the component that app.json names', () => {
  expect(readText(`ios/${APP_TARGET}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

test('the app registers the URL scheme that the keyboard opens', () => {
  const [scheme] = createDictationUrl('sat').split('://');
  expect(appInfo.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
});

test.each([
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
])('the app explains dictation in %s', key => {
  expect(appInfo[key]).toContain('dictate');
});

test('react-native-mmkv keeps its stores out of the App Group', () => {
  expect(appInfo).not.toHaveProperty('AppGroupIdentifier');
});

test('the keyboard uses the MMKV version that react-native-mmkv pins', () => {
  const [, pinnedVersion] = readText(
    'node_modules/react-native-mmkv/NitroMmkv.podspec',
  ).match(/'MMKVCore', '([\d.]+)'/);
  expect(readText('ios/Podfile')).toContain(
    `pod 'MMKVAppExtension', '${pinnedVersion}'`,
  );
});

test.each(Object.entries(FONT_FAMILIES))(
  'the keyboard draws the font %s with %s',
  (fontName, postScriptName) => {
    expect(readText(`ios/${KEYBOARD_TARGET}/TextRenderer.swift`)).toContain(
      `case .${fontName}: return loadFont("${postScriptName}")`,
    );
  },
);

test.each([
  ['password', 'password'],
  ['newPassword', 'password'],
  ['oneTimeCode', 'number'],
  ['creditCardNumber', 'number'],
  ['telephoneNumber', 'phone'],
  ['emailAddress', 'email'],
  ['username', 'email'],
  ['URL', 'url'],
])('the engine reads the content type %s as a %s field', (constant, kind) => {
  const [, textContentType] = readText(
    `ios/${KEYBOARD_TARGET}/KeyboardViewController+Platform.swift`,
  ).match(new RegExp(`\\.${constant}: "(.+)"`));
  const field = { ...SAMPLE_FIELDS.ios, textContentType } as IosField;

  expect(classifyIosField(field).kind).toBe(kind);
});

test.each(Object.entries(keyboardStrings))(
  'the fallback key has the label of the next-keyboard key in %s',
  (_, { nextKeyboard }) => {
    expect(readText('ios/Core/Sources/Host/HostLabels.swift')).toContain(
      `nextKeyboard: "${nextKeyboard}"`,
    );
  },
);

test('the launch screen names assets of the catalog', () => {
  const { UIColorName, UIImageName } = appInfo.UILaunchScreen;
  const readContents = asset =>
    JSON.parse(readText(`${CATALOG}/${asset}/Contents.json`));

  expect(readContents(`${UIColorName}.colorset`).colors).toHaveLength(2);
  expect(readContents(`${UIImageName}.imageset`).images).toHaveLength(2);
});

test('the app icon is 1024 pixels square and opaque', async () => {
  const iconPath = `${CATALOG}/AppIcon.appiconset/AppIcon.png`;
  expect(
    await sharp(path.join(PROJECT_DIRECTORY, iconPath)).metadata(),
  ).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
