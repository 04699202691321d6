const fs = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Import boundaries

// A layer imports only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'features', 'hooks', 'lib'];

// The topics that each base topic may import. Any topic not listed here builds on the rest.
const BASE_TOPIC_DEPENDENCIES = {
  categories: [],
  streaks: [],
  schedules: ['categories', 'streaks'],
  completions: ['categories', 'streaks', 'settings'],
  journal: ['categories', 'streaks'],
  goals: ['categories', 'streaks'],
  settings: ['categories', 'streaks'],
  occurrences: ['categories', 'streaks', 'schedules', 'completions', 'settings'],
};

function listSubdirectories(directory) {
  return fs
    .readdirSync(path.join(__dirname, directory), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** Within `parent`, the files matching `target` may import only from `allowedPaths`. */
function createZone(target, parent, allowedPaths) {
  return {
    target,
    from: parent,
    except: allowedPaths,
    message: `Within ${parent}/, ${target} may import only: ${allowedPaths.join(', ')}.`,
  };
}

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => {
    const allowedPaths = layer === 'lib' ? ['lib'] : [...LAYERS.slice(index), 'theme'];
    return createZone(`src/${layer}`, 'src', allowedPaths);
  }),
  ...listSubdirectories('src/screens').map((area) =>
    createZone(`src/screens/${area}`, 'src/screens', [area]),
  ),
  ...Object.entries(BASE_TOPIC_DEPENDENCIES).map(([topic, dependencies]) =>
    createZone(`src/features/${topic}`, 'src/features', [topic, ...dependencies]),
  ),
  createZone('src/**/*Repository.js', 'src', ['lib']),
  createZone('src/theme', 'src', ['theme']),
  createZone('src/services', 'src', ['services', 'lib/calendarDate.js', 'theme/tokens.js']),
  { target: 'src/*.js', from: 'src/services', message: 'Only an entry imports src/services.' },
  { target: ['index.js', 'src'], from: ['dev', 'test'], message: 'The release omits this path.' },
];

// Restricted APIs

const HERMES_MESSAGE = 'Hermes lacks this API, although Node and Chromium have it.';
const NETWORK_MESSAGE = 'The app makes no network requests.';
const ENVIRONMENT_MESSAGE = 'src/ has no environment switches. Pass a fake from dev/ instead.';

const RESTRICTED_GLOBALS = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
    name,
    message: NETWORK_MESSAGE,
  })),
  { name: 'crypto', message: `${HERMES_MESSAGE} Use services.createId.` },
  { name: 'alert', message: 'Use a react-native-paper dialog.' },
  { name: '__DEV__', message: ENVIRONMENT_MESSAGE },
];

const RESTRICTED_PROPERTIES = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
  ...['globalThis', 'global', 'window'].flatMap((object) =>
    RESTRICTED_GLOBALS.map(({ name, message }) => ({ object, property: name, message })),
  ),
  { property: 'sendBeacon', message: NETWORK_MESSAGE },
  { property: 'absoluteFillObject', message: 'React Native removed it. Use absoluteFill.' },
  {
    property: 'withExclusiveTransactionAsync',
    message: 'It opens a second connection, on which foreign keys are off.',
  },
];

const RESTRICTED_SYNTAX = [
  {
    selector: 'Property[key.name="fontWeight"], JSXAttribute[name.name="fontWeight"]',
    message: 'Each weight of a custom font is its own family. Set fontFamily.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: ENVIRONMENT_MESSAGE,
  },
];

const RESTRICTED_IMPORTS = [
  {
    regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    message: 'Metro does not tree-shake. Import a subpath.',
  },
  { regex: '^react-native$', importNames: ['Alert'], message: 'Use a react-native-paper dialog.' },
  { regex: '^(axios|expo/fetch)$', message: NETWORK_MESSAGE },
  { regex: '^expo-background-task$', message: 'Its tasks run only while a network is available.' },
];

const DEVICE_MODULE_IMPORTS = {
  regex:
    '^(expo$|expo-(?!(font|linear-gradient|status-bar)$)|@react-native-community/datetimepicker)',
  message: 'Only src/services imports device modules. Use the injected services.',
};

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results', '**/.expo']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-imports': [
        'error',
        { patterns: [...RESTRICTED_IMPORTS, DEVICE_MODULE_IMPORTS] },
      ],
    },
  },
  {
    files: ['index.js', 'src/services/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: RESTRICTED_IMPORTS }] },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js', 'scripts/**/*.js', 'test/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
]);
