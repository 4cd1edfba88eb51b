import { createTransport } from 'nodemailer';

const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function createMailer({ smtpUrl, from }) {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS_MS });
  return {
    async sendMail({ to, subject, text }) {
      try {
        // As an object, the address is not parsed as a list of recipients.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch ({ code, responseCode = 'none' }) {
        // The server's reply can quote the recipient, which must stay out of logs and job errors.
        throw new Error(`SMTP delivery failed with ${code}, response code ${responseCode}.`);
      }
    },
  };
}
