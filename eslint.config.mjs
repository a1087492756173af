import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks'];

/** For each directory of src/, the directories that it may import types from but no values. */
const APP_LAYERS = {
  components: ['screens', 'navigation', 'store', 'api'],
  hooks: ['screens'],
  store: [...UI_DIRECTORIES, 'theme'],
  api: [...UI_DIRECTORIES, 'theme', 'store'],
  services: ['screens', 'navigation', 'hooks', 'store'],
  domain: [...UI_DIRECTORIES, 'theme', 'store', 'api', 'services'],
  theme: [...UI_DIRECTORIES, 'store', 'api', 'services', 'domain'],
  lib: [...UI_DIRECTORIES, 'theme', 'store', 'api', 'services', 'domain'],
};

const SERVER_SHARED_DIRECTORIES = ['http', 'database', 'jobs', 'lib'];

const devImportPattern = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)/',
  message: 'Release code must not import dev or test code.',
};

const appImportPatterns = [
  devImportPattern,
  { regex: '^\\..*/native/', message: 'Only entry points import services/native.' },
  { regex: '^(react-native-web|react-dom|node:)', message: 'A phone does not have this module.' },
  { regex: '^date-fns$', message: 'Import by subpath: Metro does not tree-shake.' },
];

const pureImportPattern = {
  regex: '^(react|@react|@reduxjs|axios)',
  message: 'domain/ and lib/ hold pure functions.',
};

const browserOnlyGlobals = [
  ...['window', 'document', 'location', 'navigator', 'history', 'localStorage', 'sessionStorage'],
  ...['crypto', 'structuredClone', 'Buffer', 'TextDecoder'],
];

const propertiesMissingInHermes = [
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
  { property: 'toSorted' },
];

const clockSelectors = [
  { selector: "NewExpression[callee.name='Date'][arguments.length=0]" },
  { selector: "CallExpression[callee.object.name='Date'][callee.property.name='now']" },
].map(entry => ({ ...entry, message: 'Read the time from the injected clock.' }));

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

function createLayerConfig([layer, forbiddenLayers]) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: `${layer}/ must not depend on ${forbiddenLayers.join(', ')}.`,
  };
  const purityPatterns = ['domain', 'lib'].includes(layer) ? [pureImportPattern] : [];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: restrictImports(...appImportPatterns, layerPattern, ...purityPatterns),
  };
}

export default defineConfig(
  globalIgnores([
    '{android,ios,build,coverage,playwright-report,test-results}/',
    'server/dist/',
    'src/api/generated.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.ts', '.tsx', '.js'],
          extensionAlias: { '.js': ['.ts', '.js'] },
        }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,test}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/exhaustive-deps': 'error', 'react-hooks/rules-of-hooks': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(...appImportPatterns),
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', ...browserOnlyGlobals],
      'no-restricted-properties': [
        'error',
        ...propertiesMissingInHermes.map(entry => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        ...clockSelectors,
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'src/ is written for phones only.',
        },
      ],
    },
  },
  Object.entries(APP_LAYERS).map(createLayerConfig),
  {
    files: ['server/src/**'],
    ignores: TEST_FILES,
    rules: restrictImports(devImportPattern),
  },
  {
    files: ['server/src/*/*.ts'],
    ignores: [...TEST_FILES, '**/*.table.ts', `server/src/{${SERVER_SHARED_DIRECTORIES}}/**`],
    rules: restrictImports(devImportPattern, {
      regex: `^\\.\\./(?!(${SERVER_SHARED_DIRECTORIES.join('|')})/)[\\w-]+/(?!.*\\.(service|dto)\\.js$)`,
      allowTypeImports: true,
      message: 'Use another feature through its service or DTOs.',
    }),
  },
  {
    files: ['server/src/**/*.controller.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '\\.table\\.js$', message: 'Controllers call services.' }] },
      ],
    },
  },
);
