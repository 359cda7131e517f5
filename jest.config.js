import { readFileSync } from 'node:fs';
import { WORKERS } from './testing/workers.js';

const { TEST_DATABASE_URL, TEST_S3_ENDPOINT } = process.env;
const swc = JSON.parse(
  readFileSync(new URL('backend/.swcrc', import.meta.url), 'utf8'),
);

const backend = {
  roots: ['<rootDir>/backend/test'],
  globalSetup: '<rootDir>/backend/test/support/make-templates.js',
  globalTeardown: '<rootDir>/backend/test/support/drop-templates.js',
  testEnvironment: '<rootDir>/backend/test/support/environment.js',
  setupFiles: ['<rootDir>/testing/thrift.js'],
  transform: {
    'backend/src/.+\\.js$': ['@swc/jest', { ...swc, swcrc: false }],
  },
};

const DATABASES = ['embedded', ...(TEST_DATABASE_URL ? ['postgres'] : [])];
// These show nothing more on a second database, so only the last one runs them.
const ON_ONE_DATABASE = ['/bad-input', '/fair-lane'];

const api = (database) => ({
  ...backend,
  displayName: `api-${database}`,
  globals: { DATABASE_KIND: database },
  testPathIgnorePatterns: [
    '/system/',
    ...(database === DATABASES.at(-1) ? [] : ON_ONE_DATABASE),
  ],
});

export default {
  // Only for a test that hangs. No test depends on the machine's speed.
  testTimeout: 600_000,
  maxWorkers: WORKERS,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'rules', roots: ['<rootDir>/rules/test'], transform: {} },
    {
      ...backend,
      displayName: 'system',
      roots: ['<rootDir>/backend/test/system'],
      testPathIgnorePatterns:
        TEST_DATABASE_URL && TEST_S3_ENDPOINT ? [] : ['several-servers'],
    },
    ...DATABASES.map(api),
  ],
};
