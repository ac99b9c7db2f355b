import { countUnsentChanges } from '../../outbox/outbox-queries';
import { useDatabaseQuery } from '../../runtime/use-database-query';

/** Undefined when everything is sent, which hides the badge. */
export function useUploadBadgeCount(): number | undefined {
  return useDatabaseQuery({ key: ['unsentCount'], topics: ['outbox'], query: countUnsentChanges }).data || undefined;
}
