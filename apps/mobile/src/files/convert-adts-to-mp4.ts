// ADTS is specified in ISO/IEC 14496-3, and the boxes in ISO/IEC 14496-12 and 14496-14.

const SAMPLE_RATES = [96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000];
const SAMPLES_PER_FRAME = 1024;
const ADTS_HEADER_BYTES = 7;
const ADTS_CHECKSUM_BYTES = 2;
const BOX_HEADER_BYTES = 8;
const IDENTITY_MATRIX = [0x1_0000, 0, 0, 0, 0x1_0000, 0, 0, 0, 0x4000_0000];

interface AudioFormat {
  objectType: number;
  sampleRateIndex: number;
  sampleRate: number;
  channelCount: number;
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Encodes each value as 32 bits, big-endian. */
function encodeIntegers(values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

function buildBox(type: string, ...parts: Uint8Array[]): Uint8Array {
  const sizeBytes = parts.reduce((total, part) => total + part.length, BOX_HEADER_BYTES);
  return concatenateBytes([encodeIntegers([sizeBytes]), encodeText(type), ...parts]);
}

function buildDescriptor(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const content = concatenateBytes(parts);
  return concatenateBytes([Uint8Array.of(tag, content.length), content]);
}

/** Returns the frames without their headers. An incomplete last frame is left out. */
function readFrames(adts: Uint8Array): Uint8Array[] {
  const view = new DataView(adts.buffer, adts.byteOffset, adts.length);
  const frames: Uint8Array[] = [];
  let offset = 0;
  while (offset + ADTS_HEADER_BYTES <= adts.length) {
    const hasSyncWord = view.getUint16(offset) >> 4 === 0xfff;
    const hasChecksum = (view.getUint8(offset + 1) & 1) === 0;
    const hasOneBlock = (view.getUint8(offset + 6) & 3) === 0;
    const headerBytes = ADTS_HEADER_BYTES + (hasChecksum ? ADTS_CHECKSUM_BYTES : 0);
    const frameBytes = (view.getUint32(offset + 3) >>> 13) & 0x1fff;
    if (!hasSyncWord || !hasOneBlock || frameBytes < headerBytes) throw new Error(`no ADTS frame at offset ${offset}`);
    if (offset + frameBytes <= adts.length) frames.push(adts.subarray(offset + headerBytes, offset + frameBytes));
    offset += frameBytes;
  }
  return frames;
}

function readFormat(adts: Uint8Array): AudioFormat {
  const bits = new DataView(adts.buffer, adts.byteOffset, adts.length).getUint16(2);
  const sampleRateIndex = (bits >> 10) & 0xf;
  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  if (!sampleRate) throw new Error(`sampleRateIndex ${sampleRateIndex} is unknown`);
  return { objectType: (bits >> 14) + 1, sampleRateIndex, sampleRate, channelCount: (bits >> 6) & 7 };
}

function buildSampleEntry({ objectType, sampleRateIndex, sampleRate, channelCount }: AudioFormat): Uint8Array {
  const configBits = (objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3);
  const audioConfig = buildDescriptor(5, Uint8Array.of(configBits >> 8, configBits & 0xff));
  // MPEG-4 audio in an audio stream, with an unspecified buffer size and bit rates.
  const decoderConfig = buildDescriptor(4, Uint8Array.of(0x40, 0x15), new Uint8Array(11), audioConfig);
  const stream = buildDescriptor(3, new Uint8Array(3), decoderConfig, buildDescriptor(6, Uint8Array.of(2)));
  // Data reference 1, the channels at 16 bits, and the sample rate as a 16.16 number.
  const fields = encodeIntegers([0, 1, 0, 0, (channelCount << 16) | 16, 0, sampleRate * 0x1_0000]);
  return buildBox('mp4a', fields, buildBox('esds', encodeIntegers([0]), stream));
}

/** All frames form one chunk at dataOffset. In each box, the first integer holds the version and the flags. */
function buildMovieBox(format: AudioFormat, frames: Uint8Array[], dataOffset: number): Uint8Array {
  const duration = frames.length * SAMPLES_PER_FRAME;
  const timing = [0, 0, 0, format.sampleRate, duration];
  const sampleTable = buildBox(
    'stbl',
    buildBox('stsd', encodeIntegers([0, 1]), buildSampleEntry(format)),
    buildBox('stts', encodeIntegers([0, 1, frames.length, SAMPLES_PER_FRAME])),
    buildBox('stsc', encodeIntegers([0, 1, 1, frames.length, 1])),
    buildBox('stsz', encodeIntegers([0, 0, frames.length]), encodeIntegers(frames.map(({ length }) => length))),
    buildBox('stco', encodeIntegers([0, 1, dataOffset])),
  );
  const selfReference = buildBox('dref', encodeIntegers([0, 1]), buildBox('url ', encodeIntegers([1])));
  const undeterminedLanguage = 0x55c4_0000;
  const media = buildBox(
    'mdia',
    buildBox('mdhd', encodeIntegers([...timing, undeterminedLanguage])),
    buildBox('hdlr', encodeIntegers([0, 0]), encodeText('soun'), new Uint8Array(13)),
    buildBox('minf', buildBox('smhd', encodeIntegers([0, 0])), buildBox('dinf', selfReference), sampleTable),
  );
  const [trackId, enabledFlags, normalRate, fullVolume] = [1, 3, 0x1_0000, 0x100_0000];
  const movieHeader = [...timing, normalRate, fullVolume, 0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, trackId + 1];
  const trackHeader = [enabledFlags, 0, 0, trackId, 0, duration, 0, 0, 0, fullVolume, ...IDENTITY_MATRIX, 0, 0];
  return buildBox(
    'moov',
    buildBox('mvhd', encodeIntegers(movieHeader)),
    buildBox('trak', buildBox('tkhd', encodeIntegers(trackHeader)), media),
  );
}

/** Puts the AAC frames of an ADTS stream into an MP4 container, without encoding them again. Throws for other data. */
export function convertAdtsToMp4(adts: Uint8Array): Uint8Array {
  const frames = readFrames(adts);
  if (frames.length === 0) throw new Error(`the input of ${adts.length} bytes has no complete ADTS frame`);
  const fileType = buildBox('ftyp', encodeText('M4A '), encodeIntegers([0]), encodeText('M4A mp42isom'));
  return concatenateBytes([
    fileType,
    buildBox('mdat', concatenateBytes(frames)),
    buildMovieBox(readFormat(adts), frames, fileType.length + BOX_HEADER_BYTES),
  ]);
}
