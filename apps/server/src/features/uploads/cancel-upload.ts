import { and, eq, ne } from 'drizzle-orm';
import { uploads } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import type { Services } from '../../services';
import { runWithUploadLock } from './upload-lock';
import { getOwnUpload } from './upload-rows';

/** Deletes the received bytes and, unless the upload is done, its row. */
export function discardUpload(services: Services, uploadId: string): Promise<void> {
  return runWithUploadLock(services, uploadId, async () => {
    await services.storage.deleteUpload(uploadId);
    await services.database.delete(uploads).where(and(eq(uploads.id, uploadId), ne(uploads.state, 'done')));
  });
}

export async function cancelUpload(context: RequestContext, uploadId: string): Promise<void> {
  await getOwnUpload(context, uploadId);
  await discardUpload(context, uploadId);
}
