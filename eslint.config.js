const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHARED = ['lib', 'types', 'locales'];
const PRESENTATION = ['components', 'theme', 'assets', ...SHARED];
const STATE = ['contexts', 'services', 'store', ...SHARED];

/** The top-level directories that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['screens', 'hooks', ...STATE, ...PRESENTATION],
  screens: ['hooks', 'contexts', 'store', ...PRESENTATION],
  hooks: STATE,
  contexts: STATE,
  services: ['theme', 'assets', ...SHARED],
  store: SHARED,
  components: PRESENTATION,
  theme: [],
  assets: [],
  locales: ['lib', 'types'],
  lib: ['types'],
  types: [],
  functions: SHARED,
  scripts: ['functions', ...PRESENTATION],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: DIRECTORIES.filter((name) => name !== layer && !allowed.includes(name)).map(
    (name) => `./${name}`,
  ),
  message: 'See the import direction in docs/architecture.md.',
}));

// Barrel imports of these packages add hundreds of kilobytes to the first load.
const barrelImports = ['date-fns', 'zod', '@expo/vector-icons', '@expo-google-fonts/figtree'].map(
  (name) => ({ name, message: 'Import a subpath, such as date-fns/format or zod/v3.' }),
);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.run/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './index.ts', from: ['./dev', './test'] }] },
      ],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: barrelImports }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,screens,components,hooks,contexts,store,lib,types,locales,theme}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [{ regex: '^firebase', message: 'Only services/ imports Firebase.' }],
        },
      ],
    },
  },
  {
    files: ['{app,screens,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Color literals belong in theme/.',
        },
      ],
    },
  },
  { files: ['**/*.js', '{scripts,dev,test}/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
