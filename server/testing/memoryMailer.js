import { waitUntil } from './waitUntil.js';

export function createMemoryMailer() {
  const emails = [];

  /** Returns the latest e-mail to `address` whose subject contains `subjectText`. */
  function waitForEmail(address, subjectText) {
    return waitUntil(() =>
      emails.findLast(({ to, subject }) => to === address && subject.includes(subjectText)),
    );
  }

  return {
    emails,
    waitForEmail,
    async sendMail(email) {
      emails.push(email);
    },
    async getSignInCode(address) {
      const { text } = await waitForEmail(address, 'sign-in code');
      return text.match(/\d{6}/)[0];
    },
  };
}
