import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { UNKNOWN_MIME_TYPE } from '../../files/describe-capture-file';
import type { FilePicker, SourceFile } from '../files';

function describeAsset({ uri, fileName, mimeType }: ImagePickerAsset): SourceFile {
  return { uri, fileName: fileName ?? Paths.basename(uri), mimeType: mimeType ?? UNKNOWN_MIME_TYPE };
}

// The system pickers need no permission, and each returns a copy in the cache directory.
export const filePicker: FilePicker = {
  async pickMedia(selection) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: selection === 'multiple',
      // Any other quality or representation encodes the photo again and drops its EXIF data.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(describeAsset);
  },

  async takeUndeliveredMedia() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []).map(describeAsset) : [];
  },

  async pickDocuments(selection) {
    const { assets } = await getDocumentAsync({ multiple: selection === 'multiple', copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      fileName: name,
      mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
    }));
  },

  async pickImageBase64() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets?.[0] ? new File(assets[0].uri).base64() : null;
  },
};
