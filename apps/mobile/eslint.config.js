const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const PRODUCTION_IMPORT_RESTRICTIONS = {
  paths: [
    {
      name: 'dayjs/plugin/timezone',
      message:
        'The plugin passes on Node but is wrong on Hermes: 1.11 returns UTC, and 1.12 relies on formatToParts, which mislabels "GMT+1" on iOS. Use src/domain/time.',
    },
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'The barrel adds 2 MB to the bundle. Import lucide-react-native/icons/<name>.',
    },
  ],
  patterns: [{ group: ['**/dev/**'], message: 'Production code must not import from dev/.' }],
};

/** Restricts the imports of `files` to the production rules plus `forbiddenGroup`. */
function restrictImports(files, forbiddenGroup = []) {
  const layerPatterns = forbiddenGroup.map((pattern) => ({
    group: [pattern],
    allowTypeImports: true,
    message: 'Imports point one way: routes → features → services, UI and domain.',
  }));
  const { paths, patterns } = PRODUCTION_IMPORT_RESTRICTIONS;
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths, patterns: [...patterns, ...layerPatterns] },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/public/', 'ios/', 'android/', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The compiler already checks what these slow rules check.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  restrictImports(['index.tsx', 'app/**', 'src/**']),
  restrictImports(
    ['src/{components,config,hooks,i18n,platform,services,theme}/**'],
    ['**/features/**'],
  ),
  restrictImports(
    ['src/domain/**'],
    ['react', 'react-native*', 'expo*', '**/features/**', '**/services/**', '**/components/**'],
  ),
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'DisplayNames', message: HERMES_MESSAGE },
        { object: 'AbortSignal', property: 'timeout', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/theme/**', '**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
]);
