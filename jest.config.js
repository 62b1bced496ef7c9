process.env.TZ = 'UTC';

/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@noble',
  '@scure',
  '@tanstack/(react-table|table-core|react-store|store)',
  'kysely/',
  'uuid',
];

const commonConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

function buildIgnorePatterns(packages) {
  return [`/node_modules/(?!${packages.join('|')})`, '/node_modules/@react-native/babel-preset/'];
}

const BABEL_PRESETS = ['expo/internal/babel-preset'];

function createScreenProject(platform, testMatch) {
  // jest-expo's own transform omits React Compiler, with which the app is bundled.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const transform = ['babel-jest', { presets: BABEL_PRESETS, caller }];
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.[jt]sx?$': transform, '\\.mjs$': transform },
    transformIgnorePatterns: buildIgnorePatterns([...TRANSFORMED_PACKAGES, 'immer', 'lucide-react-native']),
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.js'],
  };
}

module.exports = {
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: BABEL_PRESETS }] },
      transformIgnorePatterns: buildIgnorePatterns(TRANSFORMED_PACKAGES),
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpPropertyTests.js'],
    },
    createScreenProject('ios', ['<rootDir>/{src,test}/**/*.test.tsx']),
    createScreenProject('android', ['<rootDir>/test/acceptance/*.test.tsx']),
  ],
};
