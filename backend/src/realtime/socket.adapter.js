import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import { LOG } from '../common/log.js';
import { Database } from '../database/database.js';
import { MAX_BODY_BYTES } from '../http/json-body.js';

// PostgreSQL takes a notification only if it is shorter than 8,000 bytes.
const LARGEST_NOTIFICATION = 7999;

/** Serves the gateways on the app's port. Servers that share a PostgreSQL relay their events through it. */
export class SocketAdapter extends IoAdapter {
  constructor(app) {
    super(app);
    this.database = app.get(Database);
    this.log = app.get(LOG);
  }

  createIOServer(port) {
    return super.createIOServer(port, {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_BODY_BYTES,
      adapter:
        !this.database.embedded &&
        createAdapter(this.database.pool, {
          payloadThreshold: LARGEST_NOTIFICATION,
          errorHandler: (err) => this.log.warn({ err }, 'socket relay'),
        }),
    });
  }
}
