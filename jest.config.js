// Packages that publish untranspiled or ESM-only sources.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@bam.tech',
  'expo[^/]*',
  '@expo',
  'd3-array',
  'internmap',
  'rettime',
  'until-async',
  '@open-draft'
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

// These run once per platform, over mocked native modules.
const PHONE_SPECS = ['**/src/platform/**/*.spec.js', '**/*.spec.jsx']

export default {
  testTimeout: 120_000,
  // The default is the core count minus 1, which doubles the duration on two cores.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['**/*.spec.js', ...PHONE_SPECS.map(pattern => `!${pattern}`)]
    },
    ...['ios', 'android'].map(platformName => ({
      ...sharedConfig,
      displayName: platformName,
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: PHONE_SPECS,
      haste: { defaultPlatform: platformName, platforms: [platformName, 'native'] },
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: [
        '<rootDir>/test/phone/removeMissingBuiltIns.js',
        '<rootDir>/test/phone/nativeModules/setup.js'
      ]
    }))
  ]
}
