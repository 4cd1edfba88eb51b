import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

function decodeBody(source) {
  const bodyIndex = source.indexOf('\r\n\r\n');
  const body = source.slice(bodyIndex).trim();
  const encoding = source.slice(0, bodyIndex).match(/Content-Transfer-Encoding: (\S+)/)[1];
  if (encoding === 'base64') return Buffer.from(body, 'base64').toString();
  return decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('=', '%'));
}

/** A loopback SMTP server for the test file. It refuses the next `refusalCount` recipients. */
export async function startSmtpInbox() {
  const inbox = { messages: [], refusalCount: 0 };
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, session, callback) {
      if (inbox.refusalCount === 0) return callback();
      inbox.refusalCount -= 1;
      callback(Object.assign(new Error(`Mailbox ${address} is busy`), { responseCode: 450 }));
    },
    async onData(stream, { envelope }, callback) {
      const from = envelope.mailFrom.address;
      const to = envelope.rcptTo[0].address;
      inbox.messages.push({ from, to, text: decodeBody(await text(stream)) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));
  return Object.assign(inbox, { url: `smtp://127.0.0.1:${listener.address().port}` });
}
