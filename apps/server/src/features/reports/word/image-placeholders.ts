// The template library holds each image in memory several times, and never decodes it. So it gets placeholders, and the
// image files are streamed into the finished document.
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { strFromU8, unzipSync } from 'fflate';
import { ZipFile } from 'yazl';
import type { PrintImage } from '../../printing/print-images';

export const createImagePlaceholder = (image: PrintImage): Buffer => Buffer.from(image.path);

export async function writeWithImages(document: Uint8Array, images: PrintImage[], outputPath: string): Promise<void> {
  const imagePaths = new Set(images.map(({ path }) => path));
  const output = createWriteStream(outputPath);
  const zip = new ZipFile();
  zip.on('error', (error: Error) => output.destroy(error));
  for (const [name, content] of Object.entries(unzipSync(document, { filter: ({ name }) => !name.endsWith('/') }))) {
    const text = strFromU8(content);
    if (imagePaths.has(text)) zip.addFile(text, name, { compress: false });
    else zip.addBuffer(Buffer.from(content), name);
  }
  zip.end();
  await pipeline(zip.outputStream, output);
}
