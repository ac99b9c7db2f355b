import { ApiError } from '@project-documentation/domain';
import { sql } from 'drizzle-orm';
import type { Router } from '../../http/router';

export function registerHealthRoutes({ app, services }: Router): void {
  app.get('/health', () => ({ status: 'ok' }));

  app.get('/ready', async () => {
    await services.database.execute(sql`select 1`);
    await services.storage.getFileSize('readiness-probe');
    if (!services.cluster.isConnected) throw new ApiError('service_unavailable', 'the LISTEN connection is down');
    return { status: 'ok' };
  });
}
