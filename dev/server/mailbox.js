import { once } from 'node:events';
import { createServer } from 'node:http';
import { DEMO_LOGINS } from '../demo/people.js';

/** Serves the latest sign-in codes of the demo logins, for one-tap sign-in. */
export async function startMailbox({ codeByEmail }, { host, port }) {
  const server = createServer((req, res) => {
    const entries = DEMO_LOGINS.map(({ email }) => [email, codeByEmail.get(email)]);
    res.setHeader('Content-Type', 'application/json');
    res.end(JSON.stringify(Object.fromEntries(entries)));
  });
  await once(server.listen(port, host), 'listening');
}
