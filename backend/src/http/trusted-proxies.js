import { BlockList, isIPv6 } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const isLoopback = (address) =>
  LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');

const SIGNS_OF_A_PROXY = /^(x-forwarded-|forwarded$|x-real-ip$|via$)/;

export const isFromThisMachine = ({ socket, headers }) =>
  isLoopback(socket.remoteAddress ?? '') &&
  !Object.keys(headers).some((name) => SIGNS_OF_A_PROXY.test(name));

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
