import { execFile } from 'node:child_process';

/** A file of the checkout, as a script would name it in an import. */
export const fromCheckout = (path) =>
  JSON.stringify(new URL(`../../../${path}`, import.meta.url).href);

/** Runs a module's source in a process of its own. `ended` gives `{ code, output }`. */
export function startScript(source) {
  let child;
  const ended = new Promise((resolve) => {
    child = execFile(
      process.execPath,
      ['--input-type=module', '--eval', source],
      (error, output) => resolve({ code: child.exitCode, output }),
    );
  });
  return { child, ended };
}
