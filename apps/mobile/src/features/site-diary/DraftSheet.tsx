import {
  draftSiteDiary,
  findSiteDiaryTemplate,
  isSharedWithFolder,
  suggestDiaryFolder,
  toggleItem,
  type Folder,
  type Project,
} from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { useManifest } from '../../runtime/hooks';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Banner, Button, ChoiceRow, Panel, PickerField, Section, Sheet, Text } from '../../ui';
import { useProjectAudience } from '../folders/folder-hooks';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';
import { KIND_ICONS } from '../memos/kind-icons';
import { usePeople } from '../people/use-people';
import { getDiarySources } from './diary-queries';

interface DraftSheetProps {
  project: Project;
  folders: Folder[];
  date: string;
  onClose: () => void;
}

/** Settles the report's folder and, since that decides who reads it, which memos the draft uses. */
export function DraftSheet({ project, folders, date, onClose }: DraftSheetProps): ReactNode {
  const { t } = useTranslation('defects');
  const language = useLanguage();
  const navigation = useNavigation();
  const { timeZone } = useDates();
  const { users } = usePeople();
  const audience = useProjectAudience(project);
  const template = findSiteDiaryTemplate(useManifest()?.formTemplates ?? [], language);
  const [chosenFolder, setChosenFolder] = useState<Folder>();
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const { data: sources } = useDatabaseQuery({
    key: ['diarySources', project.id, date, timeZone],
    topics: [`projectMemos:${project.id}`],
    query: (reader) => getDiarySources(reader, project.id, date, timeZone),
  });
  const folder = chosenFolder ?? suggestDiaryFolder(folders, sources?.previousReport ?? null);
  const title = formatDate(date, language, 'full');
  if (!sources || !audience || !folder) return null;
  if (!template)
    return (
      <Sheet title={title} onClose={onClose}>
        <Banner tone="warning" message={t('diary.noTemplate')} />
      </Sheet>
    );

  const { previousReport } = sources;
  const restrictedMemos = [...sources.memos, ...(previousReport ? [previousReport] : [])].filter(
    (memo) => !isSharedWithFolder(memo, folder.id, { audience, folders }),
  );
  const isUsed = (memo: DisplayedMemo): boolean => !restrictedMemos.includes(memo) || addedIds.includes(memo.id);
  const usedMemos = sources.memos.filter(isUsed);

  const openDraft = (): void => {
    const fields = template.versions.at(-1)?.fields ?? [];
    const answers = draftSiteDiary({
      date,
      timeZone,
      fields,
      users,
      memos: usedMemos,
      previousReport: previousReport && isUsed(previousReport) ? previousReport : null,
    });
    onClose();
    navigation.navigate('NewForm', { folderId: folder.id, templateId: template.id, diary: { date, answers } });
  };

  function selectFolder(selectedFolder: Folder): void {
    setIsChoosingFolder(false);
    setChosenFolder(selectedFolder);
    setAddedIds([]);
  }

  if (isChoosingFolder) {
    return (
      <FolderPickerSheet
        title={t('diary.saveIn')}
        projectId={project.id}
        isProjectFixed
        onSelect={selectFolder}
        onClose={() => setIsChoosingFolder(false)}
      />
    );
  }
  return (
    <Sheet title={title} footer={<Button label={t('diary.draft')} onPress={openDraft} />} onClose={onClose}>
      <Panel>
        <Text>{t('diary.sourceCount', { count: usedMemos.length })}</Text>
        <PickerField
          label={t('diary.saveIn')}
          valueLabel={folder.path}
          icon="folder"
          onPress={() => setIsChoosingFolder(true)}
        />
      </Panel>
      {restrictedMemos.length > 0 && (
        <Section title={t('diary.restricted')}>
          <Banner tone="warning" message={t('diary.restrictedHint')} />
          {restrictedMemos.map((memo) => (
            <ChoiceRow
              key={memo.id}
              role="checkbox"
              icon={KIND_ICONS[memo.kind]}
              title={memo.title}
              isChecked={addedIds.includes(memo.id)}
              onPress={() => setAddedIds(toggleItem(addedIds, memo.id))}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
