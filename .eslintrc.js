const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**'],
  message: 'src/ must work with dev/, test/ and scripts/ deleted.',
};
const NATIVE_IMPORTS = {
  group: ['**/native/**', '!@react-navigation/**'],
  message: 'Only index.js imports src/native. Use the injected services.',
};
const INTERFACE_IMPORTS = {
  group: [
    'react',
    'react-native*',
    '**/screens/**',
    '**/components/**',
    '**/context/**',
    '**/hooks/**',
    '**/navigation/**',
  ],
  message: 'Imports point one way: screens, services, engine, language.',
};
const SERVICE_IMPORTS = {
  group: ['**/services/**', 'yup', 'node:*'],
  message: 'The engine bundle runs without services, libraries or Node.',
};
const ENGINE_IMPORTS = {
  group: ['**/engine/**'],
  message: 'src/language does not depend on the engine.',
};
const HOST_GLOBALS = [
  'console',
  'document',
  'fetch',
  'localStorage',
  'navigator',
  'process',
  'window',
  'XMLHttpRequest',
];
const ENGINE_HOST_GLOBALS = [
  ...HOST_GLOBALS,
  'Buffer',
  'Date',
  'Intl',
  'setInterval',
  'setTimeout',
  'TextDecoder',
  'TextEncoder',
];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android/', '/ios/', '/build/', '/coverage/'],
  rules: {
    // Editor flags and binary models are bit fields.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['dev/**', 'scripts/**'], env: { browser: true, node: true } },
    {
      files: ['src/**'],
      rules: {
        ...restrictImports(DEV_IMPORTS, NATIVE_IMPORTS),
        'no-restricted-globals': ['error', ...HOST_GLOBALS],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'src/ does not test for the web platform.',
          },
        ],
      },
    },
    {
      files: ['src/services/**'],
      rules: restrictImports(DEV_IMPORTS, NATIVE_IMPORTS, INTERFACE_IMPORTS),
    },
    {
      files: ['src/engine/**', 'src/language/**'],
      rules: { 'no-restricted-globals': ['error', ...ENGINE_HOST_GLOBALS] },
    },
    {
      files: ['src/engine/**'],
      rules: restrictImports(
        DEV_IMPORTS,
        NATIVE_IMPORTS,
        INTERFACE_IMPORTS,
        SERVICE_IMPORTS,
      ),
    },
    {
      files: ['src/language/**'],
      rules: restrictImports(
        DEV_IMPORTS,
        NATIVE_IMPORTS,
        INTERFACE_IMPORTS,
        SERVICE_IMPORTS,
        ENGINE_IMPORTS,
      ),
    },
  ],
};
