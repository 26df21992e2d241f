import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from '../../server/testing/constants.js';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));

/** Runs `node server/src/main.js` on a free loopback port. `logLines` collects its output. */
export async function startReleaseServer(environment) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, ...TEST_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const logLines = [];

  const url = await new Promise((resolve, reject) => {
    child.once('exit', code => reject(new Error(`The server exited with code ${code}.`)));
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('Server is listening')) {
        resolve(JSON.parse(line).url);
      }
    });
  });

  /** Returns the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  return { url, pid: child.pid, logLines, stop };
}
