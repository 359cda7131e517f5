import { randomUUID } from 'node:crypto';

/** Settings for a new bucket on a test store that takes this key pair. */
export const s3Settings = (endpoint) => ({
  S3_ENDPOINT: endpoint,
  S3_BUCKET: `nearlend-${randomUUID()}`,
  S3_ACCESS_KEY_ID: 'nearlend-test',
  S3_SECRET_ACCESS_KEY: 'nearlend-test-secret',
});
