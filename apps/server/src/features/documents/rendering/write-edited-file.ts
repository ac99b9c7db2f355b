import { readFile, writeFile } from 'node:fs/promises';
import { applyPdfOperations, type RenderInput } from './apply-pdf-operations';
import { applyPhotoOperations } from './apply-photo-operations';

interface EditedFile extends Omit<RenderInput, 'file'> {
  inputPath: string;
  outputPath: string;
  kind: 'pdf' | 'photo';
}

export async function writeEditedFile({ inputPath, outputPath, kind, ...input }: EditedFile): Promise<void> {
  const applyOperations = kind === 'pdf' ? applyPdfOperations : applyPhotoOperations;
  await writeFile(outputPath, await applyOperations({ ...input, file: await readFile(inputPath) }));
}
