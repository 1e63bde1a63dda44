const APP_PATHS = ['App.tsx', 'components', 'services', 'stylesheets'];
const TOOLING_PATHS = ['dev', 'bench', 'e2e', '__tests__'];
const SHARED_PATHS = ['models', 'translation'];

/** Forbids each path in `target` to import from any path in `from`. */
const importZones = [
  {
    target: [...APP_PATHS, ...SHARED_PATHS, 'index.js', 'server', 'scripts'],
    from: TOOLING_PATHS,
  },
  {
    target: [...APP_PATHS, ...SHARED_PATHS, 'index.js'],
    from: ['server', 'scripts'],
  },
  {target: [...SHARED_PATHS, 'server', 'scripts'], from: APP_PATHS},
  {target: 'models', from: 'translation'},
  {target: ['services', 'stylesheets'], from: ['components', 'App.tsx']},
  {target: ['App.tsx', 'components', 'dev'], from: 'services/native'},
  {target: ['services/*.ts', 'services/!(native)/**'], from: 'services/native'},
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: importZones}],
    'import/order': [
      'error',
      {alphabetize: {order: 'asc', caseInsensitive: true}},
    ],
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['__tests__/**', 'e2e/**'],
      env: {node: true, browser: true, es2022: true},
    },
  ],
};
