import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that collects each message with its recipients. */
export async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, finishMessage) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, source: await readText(stream) });
      finishMessage();
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
