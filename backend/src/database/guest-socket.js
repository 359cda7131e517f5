import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const TICKS = 15;
// The protocol's "ready for a query" message, when no transaction is open.
const NO_TRANSACTION = Buffer.from('Z\0\0\0\x05I');

/**
 * Relays other processes to the embedded engine. An open transaction has the
 * engine to itself, so a guest that falls silent in one, as a suspended command
 * does, is cut off. Silence is counted in ticks, which stop while a query runs.
 */
export async function serveGuests({ path, enginePath, stalledAfterMs }) {
  const server = createServer((guest) => {
    const engine = connect(enginePath);
    let [lastSaid, silentTicks] = [NO_TRANSACTION, 0];
    const watch = setInterval(() => {
      silentTicks += 1;
      if (silentTicks > TICKS && !lastSaid.equals(NO_TRANSACTION)) hangUp();
    }, stalledAfterMs / TICKS);
    function hangUp() {
      clearInterval(watch);
      guest.destroy();
      engine.destroy();
    }

    guest.on('data', (bytes) => {
      silentTicks = 0;
      engine.write(bytes);
    });
    engine.on('data', (bytes) => {
      silentTicks = 0;
      lastSaid = Buffer.concat([lastSaid, bytes]).subarray(
        -NO_TRANSACTION.length,
      );
      guest.write(bytes);
    });
    for (const side of [guest, engine])
      side.on('error', hangUp).on('close', hangUp);
  });
  await once(server.listen(path), 'listening');
  return server;
}
