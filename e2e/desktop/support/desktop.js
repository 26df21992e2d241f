import { after, afterEach } from 'node:test';
import { createTemporaryDatabase } from '../../../dev/server/database.js';
import { launchBrowser } from '../../support/browser.js';
import { startReleaseServer } from '../../support/releaseServer.js';
import { signInByEmail } from '../../support/signIn.js';
import { startSmtpServer } from '../../support/smtpServer.js';
import { clickButton, fillField } from './actions.js';

/** Starts the release server, SMTP and Chromium for a test file. `server` works with the factories. */
export async function startDesktop() {
  const browser = await launchBrowser();
  after(() => browser.close());
  afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
  const database = await createTemporaryDatabase();
  const smtpServer = await startSmtpServer();
  const { url, stop } = await startReleaseServer({
    DATABASE_URL: database.url,
    SMTP_URL: smtpServer.url,
  });
  after(async () => {
    await stop();
    await Promise.all([smtpServer.stop(), database.drop()]);
  });
  const { mailer } = smtpServer;
  const createToken = email => signInByEmail({ url, mailer }, email);

  /** Opens the app path `link` in a new browser profile, and signs in through the form. */
  async function openSignedInPage(email, link = '/') {
    const page = await browser.newPage({ timezoneId: 'UTC', locale: 'en-GB' });
    await page.goto(`${url}/app${link}`);
    await fillField(page, 'Work e-mail', email);
    await clickButton(page, 'Send code');
    await page.getByText('Check your e-mail').waitFor();
    await fillField(page, 'Code', await mailer.getSignInCode(email));
    await clickButton(page, 'Sign in');
    return page;
  }

  return { server: { url, mailer, createToken }, openSignedInPage };
}
