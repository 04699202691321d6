import { lintFiles } from './lintFiles';

const FORBIDDEN_SOURCES = [
  ['[].toSorted();', 'no-restricted-properties'],
  ['Object.groupBy([], String);', 'no-restricted-properties'],
  ['Map.groupBy([], String);', 'no-restricted-properties'],
  ['new Intl.PluralRules();', 'no-restricted-properties'],
  ['new Intl.RelativeTimeFormat();', 'no-restricted-properties'],
  ['new Intl.ListFormat();', 'no-restricted-properties'],
  ['new Intl.Segmenter();', 'no-restricted-properties'],
  ['crypto.randomUUID();', 'no-restricted-globals'],
  ['globalThis.crypto.randomUUID();', 'no-restricted-properties'],
  ['StyleSheet.compose(StyleSheet.absoluteFillObject);', 'no-restricted-properties'],
  ["fetch('/');", 'no-restricted-globals'],
  ["globalThis.fetch('/');", 'no-restricted-properties'],
  ['new XMLHttpRequest();', 'no-restricted-globals'],
  ["new WebSocket('/');", 'no-restricted-globals'],
  ['export default (db) => db.withExclusiveTransactionAsync();', 'no-restricted-properties'],
  ["export default { fontWeight: 'bold' };", 'no-restricted-syntax'],
  ["export default (Platform) => Platform.OS === 'web';", 'no-restricted-syntax'],
  ['export default __DEV__;', 'no-restricted-globals'],
  ["export { Alert } from 'react-native';", 'no-restricted-imports'],
  ["import 'date-fns';", 'no-restricted-imports'],
  ["import '@expo/vector-icons';", 'no-restricted-imports'],
  ["import '@expo-google-fonts/dm-sans';", 'no-restricted-imports'],
  ["import 'expo';", 'no-restricted-imports'],
  ["import 'expo-haptics';", 'no-restricted-imports'],
  ["import '@react-native-community/datetimepicker';", 'no-restricted-imports'],
];

const ALLOWED_SOURCES = [
  "export { View } from 'react-native';",
  "import 'date-fns/format';",
  "import '@expo/vector-icons/MaterialCommunityIcons';",
  "import '@expo-google-fonts/dm-sans/400Regular';",
  "import 'expo-font';",
  "import 'expo-linear-gradient';",
  "import 'expo-status-bar';",
];

const COMPONENT_SOURCES = [...FORBIDDEN_SOURCES.map(([source]) => source), ...ALLOWED_SOURCES];

function getComponentPath(source) {
  return `src/components/module${COMPONENT_SOURCES.indexOf(source)}.js`;
}

let listViolatedRules;

beforeAll(() => {
  listViolatedRules = lintFiles({
    ...Object.fromEntries(COMPONENT_SOURCES.map((source) => [getComponentPath(source), source])),
    'src/services/haptics.js': "import 'expo-haptics';",
    'src/services/backgroundTask.js': "import 'expo-background-task';",
  });
});

test.each(FORBIDDEN_SOURCES)('forbids %s in a component', (source, expectedRule) => {
  expect(listViolatedRules(getComponentPath(source))).toEqual([expectedRule]);
});

test.each(ALLOWED_SOURCES)('allows %s in a component', (source) => {
  expect(listViolatedRules(getComponentPath(source))).toEqual([]);
});

test('allows a device module in a service', () => {
  expect(listViolatedRules('src/services/haptics.js')).toEqual([]);
});

test('forbids background tasks, which need a network, even in a service', () => {
  expect(listViolatedRules('src/services/backgroundTask.js')).toContain('no-restricted-imports');
});
