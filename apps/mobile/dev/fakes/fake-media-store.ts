import type { MediaStore, TransferRequest, TransferResponse } from '../../src/adapters/media-store';
import type { FakeFileSystem } from './fake-file-system';
import type { Transport } from './fake-network';

export type PhonePlatform = 'ios' | 'android';

const CHUNK_BYTES = 256 * 1024;

export interface FakeMediaStore extends MediaStore {
  /** Every transfer that the app has requested. */
  requests: TransferRequest[];
  /** New transfers send nothing until releaseTransfers. */
  holdTransfers: () => void;
  /** Resolves when the held transfers have ended. */
  releaseTransfers: () => Promise<void>;
  /** Ends the app's link to its transfers, as terminating it does. Only detached ones continue. */
  disconnectApp: () => void;
}

/** Sends real requests, the way that the platform's adapter does. */
export function createFakeMediaStore(
  platform: PhonePlatform,
  fetch: Transport['fetch'],
  fileSystem: FakeFileSystem,
): FakeMediaStore {
  const requests: TransferRequest[] = [];
  const transfers: Promise<unknown>[] = [];
  let pendingRelease = Promise.resolve();
  let resolveRelease: (() => void) | undefined;
  let processNumber = 0;

  async function runTransfer(request: TransferRequest): Promise<TransferResponse> {
    const { url, headers, offsetBytes, isDetached } = request;
    const endBytes = isDetached ? request.totalBytes : offsetBytes + CHUNK_BYTES;
    const body = fileSystem.readFile(request.path).slice(offsetBytes, endBytes);
    const controller = new AbortController();
    const ownerProcessNumber = processNumber;
    request.signal.addEventListener('abort', () => {
      if (!isDetached || processNumber === ownerProcessNumber) controller.abort();
    });
    if (isDetached) request.onDetach();

    await Promise.race([
      pendingRelease,
      new Promise((resolve) => controller.signal.addEventListener('abort', resolve)),
    ]);
    const response = await fetch(url, { method: 'PATCH', headers, body, signal: controller.signal });
    request.onProgress(body.length);
    return { status: response.status, body: await response.text() };
  }

  return {
    hasDetachedTransfers: platform === 'ios',
    requests,
    sendRange(request) {
      const transfer = runTransfer(request);
      requests.push(request);
      transfers.push(transfer);
      return transfer;
    },
    holdTransfers() {
      pendingRelease = new Promise((resolve) => (resolveRelease = resolve));
    },
    async releaseTransfers() {
      resolveRelease?.();
      await Promise.allSettled(transfers);
    },
    disconnectApp: () => void processNumber++,
  };
}
