import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import compression from 'compression';
import { AppModule } from './app.module.js';
import { Clock } from './common/clock.js';
import { createLog, LOG } from './common/log.js';
import { OperatorError } from './common/operator-error.js';
import { Signer } from './common/secrets.js';
import { Settings } from './common/settings.js';
import { Database } from './database/database.js';
import { prepareDatabase } from './database/open-database.js';
import { HttpAdapter } from './http/http.adapter.js';
import { jsonBody } from './http/json-body.js';
import { logRequests } from './http/log-requests.js';
import { MAP_FILE, openMapFile, serveMapFile } from './http/map-file.js';
import { serveOpenApi } from './http/openapi.js';
import { securityHeaders } from './http/security-headers.js';
import { trustProxies } from './http/trusted-proxies.js';
import { webBuild } from './http/web-build.js';
import { openPhotoStore, PHOTO_STORE } from './media/photo-store.js';
import { LocalPaymentProvider } from './payments/local-provider.js';
import { PAYMENT_PROVIDER } from './payments/payment-provider.js';
import { SocketAdapter } from './realtime/socket.adapter.js';

const DRAIN_MS = 10_000;

/** Builds the app on an open database. `swaps` replaces the clock, the log or a local integration. */
export async function createServer(settings, database, swaps = {}) {
  const log = swaps.log ?? createLog(settings);
  const clock = swaps.clock ?? new Clock();
  const mapFile = await openMapFile(settings);
  const module = AppModule.around([
    [Settings, settings],
    [Database, database],
    [Signer, await prepareDatabase(database, settings)],
    [LOG, log],
    [Clock, clock],
    [PHOTO_STORE, swaps.photoStore ?? (await openPhotoStore(settings))],
    [
      PAYMENT_PROVIDER,
      swaps.paymentProvider ?? new LocalPaymentProvider(database),
    ],
    [MAP_FILE, mapFile],
  ]);

  const app = await NestFactory.create(module, new HttpAdapter(), {
    logger: false,
    bodyParser: false,
    abortOnError: false,
  });
  trustProxies(app, settings);
  app.set('etag', false);
  app.use(logRequests(log), securityHeaders(settings));
  if (mapFile) serveMapFile(app, mapFile);
  app.use(webBuild());
  app.use('/api', keepOutOfCaches, tellTime(clock), compression(), jsonBody);
  serveOpenApi(app);
  app.useWebSocketAdapter(new SocketAdapter(app));
  await app.init();

  const http = app.getHttpServer();
  return {
    app,

    async listen() {
      await app.listen(settings.port, settings.host).catch((error) => {
        const cause =
          error.code === 'EADDRINUSE'
            ? 'Something else is using that PORT'
            : `Check HOST and PORT (${error.code})`;
        throw new OperatorError(
          `Cannot listen on ${settings.host}:${settings.port}. ${cause}.`,
        );
      });
      return http.address().port;
    },

    /** Lets requests under way finish first. The caller closes the database. */
    async close() {
      const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
      const giveUp = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
      await app.close();
      clearInterval(closeIdle);
      clearTimeout(giveUp);
    },
  };
}

function keepOutOfCaches(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

// Finer than the Date header, which a proxy may also replace.
const tellTime = (clock) => (request, response, next) => {
  response.setHeader('Server-Time', clock.now().toISOString());
  next();
};
