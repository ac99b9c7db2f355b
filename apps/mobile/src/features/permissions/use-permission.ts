import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { PermissionName, PermissionState } from '../../adapters/device';
import { useDependencies } from '../../runtime/hooks';

interface Permission {
  /** Undefined until it is known. */
  state: PermissionState | undefined;
  request: () => Promise<PermissionState>;
}

/** Never prompts by itself. It follows changes that the user makes in the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, appLifecycle, reportError } = useDependencies();
  const [state, setState] = useState<PermissionState>();

  useFocusEffect(
    useCallback(() => {
      const loadState = (): void => void permissions.getState(name).then(setState, reportError);
      loadState();
      return appLifecycle.subscribeToForeground(loadState);
    }, [name, permissions, appLifecycle, reportError]),
  );

  async function requestPermission(): Promise<PermissionState> {
    const result = await permissions.request(name);
    setState(result);
    return result;
  }

  return { state, request: requestPermission };
}
