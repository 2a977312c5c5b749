const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports point down these lists. Features on one row do not import each other.
const layers = [['app'], ['features'], ['ui'], ['services'], ['core']];
const features = [
  ['home', 'settings'],
  ['classroom', 'family'],
  ['tasks', 'challenge', 'worksheets', 'pond'],
  ['practice'],
  ['progress'],
  ['profiles'],
  ['account'],
];

const layerZones = layers.slice(1).map(([layer], row) => ({
  target: `src/${layer}`,
  from: layers.slice(0, row + 1).map(([above]) => `src/${above}`),
  message: 'Imports point down: app, features, ui, services, core.',
}));

const featureZones = features.flatMap((names, row) =>
  names.flatMap((name) => {
    const folders = (rows) =>
      rows.flat().flatMap((other) => (other === name ? [] : [`src/features/${other}`]));
    return [
      {
        target: ['src/app', ...folders(features.slice(0, row))],
        from: `src/features/${name}`,
        except: ['./index.ts'],
        message: 'Reach a feature through its index.ts.',
      },
      {
        target: folders(features.slice(row)),
        from: `src/features/${name}`,
        message: 'A feature imports only the features below it.',
      },
    ].filter((zone) => zone.target.length > 0);
  }),
);

const zones = [
  ...layerZones,
  ...featureZones,
  {
    target: 'src/ui',
    from: 'src/services',
    except: ['./clock', './errors', './sound', './haptics'],
  },
  { target: 'functions', from: 'src', except: ['./core'] },
];
const shipsNoTooling = { target: ['src', 'functions'], from: ['dev', 'test', 'bench'] };
const tests = ['**/__tests__/**', 'test/**', 'bench/**'];
const readsNoDate = {
  selector: [
    'MemberExpression[object.name="Date"][property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
  ].join(),
  message: "A device's date can be wrong. Ask services/clock, and hand the time to core.",
};

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', 'functions/lib', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The type checker covers these, without parsing every library again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['{src,functions}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...zones, shipsNoTooling] }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/services/server/firebase/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?firebase', message: 'Only services/server/firebase imports the SDK.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/services/clock/index.ts'],
    rules: { 'no-restricted-syntax': ['error', readsNoDate] },
  },
  {
    files: ['src/{app,features}/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        readsNoDate,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in ui/.',
        },
        {
          selector: 'Property[key.name=/^font(Size|Family)$/]',
          message: 'Type styles live in ui/.',
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Core takes a seed.' },
      ],
    },
  },
]);
