import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const APP_DIRECTORY = path.join(__dirname, '..');

export interface Bundle {
  platform: string;
  bytecodeBytes: number;
  /** Relative to the repository, with a leading slash. */
  sourcePaths: string[];
}

export function runExpo(commandArguments: string[]): void {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: APP_DIRECTORY,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

const readJson = <Content>(filePath: string): Content => JSON.parse(readFileSync(filePath, 'utf8')) as Content;

/** Builds the production bundles for iOS and Android. It needs no platform SDK. */
export function exportBundles(): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'phone-bundles-'));
  try {
    runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
    const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
      path.join(outputDirectory, 'metadata.json'),
    );
    return Object.entries(fileMetadata).map(([platform, { bundle }]) => {
      const bundlePath = path.join(outputDirectory, bundle);
      return {
        platform,
        bytecodeBytes: statSync(bundlePath).size,
        sourcePaths: readJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
      };
    });
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
