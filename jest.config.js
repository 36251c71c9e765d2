// Components and device adapters, as each phone platform loads them.
const platform = (name) => ({
  displayName: name,
  preset: `jest-expo/${name}`,
  testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/device/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/test/native/setup.ts'],
  // These ship as ES modules or as untranspiled source.
  transformIgnorePatterns: ['/node_modules/(?!@?react-native|@?expo|standard-navigation|d3-|internmap)'],
  transform: { '\\.mjs$': 'babel-jest' },
});

module.exports = { projects: [platform('ios'), platform('android')], testTimeout: 120_000 };
