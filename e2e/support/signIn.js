import { createApiClient, getBody } from '../../server/testing/apiClient.js';

/** Signs in with the code that `mailer` receives, and returns the session token. */
export async function signInByEmail({ url, mailer }, email) {
  const client = createApiClient(url);
  await getBody(client.post('/auth/code', { email }));
  const code = await mailer.getSignInCode(email);
  return (await getBody(client.post('/auth/verify', { email, code }))).token;
}
