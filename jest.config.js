const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
/** Packages that are published only as ES modules or as untranspiled source. */
const ESM_PACKAGES = ['supercluster', 'kdbush'];
const NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@?firebase',
];

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

function createTransformer(caller) {
  return [
    'babel-jest',
    { caller, plugins: [require.resolve('./test/support/dynamicImportPlugin')] },
  ];
}

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    modulePathIgnorePatterns: ['<rootDir>/(\\.run|dist|(dev/)?functions/dist)/'],
    moduleNameMapper,
    transform: {
      [SOURCE_PATTERN]: createTransformer({ platform: 'web', isServer: true }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

function createScreensProject(displayName, { watchPlugins, ...preset }) {
  const transformer = createTransformer(preset.transform[SOURCE_PATTERN][1].caller);
  return {
    ...preset,
    ...createNodeProject(displayName, ['screens']),
    moduleNameMapper: { ...preset.moduleNameMapper, ...moduleNameMapper },
    transform: { ...preset.transform, [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...ESM_PACKAGES, ...NATIVE_PACKAGES].join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/libraryMocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit', ['unit']),
    createScreensProject('ios', iosPreset),
    createScreensProject('android', androidPreset),
    createNodeProject('server', ['server', 'rules']),
    createNodeProject('build', ['build']),
  ],
};
