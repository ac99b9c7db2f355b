import type { CreateMemoInput, Position } from '@project-documentation/domain';
import { formatDateTime } from '@project-documentation/translations';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLanguage } from '../../i18n/use-language';
import type { NewMemoParams } from '../../navigation/params';
import { useDependencies, useSettings } from '../../runtime/hooks';
import type { CaptureFolder } from './capture-folder';

const POSITION_INTERVAL_MS = 20_000;

interface NewMemoFields {
  getPosition: () => Position | null;
  /** The fields that a memo gets without any typing. */
  getFields: () => Omit<CreateMemoInput, 'kind'>;
}

/** Looks up the position in advance, so that saving never waits for it. Only the camera asks for the permission. */
export function useNewMemoFields(params: NewMemoParams, folder: CaptureFolder, asksForLocation = false): NewMemoFields {
  const language = useLanguage();
  const { clock, locator, permissions } = useDependencies();
  const { isLocationEnabled } = useSettings();
  const queryClient = useQueryClient();
  const queryKey = ['capturePosition', asksForLocation];
  useQuery({
    queryKey,
    notifyOnChangeProps: [],
    async queryFn() {
      if (asksForLocation && (await permissions.getState('location')) === 'undetermined')
        await permissions.request('location');
      return locator.getPosition();
    },
    enabled: isLocationEnabled,
    refetchInterval: POSITION_INTERVAL_MS,
    gcTime: 0,
  });
  const getPosition = (): Position | null =>
    (isLocationEnabled && queryClient.getQueryData<Position>(queryKey)) || null;

  return {
    getPosition,
    getFields: () => ({
      ...getPosition(),
      folderId: folder.id,
      title: `${folder.name}, ${formatDateTime(new Date(clock.getTime()).toISOString(), language)}`,
      pin: params.pin,
      repairOfMemoId: params.repairOfMemoId,
      defect: params.isDefect ? {} : undefined,
    }),
  };
}
