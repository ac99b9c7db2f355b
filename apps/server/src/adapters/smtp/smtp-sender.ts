import { createTransport } from 'nodemailer';
import type { MailSender } from '../mail-sender';

const DEFAULT_TIMEOUT_MS = 30_000;

/** A 5xx reply to RCPT TO is permanent. Any other failure may come from an outage or a wrong setting. */
function isRecipientRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpSender(smtpUrl: string, senderAddress: string): MailSender {
  // With a URL, nodemailer reads all of its options from the query string.
  const url = new URL(smtpUrl);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(DEFAULT_TIMEOUT_MS));
  }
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
