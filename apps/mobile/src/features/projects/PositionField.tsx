import type { Position } from '@project-documentation/domain';
import { formatPosition } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../runtime/hooks';
import { Button, Field, Icon, IconButton, Inline, Stack, Text } from '../../ui';

export function PositionField({
  position,
  onChange,
}: {
  position: Position | null;
  onChange: (position: Position | null) => void;
}): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { permissions, locator } = useDependencies();
  const lookup = useMutation({
    mutationFn: async () => {
      await permissions.request('location');
      return locator.getPosition();
    },
    onSuccess: (devicePosition) => devicePosition && onChange(devicePosition),
  });

  return (
    <Field
      label={t('project.position')}
      error={lookup.isError || lookup.data === null ? t('project.positionUnavailable') : undefined}
    >
      {position && (
        <Inline>
          <Icon name="map-pin" />
          <Stack fill>
            <Text>{formatPosition(position)}</Text>
          </Stack>
          <IconButton
            icon="x"
            color="textMuted"
            label={t('common:removeItem', { name: t('project.position') })}
            onPress={() => onChange(null)}
          />
        </Inline>
      )}
      <Button
        label={t('project.useMyPosition')}
        icon="locate-fixed"
        variant="secondary"
        isLoading={lookup.isPending}
        onPress={lookup.mutate}
      />
    </Field>
  );
}
