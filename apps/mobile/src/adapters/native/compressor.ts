import { File, Paths } from 'expo-file-system';
import { createVideoThumbnail, getImageMetaData, getVideoMetaData, Image, Video } from 'react-native-compressor';
import { createMutex } from '../../concurrency/mutex';
import type { Compressor } from '../files';
import { deleteIfPresent } from './directories';

const MAX_VIDEO_EDGE_PIXELS = 1920;
const VIDEO_BITS_PER_SECOND = 4_000_000;
const MAX_DURATION_LOSS_SECONDS = 1;
const MAX_PHOTO_EDGE_PIXELS = 2560;
const STALL_TIMEOUT_MS = 60_000;

// A phone has few hardware encoders, and on Android all compressions share one cancellation flag.
const runExclusively = createMutex();

/** getVideoMetaData never settles on iOS for a file without a video track. Decoding a frame fails for such a file. */
async function getDurationSeconds(uri: string): Promise<number> {
  const { path } = await createVideoThumbnail(uri);
  deleteIfPresent(new File(new URL(path, 'file://').href));
  return (await getVideoMetaData(uri)).duration;
}

/** An encoder that the system has interrupted may never settle, which would hold the job until the app restarts. */
function encodeVideo(uri: string): Promise<string> {
  let stallTimeout: ReturnType<typeof setTimeout> | undefined;
  return new Promise<string>((resolve, reject) => {
    let cancellationId = '';
    function restartStallTimer(): void {
      clearTimeout(stallTimeout);
      stallTimeout = setTimeout(() => {
        Video.cancelCompression(cancellationId);
        reject(new Error(`compressing ${uri} made no progress for ${STALL_TIMEOUT_MS} ms`));
      }, STALL_TIMEOUT_MS);
    }
    restartStallTimer();
    const options = {
      compressionMethod: 'manual',
      maxSize: MAX_VIDEO_EDGE_PIXELS,
      bitrate: VIDEO_BITS_PER_SECOND,
      // One event per percent instead of one per frame.
      progressDivider: 1,
      getCancellationId: (id: string) => (cancellationId = id),
    } as const;
    Video.compress(uri, options, restartStallTimer).then(resolve, reject);
  }).finally(() => clearTimeout(stallTimeout));
}

// Both functions return their input when they cannot reduce it. Their defaults would shrink it to 640 or 1280 pixels.
export const compressor: Compressor = {
  async compressVideo(uri) {
    const expectedSeconds = await getDurationSeconds(uri);
    const output = new File(await runExclusively(() => encodeVideo(uri)));
    if (output.name === new File(uri).name) return uri;

    const durationSeconds = await getDurationSeconds(output.uri).catch(() => null);
    if (durationSeconds === null || durationSeconds < expectedSeconds - MAX_DURATION_LOSS_SECONDS) {
      deleteIfPresent(output);
      throw new Error(`durationSeconds ${durationSeconds} of the output is below the input's ${expectedSeconds}`);
    }
    // On iOS the output is in tmp, from where importFile would copy it instead of moving it.
    await output.move(new File(Paths.cache, `compressed-${output.name}`));
    return output.uri;
  },

  async compressPhoto(uri) {
    const size = { maxWidth: MAX_PHOTO_EDGE_PIXELS, maxHeight: MAX_PHOTO_EDGE_PIXELS };
    const outputUri = await Image.compress(uri, { compressionMethod: 'manual', ...size, quality: 0.8, output: 'jpg' });
    const { ImageWidth: width } = await getImageMetaData(outputUri);
    if (!(width > 0)) throw new Error(`the output has width ${width}`);
    return outputUri;
  },
};
