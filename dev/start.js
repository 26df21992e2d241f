// `npm run dev`: starts the API with the demo organization, the desktop client and Metro.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { createServer as createViteServer } from 'vite';
import { DEMO_LOGINS } from './demo/people.js';
import { startDevelopmentServer } from './server/developmentServer.js';

const host = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? 3000);
const mailboxPort = port + 1;
const webPort = Number(process.env.WEB_PORT ?? 5173);
const metroPort = process.env.RCT_METRO_PORT ?? '8081';
const publicUrl = `http://${host}:${webPort}`;

async function startDesktopClient(apiUrl) {
  const viteServer = await createViteServer({
    configFile: fileURLToPath(new URL('../vite.config.mjs', import.meta.url)),
    root: fileURLToPath(new URL('web', import.meta.url)),
    clearScreen: false,
    server: {
      host,
      port: webPort,
      strictPort: true,
      proxy: {
        '/demo-codes': `http://${host}:${mailboxPort}`,
        '^/(?!app/)': { target: apiUrl, ws: true },
      },
    },
  });
  await viteServer.listen();
}

function startMetro() {
  const metro = spawn(
    'react-native',
    ['start', '--no-interactive', '--host', host, '--port', metroPort],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  metro.once('exit', exitCode => {
    if (exitCode) {
      console.error(`Metro exited with code ${exitCode}. Is port ${metroPort} in use?`);
    }
  });
  process.once('exit', () => metro.kill());
}

function printSummary(apiUrl) {
  const loginLines = DEMO_LOGINS.map(login => `  ${login.roleLabel.padEnd(20)}${login.email}`);
  console.log(`
Hourwell is running. Ctrl-C stops it.

  Desktop client      ${publicUrl}/app/
  API                 ${apiUrl}
  Metro               http://${host}:${metroPort}

Demo logins (one tap on the sign-in screen; sign-in codes also print here):

${loginLines.join('\n')}
`);
}

try {
  const server = await startDevelopmentServer({ host, port, mailboxPort, publicUrl });
  await startDesktopClient(server.url);
  startMetro();
  printSummary(server.url);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.stop().finally(() => process.exit()));
  }
} catch (error) {
  console.error(`\nHourwell could not start. ${error.message}\n`);
  process.exit(1);
}
