// Creates databases on the PostgreSQL server that DATABASE_URL or the PG* variables name.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** Applies the defaults of psql, which node-postgres lacks: the local socket and the OS user. */
function getServerUrl() {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) {
    return new URL(DATABASE_URL);
  }

  const socketDirectory = SOCKET_DIRECTORIES.find(path => existsSync(`${path}/.s.PGSQL.${PGPORT}`));
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  const parameters = new URLSearchParams({ host, port: PGPORT, user: PGUSER });
  return new URL(`postgres:///${process.env.PGDATABASE ?? ''}?${parameters}`);
}

function getDatabaseUrl(databaseName) {
  const url = getServerUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

function describeFailure(error, { host, port, user }) {
  if (error.syscall || error instanceof AggregateError) {
    return (
      `PostgreSQL is not running at ${host}:${port}. Start it ("sudo service postgresql start" ` +
      'or "brew services start postgresql"), or set DATABASE_URL to a running server.'
    );
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `PostgreSQL role "${user}" may not create databases. Run: ALTER ROLE "${user}" CREATEDB;`;
  }
  if (error.code?.startsWith('28') || error.message.includes('SASL')) {
    return (
      `PostgreSQL at ${host}:${port} refused the login of "${user}" (${error.message}). ` +
      `Create the role ("sudo -u postgres createuser --createdb ${user}"), ` +
      'or set PGUSER and PGPASSWORD, or DATABASE_URL.'
    );
  }
  return error.message;
}

async function executeStatement(databaseName, statement) {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    throw new Error(describeFailure(cause, client), { cause });
  } finally {
    await client.end();
  }
}

function createDatabase(databaseName) {
  const identifier = pg.escapeIdentifier(databaseName);
  return executeStatement(
    'postgres',
    `create database ${identifier} template template0 encoding 'UTF8'`,
  );
}

/** Creates the development database when it is missing, and returns its URL. */
export async function ensureDevelopmentDatabase() {
  const databaseName = decodeURIComponent(getServerUrl().pathname.slice(1)) || 'hourwell_dev';
  try {
    await executeStatement(databaseName, 'select 1');
  } catch (error) {
    if (error.cause.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    await createDatabase(databaseName);
  }
  return getDatabaseUrl(databaseName);
}

async function dropDatabase(name) {
  try {
    await executeStatement('postgres', `drop database ${name} with (force)`);
  } catch (error) {
    if (error.cause.code !== INSUFFICIENT_PRIVILEGE_CODE) {
      throw error;
    }
    // Only a superuser can force out an autovacuum worker, which a plain drop cancels.
    await executeStatement('postgres', `drop database ${name}`);
  }
}

export async function createTemporaryDatabase() {
  const name = `hourwell_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(name);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => dropDatabase(name),
  };
}
