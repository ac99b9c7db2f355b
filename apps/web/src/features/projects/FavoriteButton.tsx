import { ActionIcon } from '@mantine/core';
import { routes, type Target } from '@project-documentation/domain';
import { StarIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useApiQuery } from '../../api/queries';
import { projectText } from '../../i18n/texts';
import { reportFailure } from '../../ui/feedback';

export function FavoriteButton({ target }: { target: Target }): ReactNode {
  const isFavorite = useApiQuery(routes.listFavorites, {}).data?.items.some(
    ({ targetId }) => targetId === target.targetId,
  );
  const label = isFavorite ? projectText.folder.removeFavorite : projectText.folder.addFavorite;
  return (
    <ActionIcon
      size={32}
      variant="subtle"
      color={isFavorite ? 'primary' : 'neutral'}
      title={label}
      aria-label={label}
      onClick={() =>
        reportFailure(sendChange(isFavorite ? routes.removeFavorite : routes.addFavorite, { params: target }))
      }
    >
      <StarIcon size={18} fill={isFavorite ? 'currentColor' : 'none'} />
    </ActionIcon>
  );
}
