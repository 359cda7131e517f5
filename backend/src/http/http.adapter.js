import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';
import { onBehalfOf } from '../common/caller.js';

// Longer than a proxy's usual 60 s, so that it never reuses a connection just as we close it.
const KEEP_ALIVE_MS = 75_000;

function subclassWith(Base, expressPrototype) {
  class Subclass extends Base {}
  Object.setPrototypeOf(Subclass.prototype, expressPrototype);
  return Subclass;
}

/**
 * Express swaps the prototype of each request and response, which makes V8 drop
 * its fast paths for them. Here they are born with that prototype.
 */
export class HttpAdapter extends ExpressAdapter {
  initHttpServer() {
    const express = this.getInstance();
    const Request = subclassWith(IncomingMessage, express.request);
    const Response = subclassWith(ServerResponse, express.response);
    Object.assign(express, {
      request: Request.prototype,
      response: Response.prototype,
    });
    this.httpServer = createServer(
      {
        IncomingMessage: Request,
        ServerResponse: Response,
        keepAliveTimeout: KEEP_ALIVE_MS,
      },
      // The guards fill the caller in.
      (request, response) => onBehalfOf({}, express, request, response),
    );
  }
}
