import { File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { MediaStore } from '../media-store';
import { dataDirectory, deleteIfPresent } from './directories';

const ANDROID_CHUNK_BYTES = 16 * 1024 * 1024;
const COPY_BUFFER_BYTES = 4 * 1024 * 1024;

/** An upload task sends only whole files, and File.slice would load the whole source into memory. */
function copyRange(source: File, destination: File, startBytes: number, endBytes: number): void {
  destination.create({ intermediates: true, overwrite: true });
  const input = source.open(FileMode.ReadOnly);
  const output = destination.open(FileMode.WriteOnly);
  try {
    input.offset = startBytes;
    for (let offsetBytes = startBytes; offsetBytes < endBytes; offsetBytes += COPY_BUFFER_BYTES) {
      output.writeBytes(input.readBytes(Math.min(COPY_BUFFER_BYTES, endBytes - offsetBytes)));
    }
  } finally {
    input.close();
    output.close();
  }
}

/**
 * iOS suspends JavaScript, so its background session gets all remaining bytes as one request. On Android the
 * foreground service keeps JavaScript running, and chunks bound the size of the temporary copy.
 */
export const mediaStore: MediaStore = {
  hasDetachedTransfers: Platform.OS === 'ios',

  async sendRange({ uploadId, path, url, headers, offsetBytes, totalBytes, signal, onDetach, onProgress }) {
    const endBytes = mediaStore.hasDetachedTransfers
      ? totalBytes
      : Math.min(offsetBytes + ANDROID_CHUNK_BYTES, totalBytes);
    const isWholeFile = endBytes - offsetBytes === totalBytes;
    const source = new File(dataDirectory, path);
    // If the app is terminated during the transfer, the system clears the copy with the cache.
    const range = new File(Paths.cache, 'upload-ranges', uploadId);
    try {
      if (!isWholeFile) copyRange(source, range, offsetBytes, endBytes);
      // A task that is released is cancelled. The pending promise keeps it alive.
      const pendingResponse = (isWholeFile ? source : range).upload(url, {
        httpMethod: 'PATCH',
        headers,
        sessionType: 'background',
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      if (mediaStore.hasDetachedTransfers) onDetach();
      const { status, body } = await pendingResponse;
      return { status, body };
    } finally {
      deleteIfPresent(range);
    }
  },
};
