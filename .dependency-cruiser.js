const MODEL = ['math', 'fitting', 'project', 'analysis'];
const PURE = [...MODEL, 'presentation', 'formats'];

// What each folder of src may import besides itself.
const MAY_IMPORT = {
  math: [],
  fitting: ['math'],
  project: ['math', 'fitting/fit'],
  analysis: MODEL,
  presentation: [...MODEL, 'formats/reading/reading'],
  formats: [...MODEL, 'presentation'],
  storage: ['math', 'fitting/fit', 'project'],
  platform: [],
  state: [...PURE, 'storage', 'platform'],
  ui: ['formats/reading/parse-number', 'presentation/words/controls', 'presentation/light-inks'],
  screens: [...PURE, 'state', 'ui'],
  app: ['screens'],
  cli: [...PURE, 'storage/project-file'],
};

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
      name: `imports-of-${folder}`,
      severity: 'error',
      from: { path: `^src/${folder}/` },
      to: { path: '^src/', pathNot: `^src/(${[folder, ...allowed].join('|')})[/.]` },
    })),
    {
      name: 'pure-code-needs-no-phone',
      severity: 'error',
      from: { path: `^src/(${[...PURE, 'storage', 'cli'].join('|')})/` },
      to: { path: 'node_modules/(react|expo|@react-native|@shopify|valtio)' },
    },
    {
      name: 'node-only-in-cli',
      severity: 'error',
      from: { pathNot: '^src/cli/' },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: { doNotFollow: { path: 'node_modules' }, exclude: '\\.test\\.tsx?$', tsPreCompilationDeps: true },
};
