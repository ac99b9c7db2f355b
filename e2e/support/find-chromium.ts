import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or a Chromium on PATH. With neither, Playwright uses the browser that it installs itself. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
