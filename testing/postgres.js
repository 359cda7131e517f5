import { randomUUID } from 'node:crypto';
import pg from 'pg';

export async function runSql(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export const databaseUrl = (serverUrl, name) =>
  Object.assign(new URL(serverUrl), { pathname: name }).href;

/** A new database on the server at `serverUrl`: `{ name, url, drop }`. */
export async function createDatabase(serverUrl, template = 'template0') {
  const name = `nearlend_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return {
    name,
    url: databaseUrl(serverUrl, name),
    drop: () => runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
