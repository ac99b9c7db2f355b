import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FileVariant, VersionReference } from '../../files/file-cache';
import { useAccount } from '../../runtime/runtime-context';

/** The URI of a version's file on this device. It is downloaded first if necessary. */
export function useVersionUri(
  version: VersionReference | null | undefined,
  variant: FileVariant,
): UseQueryResult<string> {
  const { dependencies, fileCache } = useAccount();
  return useQuery({
    queryKey: ['versionUri', version?.id, version?.revision, variant],
    queryFn: version
      ? async () => dependencies.fileSystem.getUri(await fileCache.fetchFile(version, variant))
      : skipToken,
    // The cache may evict the file once no screen shows it.
    gcTime: 0,
  });
}
