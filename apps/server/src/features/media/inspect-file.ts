import { readFile } from 'node:fs/promises';
import type { MemoKind } from '@project-documentation/domain';
import { extractOfficeText } from './extract-office-text';
import { inspectPhoto } from './inspect-photo';
import type { MediaInfo } from './media-info';
import { readImageMetadata } from './open-image';

/** Reads a photo, a PDF or, for any other kind, an Office file. */
export async function inspectFile({ filePath, kind }: { filePath: string; kind: MemoKind }): Promise<MediaInfo> {
  if (kind === 'photo') return inspectPhoto(filePath, await readImageMetadata(filePath));
  const file = await readFile(filePath);
  return kind === 'pdf' ? (await import('./inspect-pdf')).inspectPdf(file) : { text: extractOfficeText(file) };
}
