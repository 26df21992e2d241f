import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMemoryMailer } from '../../server/testing/memoryMailer.js';

/** Starts a loopback SMTP server whose `mailer` holds what it received. Port 0 picks a free one. */
export async function startSmtpServer(port = 0) {
  const mailer = createMemoryMailer();
  const pendingReplies = [];
  let pausedSubjectText = null;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, sendReply) {
      const email = await simpleParser(stream);
      await mailer.sendMail({ ...email, to: session.envelope.rcptTo[0].address });
      if (pausedSubjectText && email.subject.includes(pausedSubjectText)) {
        pendingReplies.push(sendReply);
      } else {
        sendReply();
      }
    },
  });
  // A killed client resets its connection, which is reported as an error of the server.
  smtpServer.on('error', () => {});

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    mailer,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    /** Leaves the sender of each e-mail whose subject contains `subjectText` without a reply. */
    pauseReplies(subjectText) {
      pausedSubjectText = subjectText;
    },
    resumeReplies() {
      pausedSubjectText = null;
      pendingReplies.splice(0).forEach(sendReply => sendReply());
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
