import path from 'node:path';
import { lintFiles } from './lintFiles';

// Each pair is [importing file, imported file]. Importing files are unique and never imported.
const ALLOWED_IMPORTS = [
  ['index.js', 'src/services/module.js'],
  ['dev/a.js', 'src/lib/module.js'],
  ['src/navigation/a.js', 'src/screens/today/module.js'],
  ['src/screens/today/a.js', 'src/screens/today/module.js'],
  ['src/screens/today/b.js', 'src/components/module.js'],
  ['src/components/a.js', 'src/theme/tokens.js'],
  ['src/features/occurrences/a.js', 'src/features/schedules/module.js'],
  ['src/features/goals/a.js', 'src/features/categories/module.js'],
  ['src/features/reports/a.js', 'src/features/stats/module.js'],
  ['src/features/goals/aRepository.js', 'src/lib/module.js'],
  ['src/services/a.js', 'src/lib/calendarDate.js'],
];

const FORBIDDEN_IMPORTS = [
  ['src/screens/today/x.js', 'src/navigation/module.js'],
  ['src/screens/goals/x.js', 'src/screens/today/module.js'],
  ['src/components/x.js', 'src/screens/today/module.js'],
  ['src/features/stats/x.js', 'src/components/module.js'],
  ['src/hooks/x.js', 'src/features/stats/module.js'],
  ['src/lib/x.js', 'src/hooks/module.js'],
  ['src/theme/x.js', 'src/components/module.js'],
  ['src/features/schedules/x.js', 'src/features/occurrences/module.js'],
  ['src/features/journal/x.js', 'src/features/stats/module.js'],
  ['src/features/goals/xRepository.js', 'src/features/goals/module.js'],
  ['src/App.js', 'src/services/module.js'],
  ['src/hooks/y.js', 'src/services/module.js'],
  ['src/services/x.js', 'src/features/stats/module.js'],
  ['src/lib/y.js', 'dev/module.js'],
  ['src/lib/z.js', 'test/module.js'],
];

function buildSources([importingPath, importedPath]) {
  const relativePath = path.posix.relative(path.posix.dirname(importingPath), importedPath);
  return [
    [importingPath, `export { value } from './${relativePath}';`],
    [importedPath, 'export const value = 1;'],
  ];
}

let listViolatedRules;

beforeAll(() => {
  listViolatedRules = lintFiles({
    ...Object.fromEntries([...ALLOWED_IMPORTS, ...FORBIDDEN_IMPORTS].flatMap(buildSources)),
    'src/lib/first.js':
      "import { getSecond } from './second'; export const getFirst = () => getSecond;",
    'src/lib/second.js':
      "import { getFirst } from './first'; export const getSecond = () => getFirst;",
  });
});

test.each(ALLOWED_IMPORTS)('allows %s to import %s', (importingPath) => {
  expect(listViolatedRules(importingPath)).toEqual([]);
});

test.each(FORBIDDEN_IMPORTS)('forbids %s to import %s', (importingPath) => {
  expect(listViolatedRules(importingPath)).toEqual(['import/no-restricted-paths']);
});

test('forbids an import cycle', () => {
  expect(listViolatedRules('src/lib/first.js')).toEqual(['import/no-cycle']);
});
