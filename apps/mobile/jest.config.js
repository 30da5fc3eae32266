const SOURCE = '\\.[jt]sx?$';

function project(os) {
  const { watchPlugins, ...preset } = require(`jest-expo/${os}/jest-preset`);
  const babel = (...presets) => [
    'babel-jest',
    {
      ...preset.transform[SOURCE][1],
      presets: ['babel-preset-expo', ...presets],
    },
  ];
  return {
    ...preset,
    displayName: os,
    testMatch: ['<rootDir>/tests/**/*.jest.js'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: {
      '/(apps/mobile|packages/ui)/src/.*\\.tsx$': babel('nativewind/babel'),
      '\\.css$': '<rootDir>/tests/support/css-transform.js',
      ...preset.transform,
      [SOURCE]: babel(),
    },
    transformIgnorePatterns: [
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|standard-navigation|nativewind|kysely|@shopify|p-limit|yocto-queue))',
    ],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 400_000,
};
