import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from '../../server/testing/constants.js';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));

/**
 * Runs `node server/src/main.js` on a free loopback port. `logLines` collects its standard output
 * and standard error.
 */
export async function startReleaseServer(environment) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, ...TEST_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closePromise = once(child, 'close');
  const logLines = [];
  createInterface(child.stderr).on('line', line => logLines.push(line));

  const url = await new Promise((resolve, reject) => {
    child.once('close', code => {
      reject(new Error(`The server exited with code ${code}: ${logLines.join('\n')}`));
    });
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
    const [exitCode] = await closePromise;
    return exitCode;
  }

  return { url, pid: child.pid, logLines, stop };
}
