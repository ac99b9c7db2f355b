import { readFile, writeFile } from 'node:fs/promises';
import { PDF } from '@libpdf/core';

export async function mergePdfs({
  inputPaths,
  outputPath,
}: {
  inputPaths: string[];
  outputPath: string;
}): Promise<void> {
  const files = [];
  for (const inputPath of inputPaths) files.push(await readFile(inputPath));
  await writeFile(outputPath, await (await PDF.merge(files)).save());
}
