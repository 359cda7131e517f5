import { io } from 'socket.io-client';

/**
 * A caller of the HTTP API, for tests and benchmarks. It refreshes its token as the app does.
 * If the server has an `observer`, that is shown each answer and each socket.
 */
export class ApiClient {
  constructor(server, session = null) {
    this.server = server;
    this.session = session;
  }

  get id() {
    return this.session.user.id;
  }

  /** The same member, through another server. */
  at(server) {
    return new ApiClient(server, this.session);
  }

  /** Gives `{ status, body, headers }` whatever the status. */
  async send(method, path, body, headers = {}) {
    const first = await this.sendOnce(method, path, body, headers);
    if (first.status !== 401 || !this.session?.refreshToken) return first;
    const renewed = await this.sendOnce('POST', '/api/sessions/refresh', {
      refreshToken: this.session.refreshToken,
    });
    if (renewed.status !== 200) return first;
    Object.assign(this.session, renewed.body);
    return this.sendOnce(method, path, body, headers);
  }

  async sendOnce(method, path, body, headers = {}) {
    const isJson =
      body !== undefined &&
      typeof body !== 'string' &&
      !(body instanceof FormData);
    const url = new URL(path, this.server.url);
    const response = await fetch(url, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(this.session && {
          Authorization: `Bearer ${this.session.sessionToken}`,
        }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    const answer = {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes) : bytes,
    };
    this.server.observer?.onAnswer(method, url.pathname, answer);
    return answer;
  }

  /** Gives the body, and throws unless the call succeeded. */
  async call(method, path, body, headers) {
    const response = await this.send(method, path, body, headers);
    if (response.status < 300) return response.body;
    throw Object.assign(
      new Error(
        `${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`,
      ),
      response,
    );
  }

  get(path, query) {
    return this.call('GET', withQuery(path, query));
  }

  post(path, body, headers) {
    return this.call('POST', path, body, headers);
  }

  patch(path, body) {
    return this.call('PATCH', path, body);
  }

  /** Every entry of a list, by following its cursors. */
  async getAll(path, query = {}, betweenPages) {
    const entries = [];
    let cursor;
    do {
      const page = await this.get(path, { ...query, cursor });
      entries.push(...page.items);
      cursor = page.nextCursor;
      if (cursor) await betweenPages?.();
    } while (cursor);
    return entries;
  }

  /** An open socket. `heard` gathers `[event, payload]` for all that arrives. */
  async connect(options = { auth: { token: this.session?.sessionToken } }) {
    const socket = io(this.server.url, {
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      ...options,
    });
    this.server.observer?.onSocket(socket);
    socket.heard = [];
    socket.onAny((...event) => socket.heard.push(event));
    await new Promise((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject);
      // A refusal closes the socket too, just before it is reported.
      socket.io.once('close', (reason) =>
        setImmediate(() => reject(new Error(reason))),
      );
    });
    return socket;
  }
}

export function withQuery(path, query = {}) {
  const given = Object.entries(query).filter(([, value]) => value != null);
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}
