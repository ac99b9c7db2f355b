import { radii } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, Icon, joinDetails, Row, Stack, Text, UnreadDot } from '../../ui';
import { MemoThumbnail } from '../files/MemoThumbnail';
import type { ProjectListItem } from './project-queries';
import { useProjectPhotos } from './use-projects';

export function ProjectRow({ project, onPress }: { project: ProjectListItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const marks = (
    <Stack gap="sm" style={styles.marks}>
      {project.isFavorite && <Icon name="star" size={16} isFilled />}
      {project.hasUnreadMemos && project.status === 'active' && <UnreadDot label={t('folder.hasUnread')} />}
    </Stack>
  );
  const newestPhoto = useProjectPhotos(project.id, 1)?.[0];
  const cover = newestPhoto ? (
    <MemoThumbnail card={newestPhoto} style={styles.cover} />
  ) : (
    <View style={styles.cover}>
      <Icon name="building-2" size={26} />
    </View>
  );
  const reference = joinDetails([project.projectNumber, project.customerName]);
  return (
    <Row leading={cover} title={project.name} isStrong trailing={marks} onPress={onPress}>
      {project.address ? (
        <Text variant="secondary" numberOfLines={1}>
          {project.address}
        </Text>
      ) : null}
      {reference !== '' && (
        <Text variant="caption" numberOfLines={1}>
          {reference}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
  marks: { alignItems: 'center' },
}));
