import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an SMTP server on loopback. While `isAvailable` is false it refuses every connection. */
export async function startSmtpInbox() {
  const inbox = { url: '', recipients: [], isAvailable: true, refusedConnectionCount: 0 };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onConnect(_session, callback) {
      await inbox.beforeGreeting?.();
      if (inbox.isAvailable) return callback();
      inbox.refusedConnectionCount += 1;
      callback(Object.assign(new Error('Service not available'), { responseCode: 421 }));
    },
    onData(stream, session, callback) {
      stream.resume().once('end', () => {
        inbox.recipients.push(session.envelope.rcptTo[0].address);
        callback();
      });
    },
  });
  // A killed server process resets its connection.
  smtpServer.on('error', () => undefined);
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  inbox.url = `smtp://127.0.0.1:${socketServer.address().port}`;
  return inbox;
}
