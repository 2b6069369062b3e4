const moduleNameMapper = { '^~/(.*)$': '<rootDir>/$1' };

function defineNodeProject(displayName, directories) {
  return {
    displayName,
    moduleNameMapper,
    testEnvironment: 'node',
    roots: ['<rootDir>/test'],
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: {
      '\\.ts$': [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
  };
}

/** Libraries that ship untranspiled source or only ES modules. */
const TRANSPILED_PACKAGES =
  '@?react-native|@?expo|@rn-primitives|@shopify|lucide-react-native|nativewind|standard-navigation';

function definePhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/components/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineNodeProject('unit', ['models', 'lib', 'services', 'providers']),
    {
      ...defineNodeProject('server', ['server', 'integration', 'dev']),
      globalSetup: '<rootDir>/test/support/require-postgres.ts',
    },
    definePhoneProject('ios'),
    definePhoneProject('android'),
    defineNodeProject('release', ['release']),
  ],
};
