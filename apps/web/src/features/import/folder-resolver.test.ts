import { expect, it, vi } from 'vitest';
import { createFolderResolver } from './folder-resolver';

it('reuses a folder whose name differs only in case and Unicode form', async () => {
  const resolveFolder = createFolderResolver([{ id: 'plans', parentId: null, name: 'Pläne' }], vi.fn());

  expect(await resolveFolder(null, ['PLA\u0308NE'])).toBe('plans');
});

it('creates a folder once for files that are imported at the same time', async () => {
  const createFolder = vi.fn(async (_parentId, name) => ({ id: name }));
  const resolveFolder = createFolderResolver([], createFolder);

  await Promise.all([resolveFolder('root', ['Roof', 'North']), resolveFolder('root', ['Roof'])]);

  expect(createFolder.mock.calls).toEqual([
    ['root', 'Roof'],
    ['Roof', 'North'],
  ]);
});
