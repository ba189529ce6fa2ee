import pg from 'pg';
import { SetupError } from './SetupError.mjs';

const CONNECT_TIMEOUT_MS = 10_000;

async function connectToMaintenanceDatabase(databaseUrl) {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `PostgreSQL at ${url.host} is not usable (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  }
  return client;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function dropDatabase(databaseUrl) {
  const client = await connectToMaintenanceDatabase(databaseUrl);
  try {
    const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}

/** Creates the database that databaseUrl names if it is missing. With reset, drops it first. */
export async function prepareDatabase(databaseUrl, { reset }) {
  if (reset) {
    await dropDatabase(databaseUrl);
  }
  const databaseName = getDatabaseName(databaseUrl);
  const client = await connectToMaintenanceDatabase(databaseUrl);
  try {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
    }
  } finally {
    await client.end();
  }
}
