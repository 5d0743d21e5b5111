const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'd3-',
  'internmap',
  'jose',
];
const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`];

const nodeBabelOptions = {
  configFile: false,
  presets: [require.resolve('@babel/preset-typescript')],
  plugins: [
    require.resolve('@babel/plugin-transform-export-namespace-from'),
    require.resolve('@babel/plugin-transform-dynamic-import'),
    require.resolve('@babel/plugin-transform-modules-commonjs'),
  ],
};

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    testPathIgnorePatterns: ['/node_modules/', '/src/services/device/'],
    transform: { '\\.(ts|js|mjs)$': ['babel-jest', nodeBabelOptions] },
    transformIgnorePatterns,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.ts'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    createNodeProject('services', ['src', 'dev', 'scripts']),
    createNodeProject('server', ['server']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
