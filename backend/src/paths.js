import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// This file and its built form in dist/server are both two levels below the package.
const inPackage = (path) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const VERSION = JSON.parse(
  readFileSync(inPackage('package.json'), 'utf8'),
).version;
export const MIGRATIONS_DIR = inPackage('dist/migrations');
export const VOCABULARY_DIR = inPackage('dist/server/vocabulary');
export const WEB_DIR = inPackage('dist/web');
