// Packages that publish untranspiled or ESM-only sources.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*', '@react-native[^/]*', '@react-navigation', '@shopify/flash-list', '@bam.tech', 'expo[^/]*', '@expo',
  'd3-array', 'internmap', 'rettime', 'until-async', '@open-draft'
]

const sharedConfig = {
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/protocol', '<rootDir>/dev', '<rootDir>/test'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/', '<rootDir>/test/integration/'],
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.(ttf|png)$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`]
}

export default {
  testTimeout: 120_000,
  projects: [
    { ...sharedConfig, displayName: 'logic', testMatch: ['**/*.spec.js', '!**/src/platform/**'] },
    {
      ...sharedConfig,
      displayName: 'react-native',
      testMatch: ['**/*.spec.jsx', '**/src/platform/**/*.spec.js'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js']
    }
  ]
}
