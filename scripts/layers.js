import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/**
 * Zones for ESLint's `import-x/no-restricted-paths`. Each entry of `layers` names what is in `parent`,
 * and may import only from later entries. Those that share an entry know nothing of each other.
 */
export function oneWay(parent, layers) {
  const rank = new Map(
    layers.flatMap((layer, index) =>
      [layer].flat().map((name) => [name, index]),
    ),
  );
  const unplaced = readdirSync(join(ROOT, parent), {
    withFileTypes: true,
  }).find((entry) => entry.isDirectory() && !rank.has(entry.name));
  if (unplaced)
    throw new Error(`Give ${parent}/${unplaced.name} a place in the layers.`);

  const pathOf = (name) => join(ROOT, parent, name);
  return [...rank]
    .map(([name, own]) => ({
      target: pathOf(name),
      from: [...rank.keys()]
        .filter((other) => other !== name && rank.get(other) <= own)
        .map(pathOf),
      message: 'Imports run one way, down the layers in eslint.config.js.',
    }))
    .filter(({ from }) => from.length > 0);
}
