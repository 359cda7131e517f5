import { readFileSync } from 'node:fs';

const swc = JSON.parse(
  readFileSync(new URL('backend/.swcrc', import.meta.url), 'utf8'),
);

const api = (database) => ({
  displayName: `api-${database}`,
  roots: ['<rootDir>/backend/test'],
  globals: { DATABASE_KIND: database },
  globalSetup: '<rootDir>/backend/test/support/make-templates.js',
  globalTeardown: '<rootDir>/backend/test/support/drop-templates.js',
  transform: {
    'backend/src/.+\\.js$': ['@swc/jest', { ...swc, swcrc: false }],
  },
});

export default {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'rules', roots: ['<rootDir>/rules/test'], transform: {} },
    api('embedded'),
    ...(process.env.TEST_DATABASE_URL ? [api('postgres')] : []),
  ],
};
