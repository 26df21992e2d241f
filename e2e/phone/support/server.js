import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createManualClock } from '../../../dev/manualClock';
import { START_INSTANT } from '../../../server/testing/constants';

/**
 * Runs the real server in a child process for the calling test file, because Jest cannot load it.
 * The result works with the server's factories. `await server.clock.set()` moves the phone's clock too.
 */
export function setUpServer() {
  const localClock = createManualClock(START_INSTANT);
  const callbackById = new Map();
  let child;

  async function callServer(name, ...parameters) {
    const id = callbackById.size;
    const { result, errorMessage } = await new Promise(resolve => {
      callbackById.set(id, resolve);
      child.send({ id, name, parameters });
    });
    if (errorMessage) {
      throw new Error(errorMessage);
    }
    return result;
  }

  const server = {
    createToken: email => callServer('createToken', email),
    clock: {
      now: localClock.now,
      async set(instant) {
        await callServer('setClock', instant);
        localClock.set(instant);
      },
    },
    mailer: {
      getSignInCode: address => callServer('getSignInCode', address),
      waitForEmail: (address, subjectText) => callServer('waitForEmail', address, subjectText),
    },
  };

  beforeAll(async () => {
    child = fork(require.resolve('./serverProcess'), { execArgv: [] });
    server.url = await new Promise((resolve, reject) => {
      child.once('message', message => resolve(message.url));
      child.once('exit', code => reject(new Error(`The server exited with code ${code}.`)));
    });
    child.on('message', message => callbackById.get(message.id)(message));
  });
  beforeEach(() => server.clock.set(START_INSTANT));
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
}
