import { ApiError } from '@project-documentation/domain';
import { addMinutes, differenceInSeconds } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { attemptCounters } from '../../database/schema';
import type { Services } from '../../services';

const WINDOW_MINUTES = 15;

/** Counts in PostgreSQL, so that the limit holds across processes. Throws once maxCount is exceeded in the window. */
export async function countAttempt(
  { database, clock, secrets }: Services,
  key: string,
  maxCount: number,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  const isExpired = sql`${attemptCounters.expiresAt} <= ${currentTime.toISOString()}`;
  const counter = await database
    .insert(attemptCounters)
    .values({
      keyHash: secrets.computeHmac(key),
      count: 1,
      expiresAt: addMinutes(currentTime, WINDOW_MINUTES).toISOString(),
    })
    .onConflictDoUpdate({
      target: attemptCounters.keyHash,
      set: {
        count: sql`case when ${isExpired} then 1 else ${attemptCounters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${attemptCounters.expiresAt} end`,
      },
    })
    .returning()
    .then(getOnlyRow);
  if (counter.count > maxCount) {
    throw new ApiError('rate_limited', `more than ${maxCount} attempts in ${WINDOW_MINUTES} minutes`, {
      parameters: { retryAfterSeconds: differenceInSeconds(counter.expiresAt, currentTime) + 1 },
    });
  }
}

export async function resetAttempts({ database, secrets }: Services, key: string): Promise<void> {
  await database.delete(attemptCounters).where(eq(attemptCounters.keyHash, secrets.computeHmac(key)));
}

/** A whole crew shares one router's address, so this limit is far above the one per account. */
export function countAddressAttempt(services: Services, ipAddress: string): Promise<void> {
  return countAttempt(
    services,
    `address:${ipAddress}`,
    Math.max(300, Math.ceil(services.settings.rateLimitPerMinute / 10)),
  );
}
