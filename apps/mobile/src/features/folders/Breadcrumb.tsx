import { spacing } from '@project-documentation/design-tokens';
import type { Folder, Project, Target } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { toFolderTarget, toProjectTarget } from '../../navigation/actions';
import type { ProjectsScreenProps } from '../../navigation/params';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Chevron, Inline, LinkButton } from '../../ui';
import { listAncestors } from './folder-queries';

/** The project and the folders above the open one. */
export function Breadcrumb({ project, folder }: { project: Project; folder: Folder }): ReactNode {
  const navigation = useNavigation<ProjectsScreenProps<'Folder'>['navigation']>();
  const scrollView = useRef<ScrollView>(null);
  const { data: ancestors = [] } = useDatabaseQuery({
    key: ['ancestors', folder.pathIds],
    topics: ['folders'],
    query: (reader) => listAncestors(reader, folder),
  });
  const entries = [
    { name: project.name, target: toProjectTarget(project.id) },
    ...ancestors.map(({ id, name }) => ({ name, target: toFolderTarget(id) })),
  ];

  function openAncestor(target: Target): void {
    const stack = navigation.getState().routes;
    const index = stack.findIndex(({ params }) => params?.targetId === target.targetId);
    // A folder that was opened from a link, a label or a favourite has no ancestors in the stack.
    if (index === -1) navigation.replace('Folder', target);
    else navigation.pop(stack.length - 1 - index);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.content}
    >
      {entries.map(({ name, target }) => (
        <Inline key={target.targetId} gap="xs">
          <LinkButton label={name} onPress={() => openAncestor(target)} />
          <Chevron />
        </Inline>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs, paddingLeft: spacing.lg } });
