const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|e2e|bench|testing)/',
  message: 'Release code imports no development code.',
};
const NATIVE_IMPORTS = {
  regex: '^\\..*/native/',
  message: 'Only an entry point imports src/native.',
};
const SCREEN_IMPORTS = {
  regex: '^\\..*/(screens|navigation)/',
  message: 'Imports run from screens downwards.',
};
const SERVICE_IMPORTS = {
  regex: '^\\..*/services/|^axios$',
  message: 'Screens use queries and stores.',
};
const HOOK_IMPORTS = {
  regex: '^\\..*/(queries|stores|components)/',
  message: 'Services know nothing of React.',
};
const TABLE_IMPORTS = { regex: 'tables\\.js$|^drizzle-orm', message: 'Routes call services.' };
const IO_IMPORTS = {
  regex: '^(node:|react)|/(server|src)/',
  message: 'The domain package does no I/O.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const CLOCK_MESSAGE = 'Take the current time from the injected clock.';

module.exports = [
  { ignores: ['build/', 'coverage/', 'android/', 'ios/', 'vendor/'] },
  ...reactNativeConfig,
  js.configs.recommended,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      curly: 'error',
    },
  },
  {
    files: ['server/**', 'dev/**', 'e2e/**', 'bench/**', '*.config.*', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['web/**', 'dev/web/**'], languageOptions: { globals: globals.browser } },
  { files: ['e2e/phone/**', 'src/**/*.test.js'], languageOptions: { globals: globals.jest } },

  restrictImports(['index.js', 'web/**', 'server/src/**']),
  restrictImports(['src/**'], NATIVE_IMPORTS),
  restrictImports(['src/screens/**'], NATIVE_IMPORTS, SERVICE_IMPORTS),
  restrictImports(['src/{components,hooks}/**'], NATIVE_IMPORTS, SERVICE_IMPORTS, SCREEN_IMPORTS),
  restrictImports(['src/{queries,stores}/**'], NATIVE_IMPORTS, SCREEN_IMPORTS),
  restrictImports(['src/services/**'], NATIVE_IMPORTS, SCREEN_IMPORTS, HOOK_IMPORTS),
  restrictImports(['server/src/**/routes.js'], TABLE_IMPORTS),
  restrictImports(['domain/**'], IO_IMPORTS),
  {
    files: ['src/**', 'domain/**', 'server/src/**'],
    ignores: [...TEST_FILES, 'server/src/clock.js', 'src/native/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: CLOCK_MESSAGE,
        },
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: CLOCK_MESSAGE,
        },
      ],
    },
  },
];
