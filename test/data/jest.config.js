module.exports = {
  rootDir: '../..',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testMatch: ['<rootDir>/test/data/*.test.ts'],
  testTimeout: 120_000,
};
