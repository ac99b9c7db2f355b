import type { ServerEvent } from '@project-documentation/domain';
import type { DatabasePool } from '../database/database';

export const CLUSTER_CHANNEL = 'cluster_messages';

export type EventAudience =
  | { type: 'company' }
  | { type: 'user'; userId: string }
  | { type: 'project-readers'; projectId: string }
  | { type: 'folder-readers'; projectId: string; pathIds: string[] };

/** What processes tell each other through LISTEN/NOTIFY. */
export type ClusterMessage =
  | { type: 'event'; companyId: string; audience: EventAudience; event: ServerEvent }
  | { type: 'credentials-changed'; companyId: string; userId?: string }
  | { type: 'upload-lock-requested'; uploadId: string };

export async function publishMessages(database: DatabasePool, messages: ClusterMessage[]): Promise<void> {
  if (messages.length === 0) return;
  await database.$client.query({
    name: 'publish_messages',
    text: 'select pg_notify($1, payload) from unnest($2::text[]) as payload',
    values: [CLUSTER_CHANNEL, messages.map((message) => JSON.stringify(message))],
  });
}
