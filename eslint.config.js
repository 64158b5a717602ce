import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_SOURCE = ['./api', './components', './app'];

// Each folder may import only from the rows below its own.
const LAYERS = {
  api: [
    ['billing', 'device', 'drafts'],
    ['store'],
    ['search'],
    ['definitions'],
    ['providers'],
    ['words'],
    ['lexicon'],
    ['text', 'order'],
  ],
  components: [
    ['shell'],
    ['settings', 'workspace'],
    ['search', 'history', 'favourites', 'upgrade', 'backup', 'crash'],
    ['results'],
    ['word'],
    ['saved'],
    ['i18n'],
    ['ui'],
    ['theme'],
    ['data'],
  ],
};

const oneWayZones = Object.entries(LAYERS).flatMap(([root, layers]) =>
  layers.flatMap((layer, depth) =>
    layer.flatMap((folder) =>
      layers
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => ({
          target: `./${root}/${folder}`,
          from: `./${root}/${other}`,
          message: 'See LAYERS in eslint.config.js.',
        })),
    ),
  ),
);

export default defineConfig([
  globalIgnores(['dist', 'build', 'bundle', '.expo', 'test-results', 'ios', 'android']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './api', from: ['./components', './app'], message: 'Imports run app → components → api.' },
            { target: './components', from: './app', message: 'Imports run app → components → api.' },
            ...oneWayZones,
            { target: './components/ui', from: './components/data', message: 'ui imports only theme.' },
            { target: APP_SOURCE, from: ['./scripts', './tests'], message: 'The app ships without these.' },
          ],
        },
      ],
    },
  },
  {
    files: ['api/**'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'JSXElement', message: 'JSX belongs in components.' }] },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: ['components/theme/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Take colours from the theme.' },
      ],
    },
  },
  { files: ['scripts/**', 'tests/**', '*.js', '*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], ignores: ['tests/e2e/**'], languageOptions: { globals: globals.jest } },
]);
