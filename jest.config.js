const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' } };

// Whatever touches React Native runs once for each phone. Pure logic runs once.
const PHONE_TESTS =
  '<rootDir>/test/{acceptance,app,components,hooks,services/device}/**/*.test.ts?(x)';

function phoneProject(platform) {
  // The preset's first pattern lists the packages to compile. Bottom sheets and uuid need it too.
  const [packages, ...others] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
    testMatch: [PHONE_TESTS],
    moduleNameMapper: {
      '\\.db$': '<rootDir>/test/support/doubles/catalogueAsset.js',
      ...shared.moduleNameMapper,
      // Metro takes these from source too. Their CommonJS builds do not compile into sound worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [packages.replace('(?!(', '(?!(@gorhom|uuid|'), ...others],
  };
}

process.env.TZ = 'Europe/Rome';

module.exports = {
  // The first screen test of a cold run compiles the whole app.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{constants,locales,scripts,services,utils}/**/*.test.ts'],
      testPathIgnorePatterns: ['/services/device/'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
