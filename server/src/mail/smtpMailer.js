import nodemailer from 'nodemailer';

// Shorter than the app's 10 s request timeout, so that sign-in can report a mail outage.
const CONNECTION_TIMEOUT_MS = 4000;
const SOCKET_TIMEOUT_MS = 30_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    { from: mailFrom },
  );
}
