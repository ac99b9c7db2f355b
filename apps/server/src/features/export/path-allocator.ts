import { splitFileName, truncateText } from '@project-documentation/domain';
import sanitizeFileName from 'sanitize-filename';

/** At four bytes a character this stays under the 255 bytes that file systems allow, also with a number added. */
const MAX_BASE_NAME_LENGTH = 58;

/** Returns a path below parentPath that is valid on Windows and that differs from all earlier ones in more than case. */
export type PathAllocator = (parentPath: string, name: string) => string;

export function createPathAllocator(reservedPaths: string[]): PathAllocator {
  const usedPaths = new Set(reservedPaths.map((path) => path.toUpperCase()));
  const lastNumbersByPath = new Map<string, number>();

  return (parentPath, name) => {
    const { baseName, extension } = splitFileName(name);
    const safeName = sanitizeFileName(truncateText(baseName, MAX_BASE_NAME_LENGTH), { replacement: '_' }) || '_';
    const suffix = extension && name.slice(-extension.length - 1);
    const buildPath = (number: number): string =>
      `${parentPath && `${parentPath}/`}${safeName}${number > 1 ? ` (${number})` : ''}${suffix}`;

    const key = buildPath(1).toUpperCase();
    let number = lastNumbersByPath.get(key) ?? 1;
    while (usedPaths.has(buildPath(number).toUpperCase())) number++;
    lastNumbersByPath.set(key, number);
    usedPaths.add(buildPath(number).toUpperCase());
    return buildPath(number);
  };
}
