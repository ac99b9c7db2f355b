import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { MediaStore } from '../media-store';
import { dataDirectory, deleteIfPresent } from './directories';

const CHUNK_BYTES = 16 * 1024 * 1024;
const COPY_BUFFER_BYTES = 4 * 1024 * 1024;

/** An upload task sends only whole files, and File.slice would load the whole source into memory. */
async function copyRange(source: File, destination: File, startBytes: number, endBytes: number): Promise<void> {
  destination.create({ intermediates: true, overwrite: true });
  const input = source.open(FileMode.ReadOnly);
  const output = destination.open(FileMode.WriteOnly);
  try {
    input.offset = startBytes;
    for (let offsetBytes = startBytes; offsetBytes < endBytes; offsetBytes += COPY_BUFFER_BYTES) {
      output.writeBytes(input.readBytes(Math.min(COPY_BUFFER_BYTES, endBytes - offsetBytes)));
      // Both calls block the screens. One chunk is copied without a timer, because Android can suspend timers.
      if (offsetBytes - startBytes >= CHUNK_BYTES) await new Promise((resolve) => setTimeout(resolve, 0));
    }
  } finally {
    input.close();
    output.close();
  }
}

/**
 * iOS suspends JavaScript, so its background session gets all remaining bytes as one request. Any other transfer is
 * one chunk, which bounds the size of the temporary copy.
 */
export const mediaStore: MediaStore = {
  hasDetachedTransfers: Platform.OS === 'ios',

  async sendRange({ uploadId, path, url, headers, offsetBytes, totalBytes, signal, isDetached, onDetach, onProgress }) {
    const endBytes = isDetached ? totalBytes : Math.min(offsetBytes + CHUNK_BYTES, totalBytes);
    const isWholeFile = endBytes - offsetBytes === totalBytes;
    const source = new File(dataDirectory, path);
    // If the app is terminated during the transfer, the system clears the copy with the cache.
    const range = new File(Paths.cache, 'upload-ranges', uploadId);
    try {
      if (!isWholeFile) await copyRange(source, range, offsetBytes, endBytes);
      // A task that is released is cancelled. The pending promise keeps it alive.
      const pendingResponse = (isWholeFile ? source : range).upload(url, {
        httpMethod: 'PATCH',
        headers,
        sessionType: isDetached ? 'background' : 'foreground',
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      if (isDetached) onDetach();
      const { status, body } = await pendingResponse;
      return { status, body };
    } finally {
      deleteIfPresent(range);
    }
  },
};
