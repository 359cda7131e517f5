// Preloaded into a server, which then stands still once its port is open. A signal from outside might come too late.
const { log } = console;
console.log = (line) => {
  log(line);
  if (line.includes(' is ready at '))
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
};
