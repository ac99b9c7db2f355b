import {
  addFolderNode,
  canAddFolderNode,
  flattenFolderTree,
  moveFolderNode,
  nameSchema,
  removeFolderNode,
  updateFolderNode,
  type FolderNode,
  type FolderTreeEntry,
  type NodePath,
} from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemMenuButton, joinDetails, Row, Sheet, TextPromptSheet } from '../../../ui';
import { IndentedFolderIcon } from '../../folders/IndentedFolderIcon';
import { usePeople } from '../../people/use-people';
import { DefaultGrantRows } from './DefaultGrantRows';

interface OpenSheet {
  name: 'add' | 'rename' | 'grants';
  path: NodePath;
}

export function FolderTreeEditor({
  nodes,
  onChange,
}: {
  nodes: FolderNode[];
  onChange: (nodes: FolderNode[]) => void;
}): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { getName } = usePeople();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const entries = flattenFolderTree(nodes);
  const sheetNode = entries.find(({ path }) => path.join() === sheet?.path.join())?.node;
  const closeSheet = (): void => setSheet(null);
  const promptProps = { label: t('common:name'), schema: nameSchema, onClose: closeSheet };

  function renderEntry({ node, path, siblingCount }: FolderTreeEntry): ReactNode {
    const menuButton = (
      <ItemMenuButton
        name={node.name}
        index={path.at(-1) ?? 0}
        count={siblingCount}
        onMove={(offset) => onChange(moveFolderNode(nodes, path, offset))}
        onRemove={() => onChange(removeFolderNode(nodes, path))}
        items={[
          canAddFolderNode(path) && {
            label: t('templates.addSubfolder'),
            icon: 'folder-plus',
            onPress: () => setSheet({ name: 'add', path }),
          },
          { label: t('templates.defaultGrants'), icon: 'users', onPress: () => setSheet({ name: 'grants', path }) },
        ]}
      />
    );
    return (
      <Row
        key={path.join()}
        leading={<IndentedFolderIcon depth={path.length - 1} color="primary" />}
        title={node.name}
        subtitle={node.defaultGrants
          ?.map(({ groupId, level }) => `${getName(groupId)}: ${t(`common:levels.${level}`)}`)
          .join(', ')}
        accessory={menuButton}
        onPress={() => setSheet({ name: 'rename', path })}
      />
    );
  }

  return (
    <>
      {entries.map(renderEntry)}
      <Row
        icon="plus"
        color="primary"
        title={t('templates.addFolder')}
        onPress={() => setSheet({ name: 'add', path: [] })}
      />
      {sheet?.name === 'add' && (
        <TextPromptSheet
          {...promptProps}
          title={t('templates.addFolder')}
          onSubmit={(name) => onChange(addFolderNode(nodes, sheet.path, name))}
        />
      )}
      {sheet?.name === 'rename' && (
        <TextPromptSheet
          {...promptProps}
          title={t('common:rename')}
          initialValue={sheetNode?.name}
          onSubmit={(name) => onChange(updateFolderNode(nodes, sheet.path, { name }))}
        />
      )}
      {sheet?.name === 'grants' && (
        <Sheet title={joinDetails([t('templates.defaultGrants'), sheetNode?.name])} onClose={closeSheet}>
          <DefaultGrantRows
            grants={sheetNode?.defaultGrants}
            onChange={(defaultGrants) => onChange(updateFolderNode(nodes, sheet.path, { defaultGrants }))}
          />
        </Sheet>
      )}
    </>
  );
}
