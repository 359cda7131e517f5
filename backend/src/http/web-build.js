import express from 'express';
import staticCompressed from 'express-static-gzip';
import { WEB_DIR } from '../paths.js';

export const CACHE_FOREVER = 'public, max-age=31536000, immutable';

const SERVER_PATH = /^\/(api|media|payouts)(\/|$)/;
const HASHED_NAME = /[.-][\da-f]{32}\./;

/** Serves the app's files, and its one page for every screen's address. */
export function webBuild() {
  const files = express.Router();
  files.use((request, response, next) => {
    if (request.method === 'GET' && !request.path.includes('.'))
      request.url = '/index.html';
    next();
  });
  files.use(
    staticCompressed(WEB_DIR, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders: (response, path) =>
          response.set(
            'Cache-Control',
            HASHED_NAME.test(path) ? CACHE_FOREVER : 'no-cache',
          ),
      },
    }),
  );
  return (request, response, next) =>
    SERVER_PATH.test(request.path) ? next() : files(request, response, next);
}
