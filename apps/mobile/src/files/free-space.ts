import type { AccountContext } from '../runtime/account-context';

/** SQLite needs this much to record a capture. */
const RESERVED_BYTES = 20_000_000;

export class DeviceFullError extends Error {
  override readonly name = 'DeviceFullError';
}

/** Call it before a capture or an import. Once a capture exists, it is stored whatever the free space. */
export async function requireFreeSpace({ dependencies }: AccountContext, requiredBytes: number): Promise<void> {
  const freeBytes = await dependencies.fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes + RESERVED_BYTES) {
    throw new DeviceFullError(`freeBytes ${freeBytes} is too little for requiredBytes ${requiredBytes}`);
  }
}
