import { createTransport } from 'nodemailer';
import type { MailSender } from '../mail-sender';

const DEFAULT_TIMEOUT_MS = 30_000;
const AUTHENTICATION_REQUIRED_CODE = 530;

/** A 5xx reply to RCPT TO is permanent. Any other failure may come from an outage or a wrong setting. */
function isRecipientRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED_CODE;
}

export function createSmtpSender(smtpUrl: string, senderAddress: string): MailSender {
  // With a URL, nodemailer reads all of its options from the query string.
  const url = new URL(smtpUrl);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(DEFAULT_TIMEOUT_MS));
  }
  // Otherwise a password goes out in plain text whenever the server, or someone in between, does not offer STARTTLS.
  if (url.password && !url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport(url.href);

  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from: senderAddress, to: { name: '', address: mail.to } });
        return 'sent';
      } catch (error) {
        if (isRecipientRefusal(error)) return 'recipient-refused';
        throw error;
      }
    },
  };
}
