const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

/** These packages publish ES modules, JSX or Flow, so Babel must transform them. */
const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@bam.tech',
  '@dr.pogodin',
  '@invertase',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@tanstack',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'unicode-segmenter',
  'uuid',
];

const sharedConfig = {
  rootDir,
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/mobile'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: {
    '^.+\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      { configFile: path.join(__dirname, 'babel.config.cjs') },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/mobile/support/setup.ts'],
};

module.exports = {
  rootDir,
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      testMatch: ['<rootDir>/test/mobile/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/mobile/native/'],
    },
    ...['ios', 'android'].map(platform => ({
      ...sharedConfig,
      displayName: platform,
      haste: {
        defaultPlatform: platform,
        platforms: ['android', 'ios', 'native'],
      },
      // Metro applies engine.io-client's `browser` field, which Jest ignores.
      moduleNameMapper: {
        '^(\\.{1,2}/(transports/)?(globals|polling-xhr|websocket))\\.node\\.js$':
          '$1.js',
      },
      testMatch: ['<rootDir>/test/mobile/native/*.test.{ts,tsx}'],
      setupFilesAfterEnv: [
        '<rootDir>/test/mobile/native/support/setup.ts',
        ...sharedConfig.setupFilesAfterEnv,
      ],
    })),
  ],
};
