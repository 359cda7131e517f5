// These packages ship as ES modules, which Jest needs compiled.
const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'p-limit',
  'yocto-queue',
  'uuid',
  'libphonenumber-js',
];

// As the preset has it, and as in the real bundles: with the React Compiler, which leaves packages alone.
const babelFor = (caller) => [
  'babel-jest',
  {
    caller: {
      name: 'metro',
      bundler: 'jest',
      supportsReactCompiler: true,
      ...caller,
    },
    plugins: ['@babel/plugin-transform-dynamic-import'],
  },
];

const on = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  // Set here, since Testing Library restarts the fake clock each time that it loads.
  fakeTimers: { now: Date.parse('2027-01-07T12:00Z') },
  setupFiles: ['<rootDir>/test/support/native-modules.js'],
  transform: {
    '/node_modules/.+\\.[jt]sx?$': babelFor({ platform, isNodeModule: true }),
    '\\.[jt]sx?$': babelFor({ platform }),
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
});

module.exports = { projects: [on('ios'), on('android')], testTimeout: 600_000 };
