import { routes, type CreateMemoInput, type Memo } from '@project-documentation/domain';
import { computeSha256 } from '../../src/features/accounts/secrets';
import type { DemoUser } from './demo-accounts';
import { drawFillableForm, drawFloorPlan, renderAudio, renderVideo } from './demo-files';
import type { DemoMemo } from './demo-projects';
import { drawPicture } from './draw-picture';

async function generateFile({
  content,
  title,
  lines = [],
}: DemoMemo): Promise<{ extension: string; bytes: Uint8Array } | null> {
  const seed = parseInt(computeSha256(title).slice(0, 4), 16);
  switch (content) {
    case 'note':
    case 'checklist':
      return null;
    case 'plan':
      return { extension: 'pdf', bytes: await drawFloorPlan(title) };
    case 'fillable-pdf':
      return { extension: 'pdf', bytes: await drawFillableForm(title) };
    case 'table':
      return { extension: 'csv', bytes: Buffer.from(`\uFEFF${lines.join('\r\n')}`) };
    case 'video':
      return { extension: 'mp4', bytes: renderVideo(await drawPicture('solar', seed)) };
    case 'audio':
      return { extension: 'm4a', bytes: renderAudio() };
    default:
      return { extension: 'jpg', bytes: await drawPicture(content, seed) };
  }
}

export async function createDemoMemo(
  author: DemoUser,
  demoMemo: DemoMemo,
  fields: Omit<CreateMemoInput, 'kind' | 'title'>,
): Promise<Memo> {
  const { title, description, tags, content, lines } = demoMemo;
  const kind = content === 'note' || content === 'checklist' ? content : 'file';
  const checklistItems = kind === 'checklist' ? lines?.map((text, index) => ({ text, done: index < 2 })) : undefined;
  const memo = await author.request(routes.createMemo, {
    body: { kind, title, description, tags, checklistItems, ...fields },
  });

  const file = await generateFile(demoMemo);
  if (!file) return memo;
  const body = {
    fileName: `${title}.${file.extension}`,
    sizeBytes: file.bytes.length,
    sha256: computeSha256(file.bytes),
  };
  const { uploadUrl, uploadToken } = await author.request(routes.createUpload, { params: { id: memo.id }, body });
  const headers = {
    authorization: `Bearer ${uploadToken}`,
    'tus-resumable': '1.0.0',
    'upload-offset': '0',
    'content-type': 'application/offset+octet-stream',
  };
  const response = await fetch(uploadUrl, { method: 'PATCH', headers, body: new Uint8Array(file.bytes) });
  if (!response.ok) throw new Error(`uploading ${body.fileName} failed with status ${response.status}`);
  return memo;
}
