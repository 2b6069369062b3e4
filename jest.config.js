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

module.exports = {
  testTimeout: 60_000,
  projects: [
    defineNodeProject('unit', ['models', 'lib', 'services']),
    {
      ...defineNodeProject('server', ['server', 'integration', 'dev']),
      globalSetup: '<rootDir>/test/support/require-postgres.ts',
    },
  ],
};
