const MODEL = ['steps', 'geometry', 'survey'];
const PURE = [...MODEL, 'messages', 'readers', 'figures', 'writers'];

// What each folder of src may import besides itself.
const MAY_IMPORT = {
  steps: [],
  geometry: ['steps'],
  survey: ['steps', 'geometry'],
  messages: [...MODEL, 'readers/reading'],
  readers: MODEL,
  figures: [...MODEL, 'messages'],
  writers: [...MODEL, 'messages', 'figures'],
  storage: MODEL,
  platform: [],
  state: [...PURE, 'storage', 'platform'],
  ui: ['readers/parse-number'],
  screens: [...PURE, 'state', 'ui'],
  app: ['screens'],
  cli: PURE,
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
