import { availableParallelism } from 'node:os';
import type { MemoVersion, Position } from '@project-documentation/domain';
import type { Services } from '../../services';
import { inspectPhoto } from './inspect-photo';
import { isBaselineJpeg, readImageMetadata } from './open-image';
import { saveRenditions, type MediaFields } from './save-renditions';

let runningCount = 0;

/**
 * Makes a camera photo's thumbnail before its version is committed, so that the memo appears with it. Returns undefined
 * to leave the photo to the processFile job: when every core is busy with this, when it needs a task, and after any
 * failure.
 */
export async function processJpegIfQuick(
  services: Services,
  version: Pick<MemoVersion, 'fileKey' | 'capturedAt'>,
  file: Buffer,
): Promise<(MediaFields & { position?: Position }) | undefined> {
  if (runningCount >= availableParallelism()) return undefined;
  runningCount++;
  try {
    const metadata = await readImageMetadata(file);
    if (!isBaselineJpeg(metadata)) return undefined;
    const info = await inspectPhoto(file, metadata);
    return { ...(await saveRenditions(services, version, info)), position: info.position };
  } catch {
    return undefined;
  } finally {
    runningCount--;
  }
}
