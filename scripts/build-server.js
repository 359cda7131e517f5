import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { transformFile } from '@swc/core';
import { build } from 'esbuild';
import { ROOT, run } from './run.js';

const at = (path) => join(ROOT, path);
const { dependencies } = JSON.parse(await readFile(at('package.json'), 'utf8'));

const decorators = {
  name: 'decorators',
  setup: ({ onLoad }) =>
    onLoad({ filter: /backend.src/ }, async ({ path }) => ({
      contents: (
        await transformFile(path, {
          configFile: at('backend/.swcrc'),
          swcrc: false,
        })
      ).code,
    })),
};

for (const output of ['dist/server', 'dist/migrations'])
  await rm(at(output), { recursive: true, force: true });
await run('prisma', ['generate'], { cwd: 'backend', quiet: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: [
    'backend/src/cli/nearlend.js',
    'backend/src/database/embedded-engine.js',
  ],
  entryNames: '[name]',
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  external: ['#prisma', ...Object.keys(dependencies)],
  plugins: [decorators],
});
await cp(at('backend/generated'), at('dist/server/prisma'), {
  recursive: true,
  filter: (path) =>
    !/\.d\.ts$|(edge|wasm-|browser|react-native)[^/]*$/.test(
      path.slice(ROOT.length),
    ),
});
await cp(at('backend/vocabulary'), at('dist/server/vocabulary'), {
  recursive: true,
});
await cp(at('backend/prisma/migrations'), at('dist/migrations'), {
  recursive: true,
});
