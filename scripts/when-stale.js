import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

function fingerprint(inputs) {
  const hash = createHash('sha256');
  const add = (path) => {
    const full = join(ROOT, path);
    if (statSync(full).isDirectory())
      readdirSync(full)
        .sort()
        .forEach((name) => add(join(path, name)));
    else hash.update(path).update(readFileSync(full));
  };
  inputs.forEach(add);
  return hash.digest('hex');
}

const stampOf = (outputs) => join(ROOT, outputs[0], '.made-from');

export const markFresh = ({ inputs, outputs }) =>
  writeFileSync(stampOf(outputs), fingerprint(inputs));

/** Runs `make` unless its outputs exist and were made from these very inputs. The stamp is kept in the first output. */
export async function whenStale({ doing, inputs, outputs }, make) {
  const stamp = stampOf(outputs);
  const current = fingerprint(inputs);
  const present = outputs.every((output) => existsSync(join(ROOT, output)));
  if (present && existsSync(stamp) && readFileSync(stamp, 'utf8') === current)
    return;

  // On standard error, so that `npm pack` prints its file name alone.
  console.error(`${doing}…`);
  rmSync(stamp, { force: true });
  await make();

  writeFileSync(stamp, current);
}
