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

const on = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  // Set here, since Testing Library restarts the fake clock each time that it loads.
  fakeTimers: { now: Date.parse('2027-01-07T12:00Z') },
  setupFiles: ['<rootDir>/test/support/native-modules.js'],
  // As the preset has it, and with the React Compiler, as in the real bundles.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: {
          name: 'metro',
          bundler: 'jest',
          platform,
          supportsReactCompiler: true,
        },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
});

module.exports = { projects: [on('ios'), on('android')], testTimeout: 600_000 };
