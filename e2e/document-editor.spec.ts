import { PDF } from '@libpdf/core';
import { expect, test } from '@playwright/test';
import { createJpeg, createPdf } from '../apps/server/test/test-files';
import { getPosition } from './support/actions';
import { startEditorHost } from './support/editor-host';

const CHUNK_BYTES = 500;

test.use({ viewport: { width: 390, height: 700 }, deviceScaleFactor: 3, hasTouch: true, isMobile: true });

async function openEditor(page, state = {}, file = createPdf()) {
  const host = await startEditorHost(page, state);
  await host.sendFile(await file, CHUNK_BYTES);
  await host.sendMessage({ type: 'open', mimeType: 'application/pdf' });
  await expect.poll(() => host.messages.some(({ type }) => type === 'rendered' || type === 'open-failed')).toBe(true);
  const session = await page.context().newCDPSession(page);
  const pageElement = page.locator('.editor-page').first();

  /** Each frame holds one point per finger, in fractions of the page. */
  async function touchPage(frames, { releases = true } = {}) {
    const positions = await Promise.all(
      frames.map((points) => Promise.all(points.map((point) => getPosition(pageElement, point)))),
    );
    for (const [index, touchPoints] of positions.entries())
      await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
    if (releases) await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  const listOperations = () => host.messages.flatMap((message) => message.operation ?? []);
  return { ...host, pageElement, touchPage, listOperations };
}

const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test('one finger draws', async ({ page }) => {
  const editor = await openEditor(page, { tool: 'ink' });

  await editor.touchPage([[[0.2, 0.2]], [[0.5, 0.3]], [[0.7, 0.6]]]);

  await expect
    .poll(editor.listOperations)
    .toMatchObject([{ type: 'ink', points: [matchPoint(0.2, 0.2), matchPoint(0.5, 0.3), matchPoint(0.7, 0.6)] }]);
});

test('two fingers zoom without drawing', async ({ page }) => {
  const editor = await openEditor(page, { tool: 'ink' });
  const { width } = await editor.pageElement.boundingBox();

  await editor.touchPage([
    [
      [0.4, 0.5],
      [0.6, 0.5],
    ],
    [
      [0.2, 0.5],
      [0.8, 0.5],
    ],
  ]);

  await expect.poll(async () => (await editor.pageElement.boundingBox()).width / width).toBeCloseTo(3, 1);
  expect(editor.listOperations()).toEqual([]);
});

test('a tap with the text tool starts a text that is reported while it is typed', async ({ page }) => {
  const editor = await openEditor(page, { tool: 'text' });

  await editor.pageElement.tap();
  await page.getByRole('textbox').pressSequentially('Riß');

  await expect.poll(() => editor.listOperations().at(-1)).toMatchObject({ type: 'text', text: 'Riß' });
});

test('the eraser removes an earlier mark', async ({ page }) => {
  const mark = {
    type: 'ink',
    id: 'earlier',
    pageIndex: 0,
    points: [
      { x: 0.2, y: 0.5 },
      { x: 0.8, y: 0.5 },
    ],
  };
  const editor = await openEditor(page, { tool: 'eraser', operations: [mark] });

  await editor.pageElement.tap();

  await expect.poll(editor.listOperations).toEqual([{ type: 'removeAnnotation', operationId: 'earlier' }]);
});

test('the next-field command reaches a field on a later page', async ({ page }) => {
  const pdf = await PDF.load(await createPdf({ pageCount: 4 }));
  for (const pageIndex of [0, 3])
    pdf
      .getPage(pageIndex)
      .drawField(pdf.getOrCreateForm().createTextField(`field${pageIndex}`), { x: 50, y: 400, width: 200, height: 20 });
  const editor = await openEditor(page, { tool: 'fill' }, pdf.save());

  for (const name of ['field0', 'field3']) {
    await editor.sendMessage({ type: 'focus-field', direction: 'next' });
    await expect(page.getByLabel(name)).toBeFocused();
  }
  await page.keyboard.type('5 MΩ');

  await expect
    .poll(() => editor.listOperations().at(-1))
    .toEqual({ type: 'field', fieldName: 'field3', value: '5 MΩ' });
});

for (const [action, start, expected] of [
  ['moves', [0.4, 0.3], matchPoint(0.4, 0.3)],
  ['resizes', [0.6, 0.4], { width: expect.closeTo(0.6), height: expect.closeTo(0.3) }],
]) {
  test(`a finger ${action} a signature`, async ({ page }) => {
    const stamp = {
      type: 'signature',
      id: 'stamp',
      pageIndex: 0,
      x: 0.2,
      y: 0.2,
      width: 0.4,
      height: 0.2,
      signerName: 'Eva',
      pngBase64: (await createJpeg()).toString('base64'),
    };
    const editor = await openEditor(page, { operations: [stamp], movableOperationIds: ['stamp'] });

    await editor.touchPage([[start], [[start[0] + 0.2, start[1] + 0.1]]]);

    await expect.poll(editor.listOperations).toMatchObject([{ id: 'stamp', ...expected }]);
  });
}

test('a long press reports its point', async ({ page }) => {
  const editor = await openEditor(page);

  await editor.touchPage([[[0.3, 0.7]]], { releases: false });

  await expect
    .poll(() => editor.messages)
    .toContainEqual({ type: 'long-pressed', point: { pageIndex: 0, ...matchPoint(0.3, 0.7) } });
});

test('a tap on a pin reports its id', async ({ page }) => {
  const editor = await openEditor(page, {
    pins: [{ id: 'crack', pageIndex: 0, x: 0.5, y: 0.5, color: 'red', label: '7', title: 'Crack' }],
  });

  await page.getByRole('button', { name: '7 Crack' }).tap();

  await expect.poll(() => editor.messages).toContainEqual({ type: 'pin-pressed', pinId: 'crack' });
});

test('a damaged file is reported', async ({ page }) => {
  const editor = await openEditor(page, {}, Buffer.from('%PDF-1.7 damaged'));

  expect(editor.messages).toContainEqual({ type: 'open-failed', reason: 'damaged' });
});

test('the editor makes no network request', async ({ page }) => {
  const urls = [];
  page.context().on('request', (request) => urls.push(request.url()));

  await openEditor(page);

  expect(urls.filter((url) => !/^(blob:|file:.*editor\.html$)/.test(url))).toEqual([]);
});
