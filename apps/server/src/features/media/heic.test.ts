import { expect, it } from 'vitest';
import { createCompany, uploadProcessedMemo } from '../../../test';

/** 64 by 64 pixels of one colour. Neither sharp nor ffmpeg can write HEIC. */
const HEIC_BASE64 =
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUJtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRt' +
  'AAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFmAAEAAAAAAAAAGgAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAwmlw' +
  'cnAAAACkaXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQArQgEBA3AA' +
  'AAMAkAAAAwAAAwAeoCCBBZbqSSmubgQEDAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAEAAAABAAAAAEHBpeGkAAAAA' +
  'AwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAAAibWRhdAAAABYoAa8ZgPd8hTf/+lDBHpt+/sAV4tHA';

it('stores HEIC content that is named .jpeg as HEIC, with a thumbnail', async () => {
  const { admin, folder } = await createCompany();

  const memo = await uploadProcessedMemo(admin, folder, Buffer.from(HEIC_BASE64, 'base64'), { fileName: 'photo.jpeg' });

  expect(memo.versions).toMatchObject([{ mimeType: 'image/heic', previewState: 'ready', width: 64, height: 64 }]);
});
