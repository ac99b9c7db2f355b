import { spacing } from '@project-documentation/design-tokens';
import type { Folder, Project, Target } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toFolderTarget, toProjectTarget } from '../../navigation/actions';
import type { ProjectsScreenProps } from '../../navigation/params';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Chevron, Inline, LinkButton, useDialogs, type Action } from '../../ui';
import { listAncestors } from './folder-queries';

/** The project and the parent of the open folder. The folders between them open from "…". */
export function Breadcrumb({ project, folder }: { project: Project; folder: Folder }): ReactNode {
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
  const links: Action[] = [
    { label: project.name, onPress: () => openAncestor(toProjectTarget(project.id)) },
    ...(ancestors.length > 1
      ? [{ label: '…', onPress: () => showMenu({ title: project.name, items: folderLinks }) }]
      : []),
    ...folderLinks.slice(-1),
  ];
  return (
    <Inline fill gap="xs" style={styles.breadcrumb}>
      {links.map((link, index) => (
        <Fragment key={index}>
          {index > 0 && <Chevron />}
          <LinkButton {...link} numberOfLines={1} />
        </Fragment>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ breadcrumb: { paddingLeft: spacing.lg, paddingRight: spacing.sm } });
