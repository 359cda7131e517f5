import { buildServer, install } from './set-up.js';

await install();
await buildServer();
const { drill, PARTS } = await import('../bench/drill.js');

const known = Object.keys(PARTS);
const chosen = process.argv.length > 2 ? process.argv.slice(2) : known;
if (chosen.some((name) => !known.includes(name))) {
  console.error(`The parts are: ${known.join(', ')}.`);
  process.exit(1);
}
process.exit((await drill(chosen)) ? 0 : 1);
