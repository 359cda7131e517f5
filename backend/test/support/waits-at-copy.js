// Preloaded into a backup. As its copy begins it says so, and does nothing more until its input ends.
import { spawnSync } from 'node:child_process';
import { watch, writeSync } from 'node:fs';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) {
  const watcher = watch(process.env.DATA_DIR, (event, name) => {
    if (!name.includes('copy')) return;
    watcher.close();
    writeSync(1, 'Copying');
    // Node cannot wait for its own input without going on with other work.
    spawnSync('cat', { stdio: 'inherit' });
  });
}
