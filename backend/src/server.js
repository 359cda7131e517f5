import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import compression from 'compression';
import { CODE_SENDER, LogCodeSender } from './accounts/code-sender.js';
import { AppModule } from './app.module.js';
import { Clock } from './common/clock.js';
import { HttpAdapter } from './common/http-adapter.js';
import { jsonBody } from './common/json-body.js';
import { createLog, LOG, logRequests } from './common/log.js';
import { serveOpenApi } from './common/openapi.js';
import { OperatorError } from './common/operator-error.js';
import { Signer } from './common/secrets.js';
import { securityHeaders } from './common/security-headers.js';
import { Settings } from './common/settings.js';
import { trustProxies } from './common/trusted-proxies.js';
import { webBuild } from './common/web-build.js';
import { Database } from './database/database.js';
import { prepareDatabase } from './database/open-database.js';
import { openPhotoStore, PHOTO_STORE } from './media/photo-store.js';
import { LocalPaymentProvider } from './payments/local-provider.js';
import { PAYMENT_PROVIDER } from './payments/payment-provider.js';
import { serveSockets } from './realtime/socket-server.js';

const DRAIN_MS = 10_000;

/** Builds the app on an open database. `swaps` replaces the clock, the log or a local integration. */
export async function createServer(settings, database, swaps = {}) {
  const log = swaps.log ?? createLog(settings);
  const clock = swaps.clock ?? new Clock();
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
    [CODE_SENDER, swaps.codeSender ?? new LogCodeSender(log)],
  ]);

  const app = await NestFactory.create(module, new HttpAdapter(), {
    logger: false,
    bodyParser: false,
    abortOnError: false,
  });
  trustProxies(app, settings);
  app.set('etag', false);
  app.use(logRequests(log), securityHeaders(settings), webBuild());
  app.use('/api', keepOutOfCaches, tellTime(clock), compression(), jsonBody);
  serveOpenApi(app);
  const sockets = serveSockets(app);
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
      await sockets.close();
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
