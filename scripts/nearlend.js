import { setUp } from './set-up.js';

await setUp();
await import(new URL('../dist/server/nearlend.js', import.meta.url));
