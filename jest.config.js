// The app never calls fetch, so Node's is left in place for the tests' own use.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function phone(platform) {
  const { watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    cacheDirectory: '<rootDir>/.cache/jest',
    setupFiles: [...preset.setupFiles, '<rootDir>/src/testing/setUpPhone.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/failOnConsoleError.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^uuid$': '<rootDir>/node_modules/uuid/dist/cjs-browser/index.js',
    },
  };
}

module.exports = {
  projects: [phone('ios'), phone('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
};
