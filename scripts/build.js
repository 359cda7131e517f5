import { buildServer, buildWeb } from './set-up.js';

await buildServer();
await buildWeb();
