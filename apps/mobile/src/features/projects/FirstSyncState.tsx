import type { ReactNode } from 'react';
import { useIsOffline } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { LoadingState, OfflineState } from '../../ui';

/** In place of content that has not been downloaded yet. */
export function FirstSyncState(): ReactNode {
  const { sync } = useAccount();
  return useIsOffline() ? <OfflineState onRetry={() => void sync.refresh()} /> : <LoadingState />;
}
