import { runOnMediaFile } from './ffmpeg';
import { toValidCaptureTime, toValidPosition, type MediaInfo } from './media-info';
import { PREVIEW_SIZE } from './render-image';

interface ProbeResult {
  format: { duration?: string; tags?: Record<string, string> };
  streams: { codec_type: string; width: number; height: number; side_data_list?: { rotation?: number }[] }[];
}

function parseTags(tags: Record<string, string> = {}): Pick<MediaInfo, 'position'> & { capturedAt?: string } {
  // `creation_time` is UTC, so it does not give the local date. Only Apple's tag has an offset.
  const [, localTime = '', offsetHours, offsetMinutes] =
    /^(.{19})([+-]\d\d):?(\d\d)$/.exec(tags['com.apple.quicktime.creationdate'] ?? '') ?? [];
  const [, lat, lng] =
    /^([+-][\d.]+)([+-][\d.]+)/.exec(tags['com.apple.quicktime.location.ISO6709'] ?? tags.location ?? '') ?? [];
  return {
    capturedAt: toValidCaptureTime(localTime, `${offsetHours}:${offsetMinutes}`),
    position: toValidPosition(Number(lat), Number(lng)),
  };
}

/** Reads a video or audio file. */
export async function inspectRecording(inputPath: string): Promise<MediaInfo> {
  const probeOutput = await runOnMediaFile('ffprobe', inputPath, ['-show_format', '-show_streams', '-of', 'json']);
  const { format, streams } = JSON.parse(probeOutput.toString()) as ProbeResult;
  const { capturedAt, position } = parseTags(format.tags);
  const fields = { capturedAt, durationSeconds: Number(format.duration) || undefined };

  const video = streams.find((stream) => stream.codec_type === 'video');
  if (!video) return { fields, position };
  const isRotated = video.side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  const [width, height] = isRotated ? [video.height, video.width] : [video.width, video.height];

  const scaleFilter = `scale='min(iw,${PREVIEW_SIZE})':'min(ih,${PREVIEW_SIZE})':force_original_aspect_ratio=decrease`;
  const preview = await runOnMediaFile('ffmpeg', inputPath, [
    '-frames:v',
    '1',
    '-vf',
    scaleFilter,
    '-q:v',
    '4',
    '-f',
    'mjpeg',
    'pipe:1',
  ]);
  return { fields: { ...fields, width, height }, position, preview };
}
