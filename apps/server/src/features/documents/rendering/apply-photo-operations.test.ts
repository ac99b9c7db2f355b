import readExif from 'exif-reader';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createRectangle, findColorBounds, LOCALE, MAGENTA } from '../../../../test/rendered-pixels';
import { createJpeg, GPS_EXIF } from '../../../../test/test-files';
import { applyPhotoOperations } from './apply-photo-operations';
import { insertUprightExif } from './insert-upright-exif';

const markPhoto = (file, fields) =>
  applyPhotoOperations({ file, operations: [createRectangle({ strokeWidth: 0.008, ...fields })], ...LOCALE });

it.each([1, 3, 6])('draws a mark where the user put it on a photo with orientation %i', async (orientation) => {
  const file = await markPhoto(await createJpeg({ orientation, width: 1_200, height: 1_000 }));

  expect(await findColorBounds(sharp(file).autoOrient(), MAGENTA)).toEqual([10, 20, 40, 30]);
});

it('keeps the picture around a mark', async () => {
  const file = await markPhoto(await createJpeg({ color: '#336699' }));

  expect(await findColorBounds(sharp(file), '#336699')).toEqual([0, 0, 100, 100]);
});

it('keeps the EXIF data', async () => {
  const file = await markPhoto(await createJpeg({ exif: GPS_EXIF }));

  expect(readExif((await sharp(file).metadata()).exif).GPSInfo.GPSLatitude).toEqual([48, 30, 0]);
});

it('resets the orientation of an EXIF block that it copies', async () => {
  const { exif } = await sharp(await createJpeg({ orientation: 6 })).metadata();

  const file = insertUprightExif(await sharp(await createJpeg()).toBuffer(), exif);

  expect((await sharp(file).metadata()).orientation).toBe(1);
});

it('refuses a second page', async () => {
  await expect(markPhoto(await createJpeg(), { pageIndex: 1 })).rejects.toMatchObject({ code: 'page_out_of_range' });
});

it('refuses a file that is no image', async () => {
  await expect(markPhoto(Buffer.from('text'))).rejects.toMatchObject({ code: 'document_not_editable' });
});
