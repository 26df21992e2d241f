/** Prints e-mails instead of sending them, and keeps the latest sign-in code of each address. */
export function createLoggingMailer() {
  const codeByEmail = new Map();

  return {
    codeByEmail,
    async sendMail({ to, subject, text }) {
      const code = text.match(/sign-in code is (\d{6})/)?.[1];
      if (code) {
        codeByEmail.set(to, code);
      }
      console.log(code ? `Sign-in code for ${to}: ${code}` : `E-mail to ${to}: ${subject}`);
    },
  };
}
