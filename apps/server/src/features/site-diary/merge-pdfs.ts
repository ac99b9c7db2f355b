import { writeFile } from 'node:fs/promises';
import { PDF } from '@libpdf/core';

export async function mergePdfs({ files, outputPath }: { files: Uint8Array[]; outputPath: string }): Promise<void> {
  await writeFile(outputPath, await (await PDF.merge(files)).save());
}
