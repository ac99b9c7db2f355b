import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestAdts } from '../../test/test-files';
import { convertAdtsToMp4 } from './convert-adts-to-mp4';

function runOnFile(program, content, options) {
  const directory = mkdtempSync(path.join(tmpdir(), 'audio-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'input'), content);
  return execFileSync(program, ['-v', 'error', '-i', 'input', ...options.split(' ')], { cwd: directory }).toString();
}

const hashSamples = (content) => runOnFile('ffmpeg', content, '-f md5 -');
const probeFile = (content) => JSON.parse(runOnFile('ffprobe', content, '-show_format -show_streams -of json'));

describe('convertAdtsToMp4', () => {
  const adts = createTestAdts();

  it('keeps every sample', () => {
    expect(hashSamples(convertAdtsToMp4(adts))).toBe(hashSamples(adts));
  });

  it('states the format and the duration', () => {
    expect(probeFile(convertAdtsToMp4(adts))).toMatchObject({
      format: { duration: expect.stringMatching(/^2\.0/), tags: { major_brand: 'M4A ' } },
      streams: [{ codec_name: 'aac', profile: 'LC', sample_rate: '44100', channels: 1 }],
    });
  });

  it('leaves out only the last frame of a recording that ends within it', () => {
    const countFrames = (content) => Number(probeFile(convertAdtsToMp4(content)).streams[0].nb_frames);

    expect(countFrames(adts.subarray(0, -1))).toBe(countFrames(adts) - 1);
  });

  it.each([
    ['an empty file', new Uint8Array()],
    ['a stream with other data between its frames', Buffer.concat([adts, Buffer.alloc(16), adts])],
  ])('refuses %s', (_description, content) => {
    expect(() => convertAdtsToMp4(content)).toThrow('ADTS frame');
  });
});
