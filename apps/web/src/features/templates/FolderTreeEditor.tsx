import { Box, Group, Stack, Text, TextInput } from '@mantine/core';
import {
  addFolderNode,
  canAddFolderNode,
  flattenFolderTree,
  LIMITS,
  moveFolderNode,
  removeFolderNode,
  updateFolderNode,
  type FolderNode,
  type FolderTreeEntry,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { FolderIcon, FolderPlusIcon, UsersIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { adminText, commonText } from '../../i18n/texts';
import { AddButton, IconButton, OrderButtons } from '../../ui/buttons';
import { DefaultGrantsInput } from './DefaultGrantsInput';

const INDENT = 24;

export function FolderTreeEditor({
  tree,
  errors,
  onChange,
}: {
  tree: FolderNode[];
  errors: Record<string, ReactNode>;
  onChange: (tree: FolderNode[]) => void;
}): ReactNode {
  const text = adminText.templates;

  function renderEntry({ node, path, siblingCount }: FolderTreeEntry): ReactNode {
    const changeNode = (changes: Partial<FolderNode>): void => onChange(updateFolderNode(tree, path, changes));
    return (
      <Box key={path.join()} pl={(path.length - 1) * INDENT}>
        <Group gap={0} wrap="nowrap" align="start">
          <TextInput
            flex={1}
            size="xs"
            mr={8}
            autoFocus={node.name === ''}
            aria-label={commonText.folder}
            leftSection={<FolderIcon size={14} />}
            value={node.name}
            error={errors[`folderTree.${path.join('.children.')}.name`]}
            onChange={(event) => changeNode({ name: event.target.value })}
          />
          <IconButton
            icon={FolderPlusIcon}
            label={text.addSubfolder}
            disabled={!canAddFolderNode(path)}
            onClick={() => onChange(addFolderNode(tree, path, ''))}
          />
          <IconButton
            icon={UsersIcon}
            label={text.defaultGrants}
            isPressed={node.defaultGrants !== undefined}
            onClick={() => changeNode({ defaultGrants: node.defaultGrants ? undefined : [] })}
          />
          <OrderButtons
            index={path.at(-1) ?? 0}
            count={siblingCount}
            onMove={(offset) => onChange(moveFolderNode(tree, path, offset))}
            onRemove={() => onChange(removeFolderNode(tree, path))}
          />
        </Group>
        {node.defaultGrants && (
          <Box p={8} mb={4} bg="var(--background)">
            <DefaultGrantsInput
              value={node.defaultGrants}
              onChange={(defaultGrants) => changeNode({ defaultGrants })}
            />
          </Box>
        )}
      </Box>
    );
  }

  return (
    <Stack gap={4}>
      {flattenFolderTree(tree).map(renderEntry)}
      <Group justify="space-between">
        <AddButton size="xs" variant="default" onClick={() => onChange(addFolderNode(tree, [], ''))}>
          {text.addFolder}
        </AddButton>
        <Text size="xs" c="dimmed">
          {formatMessage(text.depthHint, { limit: LIMITS.maxTemplateDepth })}
        </Text>
      </Group>
    </Stack>
  );
}
