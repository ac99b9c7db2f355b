import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { auditEvents, checkpoints, projects } from '../../database/schema';
import { runTransaction } from '../../database/transaction';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import { computeSha256 } from '../accounts/secrets';

const INITIAL_HASH = '0'.repeat(64);

/** Writes a checkpoint over the project's new audit events, if it has any. Returns the latest checkpoint's number. */
export function createCheckpoint(services: Services, projectId: string): Promise<number> {
  return runTransaction(services.database, async (database) => {
    // A project's events are written under its lock, so no event with a lower id can commit later.
    const { companyId } = await database
      .select()
      .from(projects)
      .where(eq(projects.id, projectId))
      .for('no key update')
      .then(getOnlyRow);
    const [previous] = await database
      .select()
      .from(checkpoints)
      .where(eq(checkpoints.projectId, projectId))
      .orderBy(desc(checkpoints.number))
      .limit(1);
    const events = await database
      .select({ id: auditEvents.id, hash: auditEvents.hash })
      .from(auditEvents)
      .where(and(eq(auditEvents.projectId, projectId), gt(auditEvents.id, previous?.lastEventId ?? 0)))
      .orderBy(auditEvents.id);
    const previousNumber = previous?.number ?? 0;
    const lastEvent = events.at(-1);
    if (!lastEvent) return previousNumber;

    const number = previousNumber + 1;
    const hashes = [previous ? computeSha256(previous.content) : INITIAL_HASH, ...events.map(({ hash }) => hash)];
    const createdAt = services.clock.getCurrentTime().toISOString();
    await database.insert(checkpoints).values({
      companyId,
      projectId,
      number,
      lastEventId: lastEvent.id,
      content: `${hashes.join('\n')}\n`,
      createdAt,
    });
    if (services.timestampAuthority) await enqueueJob(database, 'timestampCheckpoint', { projectId, number });
    return number;
  });
}

export async function timestampCheckpoint(
  { database, timestampAuthority }: Services,
  { projectId, number }: { projectId: string; number: number },
): Promise<void> {
  const lacksTimestamp = and(
    eq(checkpoints.projectId, projectId),
    eq(checkpoints.number, number),
    isNull(checkpoints.timestampResponse),
  );
  const [checkpoint] = await database.select().from(checkpoints).where(lacksTimestamp);
  if (!checkpoint || !timestampAuthority) return;
  const timestampResponse = await timestampAuthority.fetchTimestamp(computeSha256(checkpoint.content));
  await database.update(checkpoints).set({ timestampResponse }).where(lacksTimestamp);
}

export async function createDailyCheckpoints(services: Services): Promise<void> {
  const changedProjects = await services.database.select({ id: projects.id }).from(projects).where(sql`
    (select max(id) from audit_events where project_id = projects.id) >
    coalesce((select max(last_event_id) from checkpoints where project_id = projects.id), 0)`);
  for (const { id } of changedProjects) await createCheckpoint(services, id);
}
