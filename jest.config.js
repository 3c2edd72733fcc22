const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rn-primitives',
  '@shopify/flash-list',
  '@gorhom',
  '@rapideditor',
  'nativewind',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
  '@bacons/text-decoder',
  '@streamparser',
  'victory-(?!vendor)',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  testTimeout: 180_000,
  // Also keeps tests in worker processes on a small machine, so a pending UI timer cannot delay the exit.
  workerIdleMemoryLimit: '2GB',
  transform: { '^.+\\.mjs$': 'babel-jest' },
  // Same entry points as Metro. Worklets in the CommonJS builds capture the whole react-native namespace.
  moduleNameMapper: {
    '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src/index',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};
