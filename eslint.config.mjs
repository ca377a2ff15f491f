import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-webview',
];

const ICON_BARREL_RESTRICTION = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds every icon to the bundle.',
};

const DEVELOPMENT_CODE_RESTRICTION = {
  group: ['**/dev/**', '**/__tests__/**', '**/e2e/**', '**/server/**'],
  message: 'The phone app imports no development, test or server code.',
};

const UNSUPPORTED_INTL_APIS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'output', 'server', 'src/types/openapi.ts']),
  reactNativeConfig,
  {
    files: ['**/*.mts'],
    languageOptions: { parser: typescriptEslint.parser },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-void': 'off',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [ICON_BARREL_RESTRICTION], patterns: [DEVELOPMENT_CODE_RESTRICTION] },
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_INTL_APIS.map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
        { property: 'formatToParts', message: 'Hermes on iOS does not implement it.' },
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...NATIVE_PACKAGES.map(name => ({ name, message: 'Only src/native may import it.' })),
      ],
    },
  },
);
