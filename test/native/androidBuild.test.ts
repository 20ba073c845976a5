import path from 'node:path';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {
  DARK_COLORS,
  FONT_FAMILIES,
  LIGHT_COLORS,
} from '../../src/styles/tokens';
import {
  APPLICATION_ID,
  KOTLIN_DIRECTORY,
  MAIN_DIRECTORY,
  findAll,
  readAllKotlin,
  readXml,
} from './androidProject';
import { listFiles, readText } from './projectFiles';

const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const appGradle = readText('android/app/build.gradle');
const kotlin = readAllKotlin();

/** Returns each resource as `type/name`, with the name as `R` spells it. */
function listResources() {
  return listFiles(RESOURCE_DIRECTORY, '')
    .filter(filePath => /\.(xml|png)$/.test(filePath))
    .flatMap(filePath => {
      const type = path.basename(path.dirname(filePath)).split('-')[0];
      const text = readText(filePath);
      return type === 'values'
        ? findAll(text, /<(\w+ name="[\w.]+)"/g).map(tag =>
            tag.replace(' name="', '/').replaceAll('.', '_'),
          )
        : [
            `${type}/${path.parse(filePath).name}`,
            ...findAll(text, /@\+(id\/\w+)/g),
          ];
    });
}

test('uses one application id', () => {
  expect(findAll(appGradle, /(?:namespace|applicationId) "(.+)"/g)).toEqual([
    APPLICATION_ID,
    APPLICATION_ID,
  ]);
});

test('starts the component that the app registers', () => {
  expect(kotlin).toContain(
    `getMainComponentName(): String = "${appJson.name}"`,
  );
});

test('shows the name in app.json', () => {
  expect(
    readXml(`${RESOURCE_DIRECTORY}/values/strings.xml`).resources[0].string,
  ).toContainEqual({
    name: 'app_name',
    '#text': appJson.displayName,
  });
});

test.each([
  ['minSdkVersion', 'minSdk'],
  ['targetSdkVersion', 'targetSdk'],
  ['compileSdkVersion', 'compileSdk'],
  ['buildToolsVersion', 'buildTools'],
  ['ndkVersion', 'ndkVersion'],
  ['kotlinVersion', 'kotlin'],
])("has React Native's %s", (propertyName, catalogName) => {
  const catalog = readText(
    'node_modules/react-native/gradle/libs.versions.toml',
  );
  const [expectedVersion] = findAll(
    catalog,
    new RegExp(`^${catalogName} = "(.+)"`, 'gm'),
  );

  expect(
    findAll(
      readText('android/build.gradle'),
      new RegExp(`${propertyName} = "?([\\d.]+)`, 'g'),
    ),
  ).toEqual([expectedVersion]);
});

test('links the same MMKV as react-native-mmkv', () => {
  const libraryGradle = readText(
    'node_modules/react-native-mmkv/android/build.gradle',
  );
  const [artifact] = findAll(libraryGradle, /"([\w.]+:mmkv:[\d.]+)"/g);

  expect(appGradle).toContain(`implementation("${artifact}")`);
});

test('keeps signing credentials out of the repository', () => {
  expect(appGradle).not.toMatch(/(storePassword|keyPassword) ['"]/);
});

test.each(['Audio', 'InputMethod'])(
  'implements every method of Native%s',
  name => {
    const methodNames = findAll(
      readText(`src/native/Native${name}.ts`),
      /^ {2}(\w+)\(/gm,
    );
    const source = readText(`${KOTLIN_DIRECTORY}/modules/${name}Module.kt`);

    expect(source).toContain(
      `import ${packageJson.codegenConfig.android.javaPackageName}.Native${name}Spec`,
    );
    expect(findAll(source, /override fun (\w+)\(/g)).toEqual(
      expect.arrayContaining(methodNames),
    );
  },
);

test('defines every host function of the protocol', () => {
  const [declaration] = findAll(
    readText('src/engine/protocol.ts'),
    /interface NativeHostFunctions \{([^}]+)\}/g,
  );

  expect(findAll(kotlin, /host\.define\w+\("(\w+)"/g).sort()).toEqual(
    findAll(declaration, /^ {2}(\w+)\(/gm).sort(),
  );
});

test('imports only declarations that exist', () => {
  const declarations = listFiles(KOTLIN_DIRECTORY, '.kt').flatMap(filePath => {
    const source = readText(filePath);
    const [packageName] = findAll(source, /^package (.+)/gm);
    const pattern =
      /^(?:(?:const|data|enum|sealed) )?(?:class|interface|typealias|fun|val) (?:\w+\.)?(\w+)/gm;
    return findAll(source, pattern).map(name => `${packageName}.${name}`);
  });
  const imports = findAll(
    kotlin,
    /^import (org\.santalikeyboard\.app\.keyboard\..+)/gm,
  );

  expect(declarations).toEqual(expect.arrayContaining(imports));
});

test('refers only to resources that exist', () => {
  const xml = listFiles(MAIN_DIRECTORY, '.xml').map(readText).join('\n');
  const references = [
    ...findAll(xml, /[">]@(\w+\/\w+)/g),
    ...findAll(kotlin, /\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/')),
  ];
  const resources = listResources();

  // AppCompat provides the abc_ resources.
  expect(
    references.filter(
      name => !resources.includes(name) && !name.includes('/abc_'),
    ),
  ).toEqual([]);
});

test("opts the app's theme out of forced dark mode", () => {
  const [resources] = readXml(
    `${RESOURCE_DIRECTORY}/values/styles.xml`,
  ).resources;
  const appTheme = resources.style.find(style => style.name === 'AppTheme');

  expect(appTheme?.item).toContainEqual(
    expect.objectContaining({
      name: 'android:forceDarkAllowed',
      '#text': false,
    }),
  );
});

test('loads the bundled fonts', () => {
  const fontPaths = findAll(kotlin, /"(fonts\/.+)"/g).map(
    name => `assets/${name}`,
  );

  expect(fontPaths).toEqual(
    Object.values(FONT_FAMILIES).map(family => `assets/fonts/${family}.ttf`),
  );
  expect(listFiles('assets/fonts', '.ttf')).toEqual(
    expect.arrayContaining(fontPaths),
  );
});

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('takes the %s colours from the design tokens', (themeName, tokens) => {
  const [resources] = readXml(
    `${RESOURCE_DIRECTORY}/values/colors.xml`,
  ).resources;
  const colors = resources.color
    .filter(color => color.name.startsWith(`${themeName}_`))
    .map(color => [
      color.name
        .slice(themeName.length + 1)
        .replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
      color['#text'],
    ]);

  expect(colors).not.toEqual([]);
  expect(tokens).toMatchObject(Object.fromEntries(colors));
});
