import { Button } from '@mantine/core';
import { idParamsSchema, type Route } from '@project-documentation/domain';
import { Trash2Icon, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { adminText, commonText } from '../../i18n/texts';
import { AddButton, IconButton } from '../../ui/buttons';
import { confirmDeletion } from '../../ui/dialogs';
import { PageLayout, Row } from '../../ui/layout';
import { EmptyState } from '../../ui/states';

interface EntityListPageProps<Entity> {
  title: string;
  icon: LucideIcon;
  addLabel: string;
  emptyTitle?: string;
  emptyMessage: string;
  deleteMessage: string;
  entities: Entity[];
  deleteRoute: Route & { params: typeof idParamsSchema };
  describeEntity: (entity: Entity) => (string | null)[];
  /** Called without an entity to create one. */
  onEdit: (entity?: Entity) => void;
  renderActions?: (entity: Entity) => ReactNode;
}

/** The list of named things that an admin adds, edits and deletes. */
export function EntityListPage<Entity extends { id: string; name: string }>({
  title,
  icon,
  addLabel,
  emptyTitle = adminText.templates.emptyTitle,
  emptyMessage,
  deleteMessage,
  entities,
  deleteRoute,
  describeEntity,
  onEdit,
  renderActions,
}: EntityListPageProps<Entity>): ReactNode {
  return (
    <PageLayout title={title} actions={<AddButton onClick={() => onEdit()}>{addLabel}</AddButton>}>
      {entities.length === 0 && <EmptyState icon={icon} title={emptyTitle} message={emptyMessage} />}
      <div>
        {entities.map((entity) => (
          <Row key={entity.id} icon={icon} title={entity.name} details={describeEntity(entity)}>
            {renderActions?.(entity)}
            <Button
              size="xs"
              variant="default"
              aria-label={`${commonText.edit}: ${entity.name}`}
              onClick={() => onEdit(entity)}
            >
              {commonText.edit}
            </Button>
            <IconButton
              icon={Trash2Icon}
              label={`${commonText.delete}: ${entity.name}`}
              onClick={() =>
                confirmDeletion(entity.name, deleteMessage, () =>
                  sendChange(deleteRoute, { params: { id: entity.id } }),
                )
              }
            />
          </Row>
        ))}
      </div>
    </PageLayout>
  );
}
