import { buildRouteUrl } from '@project-documentation/api-client';
import { routes } from '@project-documentation/domain';
import { fetchAuthorizationHeaders } from '../../api/fetch-authorization-headers';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { useDialogs } from '../../ui';

const EXPORT_PATH = 'exports/personal-data.json';

/** Downloads one person's data and offers the file to other apps. */
export function useUserDataExport(): (userId: string) => void {
  const { client } = useAccount();
  const { fileSystem, shareSheet } = useDependencies();
  const { runAction } = useDialogs();

  async function exportUserData(id: string): Promise<void> {
    const url = buildRouteUrl(client.baseUrl, routes.exportUserData, { params: { id } });
    const headers = await fetchAuthorizationHeaders(client);
    try {
      await fileSystem.downloadFile({ url, headers, path: EXPORT_PATH });
      await shareSheet.shareFile({
        uri: fileSystem.getUri(EXPORT_PATH),
        fileName: 'personal-data.json',
        mimeType: 'application/json',
      });
    } finally {
      await fileSystem.deletePath(EXPORT_PATH);
    }
  }

  return (userId) => runAction(() => exportUserData(userId));
}
