import { ApiError } from '@project-documentation/domain';
import { TemplateHandler, type Tag } from 'easy-template-x';
import { unzipSync, zipSync } from 'fflate';

const MAX_UNPACKED_BYTES = 20_000_000;
const MAX_TAG_COUNT = 300;

/** The tags that renderReportDocx fills, by the loop that they stand in. */
const TAGS_BY_LOOP = new Map([
  [
    '',
    [
      'title',
      'date',
      'logo',
      'companyName',
      'letterheadText',
      'projectName',
      'projectNumber',
      'customerName',
      'address',
      'introduction',
      'summary',
      'sections',
      'signatureLines',
    ],
  ],
  ['summary', ['label', 'value']],
  ['sections', ['sectionTitle', 'memos']],
  ['memos', ['number', 'memoTitle', 'photo', 'details', 'description', 'text']],
  ['signatureLines', ['caption']],
]);

/** Packing the parts again makes their declared sizes true, so the file cannot expand further when it is used. */
function repackFile(file: Uint8Array): Uint8Array {
  let unpackedBytes = 0;
  function countPart({ originalSize }: { originalSize: number }): true {
    unpackedBytes += originalSize;
    if (unpackedBytes > MAX_UNPACKED_BYTES) throw new Error(`it unpacks to more than ${MAX_UNPACKED_BYTES} bytes`);
    return true;
  }
  return zipSync(unzipSync(file, { filter: countPart }));
}

function checkTags(tags: Tag[]): void {
  if (tags.length > MAX_TAG_COUNT) throw new Error(`it has more than ${MAX_TAG_COUNT} tags`);
  const openLoops = [''];
  for (const { name, disposition } of tags) {
    if (disposition === 'Close') {
      if (openLoops.pop() === '') throw new Error(`{/${name}} closes no loop`);
      continue;
    }
    if (!openLoops.some((loop) => TAGS_BY_LOOP.get(loop)?.includes(name))) {
      throw new ApiError('unknown_template_tag', `tag {${name}} is unknown at this position`, { parameters: { name } });
    }
    // A loop inside itself would multiply the output with each level.
    if (disposition === 'Open' && openLoops.includes(name)) throw new Error(`{#${name}} is nested in itself`);
    if (disposition === 'Open') openLoops.push(name);
    else if (TAGS_BY_LOOP.has(name)) throw new Error(`{${name}} is a loop and must be written {#${name}}`);
  }
  if (openLoops.length > 1) throw new Error(`{#${openLoops.at(-1)}} is not closed`);
}

/** Returns the file to store. */
export async function validateWordTemplate(file: Uint8Array): Promise<Uint8Array> {
  try {
    const template = repackFile(file);
    checkTags(await new TemplateHandler().parseTags(Buffer.from(template)));
    return template;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('invalid_word_template', `the file is not a usable DOCX template: ${(error as Error).message}`);
  }
}
