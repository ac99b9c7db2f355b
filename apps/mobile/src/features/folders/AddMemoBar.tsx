import { listUsableFormTemplates, type ChecklistTemplate, type MemoKind } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useManifest } from '../../runtime/hooks';
import { Button, Inline, useDialogs, type MenuItem } from '../../ui';
import { useImport } from '../import/use-import';
import { KIND_ICONS } from '../memos/kind-icons';

/** The camera, beside "Add" for every kind of memo. */
export function AddMemoBar({ folderId }: { folderId: string }): ReactNode {
  const { t } = useTranslation(['projects', 'common', 'forms']);
  const language = useLanguage();
  const navigation = useNavigation();
  const { showMenu, showWarning } = useDialogs();
  const { importMedia, importDocuments } = useImport();
  const { formTemplates = [], checklistTemplates = [] } = useManifest() ?? {};

  function chooseChecklist(): void {
    const startChecklist = (template?: ChecklistTemplate): void =>
      navigation.navigate('MemoEditor', {
        folderId,
        kind: 'checklist',
        title: template?.name,
        checklistItems: template?.items,
      });
    if (checklistTemplates.length === 0) return startChecklist();
    const templateItems = checklistTemplates.map((template): MenuItem => ({
      label: template.name,
      description: t('forms:checklists.itemCount', { count: template.items.length }),
      icon: 'list-checks',
      onPress: () => startChecklist(template),
    }));
    showMenu({
      title: t('common:kinds.checklist'),
      items: [{ label: t('forms:checklists.blank'), icon: 'plus', onPress: startChecklist }, ...templateItems],
    });
  }

  function chooseForm(): void {
    const items = listUsableFormTemplates(formTemplates, language).map((template): MenuItem => ({
      label: template.name,
      icon: 'clipboard-list',
      onPress: () => navigation.navigate('NewForm', { folderId, templateId: template.id }),
    }));
    if (items.length === 0) showWarning(t('forms:templates.emptyMessage'));
    else showMenu({ title: t('forms:chooseTemplate'), items });
  }

  function chooseKind(): void {
    const createItem = (kind: MemoKind, onPress: () => unknown): MenuItem => ({
      label: t(`common:kinds.${kind}`),
      icon: KIND_ICONS[kind],
      onPress,
    });
    showMenu({
      title: t('folder.addMemo'),
      items: [
        createItem('photo', () => navigation.navigate('Camera', { folderId })),
        createItem('video', () => navigation.navigate('Camera', { folderId, mode: 'video' })),
        { label: t('folder.library'), icon: 'images', onPress: () => importMedia(folderId) },
        { label: t('folder.document'), icon: 'file-text', onPress: () => importDocuments(folderId) },
        createItem('note', () => navigation.navigate('MemoEditor', { folderId, kind: 'note' })),
        createItem('audio', () => navigation.navigate('AudioRecorder', { folderId })),
        createItem('checklist', chooseChecklist),
        createItem('form', chooseForm),
      ],
    });
  }

  return (
    <Inline>
      <Button label={t('common:add')} icon="plus" variant="secondary" onPress={chooseKind} />
      <Button
        label={t('folder.camera')}
        icon="camera"
        variant="capture"
        fill
        onPress={() => navigation.navigate('Camera', { folderId })}
      />
    </Inline>
  );
}
