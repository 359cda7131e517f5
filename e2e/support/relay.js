import { once } from 'node:events';
import { createServer, request as requestOf } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { WebSocket, WebSocketServer } from 'ws';
import { Leg } from './line.js';

// Socket.IO's frames: 42 is an event and 43 an acknowledgement, and the number after pairs them.
const FRAME = /^4([23])(\d*)(\[.*)$/s;
const ACCEPTED = '40';

// Chromium silently repeats a call whose connection closes before any answer, so this one breaks off midway.
const BROKEN_ANSWER = 'HTTP/1.1 502 Bad Gateway\r\nContent-Length: 1\r\n\r\n';

function pathOn(target, request) {
  if (request.headers.host !== target.host) throw new Error('Another host');
  return request.url.replace(target.origin, '');
}

async function relayCall(line, target, request, response) {
  const { method, headers, socket } = request;
  const breakOff = () => socket.writable && socket.end(BROKEN_ANSWER);
  const forget = line.onCut(breakOff);
  try {
    const path = pathOn(target, request);
    const sent = await buffer(request);
    const isJson = sent.length > 0 && headers['content-type']?.includes('json');
    const call = {
      name: `${method} ${path}`,
      body: isJson ? JSON.parse(sent) : undefined,
    };
    if (!(await line.carries(call, Leg.OUT))) return breakOff();
    const onward = requestOf(target, { method, path, headers });
    const [answer] = await once(
      onward.on('error', breakOff).end(sent),
      'response',
    );
    const bytes = await buffer(answer);
    if (!(await line.carries(call, Leg.BACK))) return breakOff();
    response.writeHead(answer.statusCode, answer.headers).end(bytes);
  } catch {
    breakOff();
  } finally {
    forget();
  }
}

/** Passes frames on in their order, so that a held one keeps back those behind it. */
function relayFrames(from, to, crosses) {
  let earlier = Promise.resolve();
  from.on('message', (data) => {
    const frame = String(data);
    earlier = Promise.all([crosses(frame), earlier]).then(
      ([crossed]) => crossed && to.send(frame),
    );
  });
  from.on('close', () => earlier.then(() => to.terminate()));
}

function joinSockets(line, app, server) {
  const asked = new Map();
  const crossesAs = (verb) => (frame) => {
    const [, type, id, json] = FRAME.exec(frame) ?? [];
    if (!type) return true;
    if (type === '3') return line.carries(asked.get(id), Leg.BACK);
    const [event, body] = JSON.parse(json);
    const call = { name: `${verb} ${event}`, body };
    asked.set(id, call);
    return line.carries(call, Leg.OUT);
  };
  server.on(
    'message',
    (frame) => String(frame).startsWith(ACCEPTED) && line.sockets.add(server),
  );
  server.on('close', () => line.sockets.delete(server));
  relayFrames(app, server, crossesAs('EMIT'));
  relayFrames(server, app, crossesAs('PUSH'));
}

const handshakes = new WebSocketServer({ noServer: true });

async function relaySocket(line, target, request, socket, head) {
  const breakOff = () => socket.destroy();
  socket.on('error', breakOff).on('close', line.onCut(breakOff));
  const path = pathOn(target, request);
  if (!(await line.carries({ name: `GET ${path}` }, Leg.OUT)))
    return breakOff();
  const server = new WebSocket(`ws://${target.host}${path}`);
  server.on('error', breakOff).on('open', () => {
    if (socket.destroyed) return server.terminate();
    handshakes.handleUpgrade(request, socket, head, (app) =>
      joinSockets(line, app.on('error', breakOff), server),
    );
  });
}

/** A proxy for one browser context, which reaches `serverUrl` over `line` and nothing else. */
export async function startRelay(line, serverUrl) {
  const target = new URL(serverUrl);
  const proxy = createServer({ keepAliveTimeout: 0 })
    .on('request', (...call) => relayCall(line, target, ...call))
    .on('upgrade', (request, socket, head) =>
      relaySocket(line, target, request, socket, head).catch(() =>
        socket.destroy(),
      ),
    )
    .on('connect', (request, socket) => {
      socket.write('HTTP/1.1 200 OK\r\n\r\n');
      proxy.emit('connection', socket);
    });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop() {
      line.cut();
      proxy.close().closeAllConnections();
    },
  };
}
