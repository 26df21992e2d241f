import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMemoryMailer } from '../../server/testing/memoryMailer.js';

/** Starts a loopback SMTP server whose `mailer` holds what it received. Port 0 picks a free one. */
export async function startSmtpServer(port = 0) {
  const mailer = createMemoryMailer();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const email = await simpleParser(stream);
      await mailer.sendMail({ ...email, to: session.envelope.rcptTo[0].address });
      callback();
    },
  });

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    mailer,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
