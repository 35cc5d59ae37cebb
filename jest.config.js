/** Packages that ship untranspiled code or only ES modules. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify/flash-list',
    '@gorhom',
    '@formatjs',
    '@noble',
    'p-queue',
    'p-timeout',
]

function createProject(platform, testMatch) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch,
        resolver: 'react-native-reanimated/jest/resolver',
        setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
        transformIgnorePatterns: [
            `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
    }
}

module.exports = {
    testTimeout: 90_000,
    projects: [
        createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
        createProject('android', [
            '<rootDir>/src/services/device/**/*.test.{ts,tsx}',
            '<rootDir>/test/acceptance/**/*.test.tsx',
        ]),
    ],
}
