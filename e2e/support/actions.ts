import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { PDF } from '@libpdf/core';
import { TEST_PASSWORD, type TestUser } from '../../apps/server/test/requests';

export async function signIn(page: Page, { user }: TestUser) {
  await page.request.post('/auth/login', { data: { email: user.email, password: TEST_PASSWORD, useCookie: true } });
}

export const clickButton = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();
export const fillInput = (scope: Page | Locator, label: string, value: string) =>
  scope.getByLabel(label, { exact: true }).fill(value);
export const getMemoCards = (page: Page) => page.locator('.memo-item a');
export const getMemoPanel = (page: Page) => page.getByRole('complementary');

export async function chooseMenuItem(page: Page, buttonName: string, itemName: string) {
  await clickButton(page, buttonName);
  await page.getByRole('menuitem', { name: itemName, exact: true }).click();
}

export async function chooseOption(page: Page, label: string, optionName: string) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page.getByRole('option', { name: optionName, exact: true }).click();
}

export async function chooseFiles(
  page: Page,
  openChooser: () => Promise<void>,
  files: Parameters<Locator['setInputFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles(files);
}

export async function downloadFile(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    page.getByRole('link', { name: 'Download' }).click({ timeout: 60_000 }),
  ]);
  return readFile(await download.path());
}

export async function readPdfText(file: Uint8Array) {
  return (await PDF.load(file))
    .extractText()
    .map(({ text }) => text)
    .join('\n');
}

export const downloadPdfText = async (page: Page) => readPdfText(await downloadFile(page));

/** Converts fractions of an element to a position in the viewport. */
export async function getPosition(element: Locator, [x, y]: number[]) {
  const box = await element.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Drags the mouse between two points, given in fractions of the element. */
export async function dragAcross(element: Locator, start: number[], end: number[]) {
  const { mouse } = element.page();
  const [from, to] = [await getPosition(element, start), await getPosition(element, end)];
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(to.x, to.y, { steps: 4 });
  await mouse.up();
}

export async function drawSignature(page: Page, signerName: string) {
  await fillInput(page, 'Name of the signer', signerName);
  await dragAcross(page.getByRole('img', { name: 'Sign here' }), [0.1, 0.7], [0.8, 0.3]);
  await clickButton(page, 'Done');
}

export async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
