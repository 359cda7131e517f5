const PING_INTERVAL_MS = 25_000;

/**
 * Stands where a WebSocket would be under the real Socket.IO client, and answers
 * in the server's frames. Once `dead`, it drops everything and reports nothing,
 * as a link over a network that has gone does.
 */
export class FakeWebSocket {
  static opened = [];
  /** Gives the acknowledgement for an event from the app. */
  static onEvent = () => ({});

  dead = false;

  constructor() {
    FakeWebSocket.opened.push(this);
    const handshake = {
      sid: 'link',
      upgrades: [],
      pingInterval: PING_INTERVAL_MS,
      pingTimeout: 20_000,
      maxPayload: 102_400,
    };
    setTimeout(() => this.onopen());
    this.push(`0${JSON.stringify(handshake)}`);
    this.pings = setInterval(() => this.push('2'), PING_INTERVAL_MS);
  }

  push(data) {
    setTimeout(() => this.dead || this.onmessage({ data }));
  }

  send(frame) {
    if (this.dead) return;
    if (frame.startsWith('40')) this.push('40{"sid":"socket"}');
    const [, id, event] = /^42(\d+)(.*)$/s.exec(frame) ?? [];
    if (!event) return;
    const answer = FakeWebSocket.onEvent(...JSON.parse(event));
    this.push(`43${id}${JSON.stringify([answer])}`);
  }

  close() {
    this.dead = true;
    clearInterval(this.pings);
  }
}
