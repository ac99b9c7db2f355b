import { constants, crc32, deflateRawSync } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import { generateBytes } from '../test-files';

const BLOCK_BYTES = 10_000_000;
const ADLER_MODULUS = 65_521;

/** A zlib stream of zeros, which repeats one compressed block instead of compressing them all. */
function deflateZeros(byteCount: number) {
  const block = deflateRawSync(Buffer.alloc(BLOCK_BYTES), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([
    Buffer.from([0x78, 0x9c]),
    ...Array(Math.floor(byteCount / BLOCK_BYTES)).fill(block),
    deflateRawSync(Buffer.alloc(byteCount % BLOCK_BYTES)),
    encodeUint32((byteCount % ADLER_MODULUS) * 0x10000 + 1),
  ]);
}

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildPngChunk(type: string, data: Buffer) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

function buildPng(width: number, height: number, format: number[], dataByteCount: number) {
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    buildPngChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), Buffer.from(format)])),
    buildPngChunk('IDAT', deflateZeros(dataByteCount)),
    buildPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Black, with one bit per pixel, as a scanned plan is. */
export const createBilevelPng = (width: number, height: number) =>
  buildPng(width, height, [1, 0, 0, 0, 0], (Math.ceil(width / 8) + 1) * height);

/** Interlaced RGBA with 16 bits per channel, which a decoder must hold whole. The size is a multiple of 8. */
export const createInterlacedPng = (size: number) =>
  buildPng(size, size, [16, 6, 0, 0, 1], size * size * 8 + (size * 15) / 8);

/** One page whose content stream expands to byteCount bytes. */
export function createExpandingPdf(byteCount: number) {
  const stream = deflateZeros(byteCount);
  const start = `%PDF-1.7
    1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
    2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj
    3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R>> endobj
    4 0 obj <</Filter/FlateDecode/Length ${stream.length}>> stream\n`;
  return Buffer.concat([Buffer.from(start), stream, Buffer.from('\nendstream endobj\ntrailer <</Root 1 0 R>>\n%%EOF')]);
}

/** Adds an uncompressed entry, so that the archive has exactly byteCount bytes. */
export function padZip(archive: Uint8Array, byteCount: number) {
  const addPadding = (length) => zipSync({ ...unzipSync(archive), padding: [generateBytes(length), { level: 0 }] });
  return Buffer.from(addPadding(byteCount - addPadding(0).length));
}
