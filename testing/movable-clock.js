// Preloaded into a server process. Only its parent, through IPC, can move the time.
const realNow = Date.now;
let offset = 0;

Date.now = () => realNow() + offset;
process.on('message', (message) => {
  offset = message.offset;
  process.send('moved');
});
process.channel?.unref();
