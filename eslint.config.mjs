import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Forbids the files that match `files` to import from the given directories. */
function restrictImports(files, directories) {
  const patterns = ['dev', 'device/native', ...directories].map(directory => ({
    regex: `^[./]+/${directory}(/|$)`,
    message: `${files} must not depend on ${directory}/.`,
  }));
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import each icon from lucide-react-native/icons/<name>.',
    },
  ];
  return {
    files: [files],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths, patterns },
      ],
    },
  };
}

export default defineConfig(
  {
    ignores: ['**/build/', 'android/', 'ios/', 'server/', '**/*.generated.ts'],
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // A Playwright fixture declares its dependencies by destructuring, and names its callback `use`.
  {
    files: ['e2e/**'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_' },
      ],
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  restrictImports('src/**', []),
  restrictImports('src/services/**', ['screens', 'components', 'navigation']),
  restrictImports('src/{components,device,i18n,redux,themes,utils}/**', [
    'screens',
    'services',
    'navigation',
  ]),
);
