import { after, beforeEach } from 'node:test';
import { START_INSTANT } from './constants.js';
import { startIsolatedServer } from './isolatedServer.js';

/** Starts one server for the calling test file, and resets its clock before each test. */
export async function startTestServer() {
  const server = await startIsolatedServer();
  beforeEach(() => server.clock.set(START_INSTANT));
  after(server.stop);
  return server;
}
