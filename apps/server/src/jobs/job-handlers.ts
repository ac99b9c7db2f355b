import { issueSignInCode } from '../features/accounts/sign-in-codes';
import { purgeCompany } from '../features/erasure/delete-company';
import { deleteFiles } from '../features/erasure/erase-memo';
import { createDailyCheckpoints, timestampCheckpoint } from '../features/evidence/checkpoints';
import { sendMail } from '../features/mail/mail-queue';
import { processVersion } from '../features/media/process-version';
import { renderPreview } from '../features/media/renditions';
import { sendPush } from '../features/notifications/send-push';
import { removeExpiredData } from '../features/operations/remove-expired-data';
import { generateReport } from '../features/reports/generate-report';
import { deliverWebhook } from '../features/webhooks/deliver-webhook';
import type { Services } from '../services';
import type { JobName } from './job-definitions';

/** A job can run more than once, so every handler is idempotent or harmless to repeat. */
export const jobHandlers = {
  processFile: processVersion,
  processRecording: processVersion,
  renderPreview,
  issueSignInCode,
  sendMail,
  sendPush,
  deliverWebhook,
  generateReport,
  createDailyCheckpoints,
  timestampCheckpoint,
  deleteFiles,
  purgeCompany,
  removeExpiredData,
} satisfies Record<JobName, (services: Services, payload: never) => Promise<void>>;

export type JobPayload<Name extends JobName> = Parameters<(typeof jobHandlers)[Name]>[1];
