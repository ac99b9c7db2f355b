import type { MailState } from '@project-documentation/domain';
import type { Mail } from '../../adapters/mail-sender';
import type { Database } from '../../database/database';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';

/** Enqueues in the given transaction. A mail holds a code or a link, so its job's payload is encrypted. */
export async function enqueueMails(
  { mailSender, secrets }: Services,
  database: Database,
  mails: Mail[],
): Promise<MailState> {
  if (mails.length === 0) return 'none';
  if (!mailSender) return 'not_configured';
  for (const mail of mails)
    await enqueueJob(database, 'sendMail', { encryptedMail: await secrets.encryptText(JSON.stringify(mail)) });
  return 'queued';
}

export async function sendMail(
  { mailSender, secrets, logger }: Services,
  { encryptedMail }: { encryptedMail: string },
): Promise<void> {
  if (!mailSender) throw new Error('SMTP_URL is not set in this worker process');
  const outcome = await mailSender.sendMail(JSON.parse(await secrets.decryptText(encryptedMail)) as Mail);
  if (outcome === 'recipient-refused') logger.warn('the mail server permanently refused a recipient');
}
