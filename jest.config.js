import { readFileSync } from 'node:fs';

const { TEST_DATABASE_URL, TEST_S3_ENDPOINT } = process.env;
const swc = JSON.parse(
  readFileSync(new URL('backend/.swcrc', import.meta.url), 'utf8'),
);

const backend = {
  roots: ['<rootDir>/backend/test'],
  globalSetup: '<rootDir>/backend/test/support/make-templates.js',
  globalTeardown: '<rootDir>/backend/test/support/drop-templates.js',
  transform: {
    'backend/src/.+\\.js$': ['@swc/jest', { ...swc, swcrc: false }],
  },
};

const api = (database) => ({
  ...backend,
  displayName: `api-${database}`,
  globals: { DATABASE_KIND: database },
  testPathIgnorePatterns: ['/system/'],
});

export default {
  testTimeout: 120_000,
  maxWorkers: '100%',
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
    api('embedded'),
    ...(TEST_DATABASE_URL ? [api('postgres')] : []),
  ],
};
