const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@noble',
  // ESM-only dependencies of msw.
  'rettime',
  'until-async',
  '@open-draft',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Files that end in .test.ts need no React Native and run under Vitest.
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/setup/jest-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/jest-setup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${transformedPackages.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/setup/start-server.js',
  globalTeardown: '<rootDir>/test/setup/stop-server.js',
  testTimeout: 60_000,
  // The default leaves one core unused, which on two cores doubles the time.
  maxWorkers: 2,
};
