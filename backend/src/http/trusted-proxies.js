import { BlockList, isIPv6 } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const isLoopback = (address) =>
  LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');

/** Only this machine can reach a loopback address, so any visitor from outside came through a proxy on it. */
export function trustProxies(app, { proxyHops }) {
  const http = app.getHttpServer();
  http.once('listening', () =>
    app.set(
      'trust proxy',
      proxyHops ?? (isLoopback(http.address().address) ? 1 : 0),
    ),
  );
}
