import { buildServer, buildWeb, markInstalled } from './set-up.js';

if (['ci', 'install'].includes(process.env.npm_command)) markInstalled();
await buildServer();
await buildWeb();
