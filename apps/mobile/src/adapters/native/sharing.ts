import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  shareAsync,
  type SharePayload,
} from 'expo-sharing';
import { Share } from 'react-native';
import { UNKNOWN_MIME_TYPE } from '../../files/describe-capture-file';
import type { IncomingShare } from '../files';
import type { ShareSheet } from '../system-ui';
import { deleteIfPresent, exportDirectory } from './directories';

const isText = ({ shareType }: SharePayload): boolean => shareType === 'text' || shareType === 'url';

export const incomingShare: IncomingShare = {
  async getContent() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    // Resolving copies the files. It would also request a shared URL, which fails without a connection.
    const resolvedPayloads = payloads.every(isText) ? [] : await getResolvedSharedPayloadsAsync();
    return {
      texts: payloads.filter(isText).map(({ value }) => value),
      files: resolvedPayloads.flatMap((payload) => {
        if (isText(payload) || !payload.contentUri) return [];
        // Android writes `file:/path`.
        const uri = payload.contentUri.replace(/^file:\/+/, 'file:///');
        return {
          uri,
          fileName: payload.originalName ?? Paths.basename(uri),
          mimeType: payload.contentMimeType ?? UNKNOWN_MIME_TYPE,
        };
      }),
    };
  },
  clear: clearSharedPayloads,
};

export const shareSheet: ShareSheet = {
  shareText: async (message) => void (await Share.share({ message })),

  async shareFile({ uri, fileName, mimeType }) {
    // On Android the other app may read the copy after shareAsync has resolved, so only the next call deletes it.
    deleteIfPresent(exportDirectory);
    exportDirectory.create();
    const copy = new File(exportDirectory, fileName.replace(/[^\p{L}\p{N} .,()_-]/gu, '_').replace(/^\./, '_'));
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType });
  },
};
