const PLATFORMS = ['ios', 'android'];
const ES_MODULE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    'uuid',
    'marked',
];

module.exports = {
    testTimeout: 60_000,
    // Without a limit a worker grows to about 2 GB, and can take too long to exit.
    workerIdleMemoryLimit: '700MB',
    projects: PLATFORMS.map((platform) => ({
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
        modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
        setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
        // As in the bundles, the app's own source goes through the React Compiler.
        transform: {
            '^(?!.*(node_modules|__tests__)).*/src/.*\\.tsx?$': [
                'babel-jest',
                {
                    caller: {
                        name: 'metro',
                        bundler: 'jest',
                        platform,
                        supportsReactCompiler: true,
                    },
                },
            ],
        },
        transformIgnorePatterns: [
            `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
            '/node_modules/@react-native/babel-preset/',
        ],
    })),
};
