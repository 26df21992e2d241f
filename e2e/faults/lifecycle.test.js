import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent } from 'node:http';
import { connect } from 'node:net';
import { before, describe, it } from 'node:test';
import { createOrg } from '../../server/testing/factories/company.js';
import { punchIn, waitForLogLine } from './support/actions.js';
import { acquireMemberLock } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createInstallation } from './support/installation.js';

const installation = await createInstallation();
const { startServer } = installation;
const proxy = await startDatabaseProxy(installation.databaseUrl);

it('exits with the name of a missing setting', async () => {
  await assert.rejects(startServer({ AUTH_SECRET: '' }), /code 1: .*AUTH_SECRET is not set/);
});

describe('on SIGTERM with a punch in flight and an unused connection', () => {
  let response;
  let exitCode;

  before(async () => {
    const server = await startServer();
    const unusedSocket = connect(new URL(server.url).port, '127.0.0.1');
    const { admin } = await createOrg(server);
    const lock = await acquireMemberLock(installation, admin);

    async function stopDuringPunch() {
      await lock.waitForBlockedQueries(1);
      const exitPromise = server.stop();
      await once(unusedSocket, 'close');
      await lock.release();
      return exitPromise;
    }

    [response, exitCode] = await Promise.all([
      punchIn(admin).agent(new Agent({ keepAlive: true })),
      stopDuringPunch(),
    ]);
  });

  it('finishes the punch', () => {
    assert.equal(response.status, 201);
  });

  it('does not keep its connection alive', () => {
    assert.equal(response.headers.connection, 'close');
  });

  it('exits before the shutdown timeout', () => {
    assert.equal(exitCode, 0);
  });
});

describe('while PostgreSQL is unreachable', () => {
  let server;

  before(async () => {
    server = await startServer({ DATABASE_URL: proxy.url });
    proxy.stop();
    await waitForLogLine(server, 'Database connection failed');
  });

  it('exits cleanly on SIGTERM', async () => {
    assert.equal(await server.stop(), 0);
  });

  it('does not start, and names DATABASE_URL', async () => {
    await assert.rejects(startServer({ DATABASE_URL: proxy.url }), /code 1: .*DATABASE_URL/);
  });
});
