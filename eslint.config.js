const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

const layerZones = [
  { target: ['./app', './src', './index.tsx'], from: ['./dev', './__tests__', './scripts'] },
  { target: './src/shared', from: ['./app', './src/features', './src/shell'] },
  { target: './src/features', from: ['./app', './src/shell'] },
  { target: './src/shared/domain', from: ['./src/shared/lib', './src/shared/ui'] },
  { target: './src/shared/lib', from: './src/shared/ui' },
  {
    target: './src/shared/ui',
    from: './src/shared/lib',
    except: ['./i18n', './hooks', './navigation.ts'],
  },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
];

const HERMES_MESSAGE = 'Hermes lacks this, although Node and Chromium have it.';
const hermesProperties = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const hermesSyntax = {
  selector: 'Property[key.name=/^(notation|signDisplay)$/]',
  message: HERMES_MESSAGE,
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'artifacts/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**', 'src/**', 'dev/**'],
    rules: {
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', hermesSyntax],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm or showToast.' },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import one icon; the index bundles them all.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'document',
        'window',
        'parseFloat',
      ],
    },
  },
  {
    files: ['src/shared/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|zod$|date-fns/)',
              message: 'The domain imports only zod and date-fns.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        hermesSyntax,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The domain takes `today` as a parameter.',
        },
      ],
    },
  },
]);
