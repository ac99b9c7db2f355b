const EXIF_HEADER = Buffer.from('Exif\0\0');
const APP1_MARKER = 0xffe1;
const MAX_SEGMENT_BYTES = 0xffff;
const ORIENTATION_TAG = 0x0112;
const DIRECTORY_ENTRY_BYTES = 12;

function resetOrientation(tiff: Uint8Array): void {
  const view = new DataView(tiff.buffer);
  const isLittleEndian = view.getUint8(0) === 'I'.charCodeAt(0);
  const directoryOffset = view.getUint32(4, isLittleEndian);
  for (let index = 0; index < view.getUint16(directoryOffset, isLittleEndian); index++) {
    const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG)
      view.setUint16(entryOffset + 8, 1, isLittleEndian);
  }
}

/** Adds an EXIF block to a JPEG whose pixels are already upright. A block too large for a JPEG segment is omitted. */
export function insertUprightExif(jpeg: Buffer, exif: Buffer): Buffer {
  const tiff = new Uint8Array(exif.subarray(exif.indexOf(EXIF_HEADER) === 0 ? EXIF_HEADER.length : 0));
  const segmentBytes = 2 + EXIF_HEADER.length + tiff.length;
  if (segmentBytes > MAX_SEGMENT_BYTES) return jpeg;
  resetOrientation(tiff);
  const segmentHeader = Buffer.alloc(4);
  segmentHeader.writeUInt16BE(APP1_MARKER);
  segmentHeader.writeUInt16BE(segmentBytes, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, EXIF_HEADER, tiff, jpeg.subarray(2)]);
}
