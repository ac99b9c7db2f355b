import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  shareAsync,
  type SharePayload,
} from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { UNKNOWN_MIME_TYPE } from '../../files/describe-capture-file';
import type { IncomingShare, SourceFile } from '../files';
import type { ShareSheet } from '../system-ui';
import { deleteIfPresent, exportDirectory } from './directories';

/** Android gives a CSV or XML file the type `text`, with its URI as the value. */
function isFile({ shareType, value }: SharePayload): boolean {
  return shareType !== 'url' && (shareType !== 'text' || /^content:\/\/\S+$/.test(value));
}

/** The share extension has already copied them. Resolving would request a URL that was shared with them. */
function listIosFiles(payloads: SharePayload[]): SourceFile[] {
  return payloads.map(({ value, mimeType }) => ({
    uri: value,
    fileName: Paths.basename(value),
    mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
  }));
}

async function copyAndroidFiles(): Promise<SourceFile[]> {
  return (await getResolvedSharedPayloadsAsync()).flatMap(({ contentUri, originalName, contentMimeType }) => {
    if (!contentUri) return [];
    // The module writes `file:/path`.
    const uri = contentUri.replace(/^file:\/+/, 'file:///');
    return { uri, fileName: originalName ?? Paths.basename(uri), mimeType: contentMimeType ?? UNKNOWN_MIME_TYPE };
  });
}

export const incomingShare: IncomingShare = {
  async getContent() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    const filePayloads = payloads.filter(isFile);
    const texts = payloads.filter((payload) => !isFile(payload)).map(({ value }) => value);
    if (filePayloads.length === 0) return { texts, files: [] };
    return { texts, files: Platform.OS === 'ios' ? listIosFiles(filePayloads) : await copyAndroidFiles() };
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
