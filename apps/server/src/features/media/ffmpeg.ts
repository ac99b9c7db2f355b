import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const TIMEOUT_MS = 120_000;
const MAX_OUTPUT_BYTES = 50_000_000;

/** Twice an 8K frame. A decoder holds many frames at once. */
const MAX_FRAME_PIXELS = 70_000_000;

/** Playlist and concat formats are left out, because they make ffmpeg open other files and URLs. */
const INPUT_RESTRICTIONS = [
  '-max_pixels',
  String(MAX_FRAME_PIXELS),
  '-protocol_whitelist',
  'file',
  '-format_whitelist',
  'mov,matroska,avi,mpeg,mpegts,asf,flv,ogg,mp3,wav,flac,aac,amr,aiff',
];

async function runProgram(program: 'ffmpeg' | 'ffprobe', programArguments: string[]): Promise<Buffer> {
  const options = {
    encoding: 'buffer',
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
    maxBuffer: MAX_OUTPUT_BYTES,
  } as const;
  return (await promisify(execFile)(program, programArguments, options)).stdout;
}

/** Returns the program's standard output. */
export function runOnMediaFile(
  program: 'ffmpeg' | 'ffprobe',
  inputPath: string,
  outputArguments: string[],
): Promise<Buffer> {
  return runProgram(program, ['-v', 'error', ...INPUT_RESTRICTIONS, '-i', inputPath, ...outputArguments]);
}

export async function isFfmpegAvailable(): Promise<boolean> {
  const results = await Promise.allSettled([runProgram('ffmpeg', ['-version']), runProgram('ffprobe', ['-version'])]);
  return results.every(({ status }) => status === 'fulfilled');
}
