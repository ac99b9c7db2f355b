import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chevron, Icon, Inline, joinDetails, Row, Text, UnreadDot } from '../../ui';
import type { ProjectListItem } from './project-queries';

export function ProjectRow({ project, onPress }: { project: ProjectListItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const marks = (
    <Inline>
      {project.isFavorite && <Icon name="star" size={16} isFilled />}
      {project.hasUnreadMemos && project.status === 'active' && <UnreadDot label={t('folder.hasUnread')} />}
      <Chevron />
    </Inline>
  );
  const reference = joinDetails([project.projectNumber, project.customerName]);
  return (
    <Row title={project.name} isStrong subtitle={project.address ?? undefined} trailing={marks} onPress={onPress}>
      {reference !== '' && <Text variant="caption">{reference}</Text>}
    </Row>
  );
}
