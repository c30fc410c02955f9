const expo = require('eslint-config-expo/flat');

// Each place, and the places that it may import besides itself.
const MAY_IMPORT = {
  'index.ts': ['src/registerApp.tsx', 'src/services'],
  'src/registerApp.tsx': ['src/providers', 'src/services', 'src/i18n'],
  app: ['src/ui', 'src/providers'],
  'src/ui': ['src/hooks', 'src/i18n', 'src/core'],
  'src/hooks': ['src/providers', 'src/services', 'src/repositories', 'src/core'],
  'src/providers': ['src/services', 'src/repositories', 'src/core'],
  'src/services': ['src/repositories', 'src/db', 'src/core'],
  'src/repositories': ['src/db', 'src/core'],
  'src/db': ['src/core'],
  'src/i18n': ['src/core'],
  'src/core': [],
  server: ['src/core'],
};
const PLACES = [...Object.keys(MAY_IMPORT), 'dev', 'e2e', 'bench'];

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: PLACES.filter((place) => place !== target && !allowed.includes(place)),
}));

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  ...expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/core/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|@?expo)', message: 'Core rules stay pure.' }] },
      ],
    },
  },
];
