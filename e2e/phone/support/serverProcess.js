// Runs the server for a Jest test file, and answers its calls over IPC.
import { startIsolatedServer } from '../../../server/testing/isolatedServer.js';

const server = await startIsolatedServer();

const handlerByName = {
  createToken: server.createToken,
  setClock: server.clock.set,
  getSignInCode: server.mailer.getSignInCode,
  waitForEmail: server.mailer.waitForEmail,
};

process.on('message', async ({ id, name, parameters }) => {
  try {
    process.send({ id, result: await handlerByName[name](...parameters) });
  } catch (error) {
    process.send({ id, errorMessage: error.message });
  }
});
process.once('disconnect', server.stop);
process.send({ url: server.url });
