const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A layer imports only from the layers before it.
const LAYERS = [
    'utils',
    'models',
    'data',
    'services',
    'stores',
    'theme',
    'hooks',
    'components',
    'screens',
    'navigation',
];
const APP_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'playwright.config.ts'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
    LAYERS.slice(layerIndex + 1).map((higherLayer) => ({
        target: `./src/${layer}`,
        from: `./src/${higherLayer}`,
        except: higherLayer === 'navigation' ? ['./types.ts'] : [],
    })),
);

const restrictedImportPaths = [
    ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/plus-jakarta-sans'].map((name) => ({
        name,
        message: 'Import by subpath: the root import bundles the whole package.',
    })),
    { name: 'expo/fetch', message: NETWORK_MESSAGE },
];

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
    expoConfig,
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        extends: [{ rules: typescriptEslint.configs.recommendedTypeChecked.at(-1).rules }],
        languageOptions: { parserOptions: { project: './tsconfig.json' } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/no-misused-promises': [
                'error',
                { checksVoidReturn: { attributes: false } },
            ],
        },
    },
    {
        files: APP_FILES,
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        {
                            target: ['./src', './App.tsx', './index.ts'],
                            from: ['./dev', './test', './e2e', './benchmark', './scripts'],
                        },
                    ],
                },
            ],
            'no-restricted-imports': ['error', { paths: restrictedImportPaths }],
            'no-restricted-globals': [
                'error',
                ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
                ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
            ],
            'no-restricted-properties': [
                'error',
                ...[...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync'].map((property) => ({
                    property,
                    message: NETWORK_MESSAGE,
                })),
                { property: 'toSorted', message: HERMES_MESSAGE },
                { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
                { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
                { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
                {
                    // Iterator helpers, such as map.values().filter(...).
                    selector:
                        'MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
                    message: HERMES_MESSAGE,
                },
            ],
        },
    },
    {
        files: ['src/utils/**', 'src/models/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                { paths: restrictedImportPaths, patterns: ['react', 'react-native*', 'expo*'] },
            ],
        },
    },
]);
