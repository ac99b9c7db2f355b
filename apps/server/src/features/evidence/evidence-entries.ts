import { evidenceGuideTranslations } from '@project-documentation/translations/evidence-guide';
import { and, eq, lte } from 'drizzle-orm';
import { auditEvents, checkpoints, type AuditEventRow } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { computeSha256 } from '../accounts/secrets';
import { formatHistoryLine } from '../audit/append-audit-event';
import type { ZipEntry } from '../export/zip-stream';
import { listUsers } from '../users/list-users';
import { createCheckpoint, timestampCheckpoint } from './checkpoints';
import { VERIFY_SCRIPT } from './verify-script';

export const EVIDENCE_PATHS = {
  guide: 'GUIDE.txt',
  script: 'verify.sh',
  history: 'history.jsonl',
  users: 'users.json',
  checkpoints: 'checkpoints',
  checksums: 'SHA256SUMS',
};

function toHistoryLine(event: AuditEventRow): string {
  return event.nonce === null ? `${JSON.stringify({ erased: event.hash })}\n` : formatHistoryLine(event);
}

function listCheckpointEntries({ number, content, timestampResponse }: typeof checkpoints.$inferSelect): ZipEntry[] {
  const basePath = `${EVIDENCE_PATHS.checkpoints}/${String(number).padStart(6, '0')}`;
  return [
    { path: `${basePath}.txt`, content: Buffer.from(content) },
    ...(timestampResponse ? [{ path: `${basePath}.tsr`, content: timestampResponse }] : []),
  ];
}

/** Writes a checkpoint, and returns the files that make contentEntries verifiable. */
export async function listEvidenceEntries(
  context: RequestContext,
  projectId: string,
  contentEntries: ZipEntry[],
): Promise<ZipEntry[]> {
  const { database, logger } = context;
  const number = await createCheckpoint(context, projectId);
  // The checkpoint's job retries. Until it succeeds, verify.sh reports the missing timestamp.
  await timestampCheckpoint(context, { projectId, number }).catch((error: unknown) =>
    logger.warn({ error }, 'timestamping failed'),
  );

  const rows = await database
    .select()
    .from(checkpoints)
    .where(and(eq(checkpoints.projectId, projectId), lte(checkpoints.number, number)))
    .orderBy(checkpoints.number);
  const events = await database
    .select()
    .from(auditEvents)
    .where(and(eq(auditEvents.projectId, projectId), lte(auditEvents.id, rows.at(-1)?.lastEventId ?? 0)))
    .orderBy(auditEvents.id);
  const actorIds = new Set(events.map(({ actorId }) => actorId));
  const actors = (await listUsers(context))
    .filter(({ id }) => actorIds.has(id))
    .map(({ id, displayName }) => ({ id, displayName }));

  const entries = [
    { path: EVIDENCE_PATHS.guide, content: Buffer.from(evidenceGuideTranslations[context.user.language].guide) },
    { path: EVIDENCE_PATHS.script, content: Buffer.from(VERIFY_SCRIPT) },
    { path: EVIDENCE_PATHS.history, content: Buffer.from(events.map(toHistoryLine).join('')) },
    { path: EVIDENCE_PATHS.users, content: Buffer.from(JSON.stringify(actors, null, 2)) },
    ...rows.flatMap(listCheckpointEntries),
  ];
  const checksumLines = [...entries, ...contentEntries].map(
    ({ path, content }) => `${Buffer.isBuffer(content) ? computeSha256(content) : content.sha256}  ${path}\n`,
  );
  return [...entries, { path: EVIDENCE_PATHS.checksums, content: Buffer.from(checksumLines.join('')) }];
}
