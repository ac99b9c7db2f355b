import { spacing } from '@project-documentation/design-tokens';
import type { Folder, Project, Target } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toFolderTarget, toProjectTarget } from '../../navigation/actions';
import type { ProjectsScreenProps } from '../../navigation/params';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Chevron, IconButton, Inline, LinkButton, useDialogs, type Action } from '../../ui';
import { listAncestors } from './folder-queries';

/** The project and the parent of the open folder. The folders between them open from "…". */
export function Breadcrumb({ project, folder }: { project: Project; folder: Folder }): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation<ProjectsScreenProps<'Folder'>['navigation']>();
  const { showMenu } = useDialogs();
  const { data: ancestors = [] } = useDatabaseQuery({
    key: ['ancestors', folder.pathIds],
    topics: ['folders'],
    query: (reader) => listAncestors(reader, folder),
  });

  function openAncestor(target: Target): void {
    const stack = navigation.getState().routes;
    const index = stack.findIndex(({ params }) => params?.targetId === target.targetId);
    // A folder that was opened from a link, a label or a favourite has no ancestors in the stack.
    if (index === -1) navigation.replace('Folder', target);
    else navigation.pop(stack.length - 1 - index);
  }

  const folderLinks = ancestors.map(({ id, name }): Action => ({
    label: name,
    onPress: () => openAncestor(toFolderTarget(id)),
  }));
  const parentLink = folderLinks.at(-1);
  return (
    <Inline fill gap="xs" style={styles.breadcrumb}>
      <LinkButton
        label={project.name}
        numberOfLines={folderLinks.length > 1 ? 1 : 2}
        onPress={() => openAncestor(toProjectTarget(project.id))}
      />
      {folderLinks.length > 1 ? (
        <IconButton
          icon="ellipsis"
          label={t('folder.ancestors')}
          onPress={() => showMenu({ title: project.name, items: folderLinks })}
        />
      ) : (
        parentLink && <Chevron />
      )}
      {parentLink && (
        <View style={styles.parent}>
          <LinkButton {...parentLink} numberOfLines={1} />
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ breadcrumb: { paddingLeft: spacing.lg }, parent: { maxWidth: '45%' } });
