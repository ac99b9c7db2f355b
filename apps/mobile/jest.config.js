/** Flow, or code that needs a plugin of babel-preset-expo. The app's own code also goes through Babel, as in a build. */
const babelPackages = ['react-native', '@react-native', 'expo', '@expo'];

/** Plain ESM or TypeScript, which esbuild converts several times as fast. */
const esbuildPackages = [
  '@noble',
  '@react-navigation',
  'lucide-react-native',
  'react-native-(gesture-handler|reanimated|screens|svg|worklets)',
  'standard-navigation',
  // Dependencies of msw.
  '@open-draft',
  'rettime',
  'until-async',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Files that end in .test.ts need no React Native and run under Vitest.
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    // test/screens.test.tsx runs these files. Select one with `-t capture.test`.
    testPathIgnorePatterns: ['<rootDir>/test/screens/'],
    testEnvironment: '<rootDir>/test/setup/jest-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/jest-setup.js'],
    transform: {
      [`/node_modules/(${esbuildPackages.join('|')})/.+\\.m?[jt]sx?$`]: '<rootDir>/test/setup/esbuild-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...babelPackages, ...esbuildPackages].join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // Looking up a global in Jest's sandbox is slow.
    sandboxInjectedGlobals: ['Array', 'Error', 'Object'],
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
