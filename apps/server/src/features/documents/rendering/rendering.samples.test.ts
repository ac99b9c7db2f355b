import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import readExif from 'exif-reader';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createRectangle,
  createSignature,
  findColorBounds,
  LOCALE,
  openInEditor,
  renderPage,
  STAMP_COLORS,
} from '../../../../test/rendered-pixels';
import { applyPdfOperations } from './apply-pdf-operations';
import { applyPhotoOperations } from './apply-photo-operations';

const MARK_COLOR = '#C800C8';

const listSamples = (directory) => readdirSync(join(process.env.SAMPLES_DIRECTORY, directory));
const readSample = (directory, fileName) => readFileSync(join(process.env.SAMPLES_DIRECTORY, directory, fileName));

function chooseValue({ type, options, maxLength }) {
  return type === 'text' || type === 'multiline' ? 'Yılmaz ≥ 5 MΩ'.slice(0, maxLength) : options.at(-1);
}

describe.each(listSamples('pdfs').filter((fileName) => !fileName.includes('user-password')))('%s', (fileName) => {
  const file = readSample('pdfs', fileName);
  const pageIndexes = [...openInEditor(file).pageSizes.keys()].slice(0, 4);

  it.each(pageIndexes)('shows a mark in place on page index %i', async (pageIndex) => {
    const result = await applyPdfOperations({
      file,
      operations: [createRectangle({ pageIndex, color: MARK_COLOR })],
      ...LOCALE,
    });

    expect(await findColorBounds(renderPage(result, pageIndex), MARK_COLOR)).toEqual([10, 20, 40, 30]);
  });

  it.each(pageIndexes)('shows two signatures upright on page index %i', async (pageIndex) => {
    const operations = await Promise.all(
      STAMP_COLORS.map((color, index) => createSignature({ color, pageIndex, x: 0.1 + index * 0.4 })),
    );

    const result = await applyPdfOperations({ file, operations, ...LOCALE });

    const bounds = await Promise.all(
      STAMP_COLORS.map((color) => findColorBounds(renderPage(result, pageIndex), color)),
    );
    expect(bounds).toEqual(
      [10, 50].map((left) => [left, expect.closeTo(64, -0.5), left + 20, expect.closeTo(66, -0.5)]),
    );
  });

  it('stores a value in every field that the editor offers', async () => {
    const valuesByName = new Map(
      openInEditor(file)
        .listFields()
        .map((field) => [field.name, chooseValue(field)]),
    );
    const operations = [...valuesByName].map(([fieldName, value]) => ({ type: 'field', fieldName, value }));

    const result = await applyPdfOperations({ file, operations, ...LOCALE });

    const filledFields = openInEditor(result)
      .listFields()
      .filter(({ value }) => value);
    expect(
      new Map(filledFields.map(({ name, value, options }) => [name, value === true ? options[0] : value])),
    ).toEqual(valuesByName);
  });
});

it.each(listSamples('images'))('marks %s upright and keeps its capture time', async (fileName) => {
  const describeImage = ({ autoOrient, exif }) => ({
    ...autoOrient,
    capturedAt: exif && readExif(exif).Photo?.DateTimeOriginal,
  });
  const file = readSample('images', fileName);

  const result = await applyPhotoOperations({ file, operations: [createRectangle()], ...LOCALE });

  expect(describeImage(await sharp(result).metadata())).toEqual(describeImage(await sharp(file).metadata()));
});
