import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAccount } from '../runtime/runtime-context';
import { useColors } from '../ui';

/** Pull to refresh. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { sync } = useAccount();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshData(): void {
    setIsRefreshing(true);
    void sync.refresh().then(() => setIsRefreshing(false));
  }

  return <RefreshControl refreshing={isRefreshing} onRefresh={refreshData} tintColor={colors.textMuted} />;
}
