import { Button, Checkbox, Modal, Stack, Text } from '@mantine/core';
import {
  draftSiteDiary,
  findSiteDiaryTemplate,
  isSharedWithFolder,
  routes,
  suggestDiaryFolder,
} from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { formatCount, language } from '../../i18n/language';
import { defectText } from '../../i18n/texts';
import { QueryView } from '../../ui/states';
import { FolderSelect } from '../folders/FolderSelect';
import { NewFormView } from '../forms/form-views';
import { useOpenProject } from '../projects/project-data';

interface DiaryDraftProps {
  date: string;
  onClose: (memoId: string | undefined) => void;
}

/** Asks where the report goes and which restricted memos it may use, and then opens the filled form. */
export function DiaryDraft({ date, onClose }: DiaryDraftProps): ReactNode {
  const { company, users, formTemplates } = useCompany();
  const projectData = useOpenProject();
  const query = useApiQuery(routes.getDiarySources, { params: { id: projectData.project.id, date } });
  const [folderId, setFolderId] = useState<string>();
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const [isConfirmed, setIsConfirmed] = useState(false);

  const { memos: allMemos = [], previousReport = null } = query.data ?? {};
  const templateVersion = findSiteDiaryTemplate(formTemplates, language)?.versions.at(-1);
  const folder = projectData.findFolder(folderId) ?? suggestDiaryFolder(projectData.folders, previousReport);
  const restrictedMemos = allMemos.filter((memo) => folder && !isSharedWithFolder(memo, folder.id, projectData));
  const memos = allMemos.filter((memo) => !restrictedMemos.includes(memo) || addedIds.includes(memo.id));
  const text = defectText.diary;

  if (isConfirmed && folder && templateVersion) {
    const answers = draftSiteDiary({
      date,
      timeZone: company.timeZone,
      fields: templateVersion.fields,
      memos,
      previousReport,
      users,
    });
    return (
      <NewFormView
        folder={folder}
        templateVersionId={templateVersion.id}
        diaryDate={date}
        suggestedAnswers={answers}
        onClose={onClose}
      />
    );
  }
  return (
    <Modal opened title={formatDate(date, language, 'full')} onClose={() => onClose(undefined)}>
      <QueryView query={query}>
        {() => (
          <Stack>
            <Text>{templateVersion ? formatCount(text, 'sourceCount', memos.length) : text.noTemplate}</Text>
            <FolderSelect
              label={text.saveIn}
              folders={projectData.folders}
              requiredLevel="edit"
              value={folder?.id}
              onChange={(id) => setFolderId(id ?? undefined)}
            />
            {restrictedMemos.length > 0 && (
              <Checkbox.Group
                label={text.restricted}
                description={text.restrictedHint}
                value={addedIds}
                onChange={setAddedIds}
              >
                <Stack gap={8} my={8}>
                  {restrictedMemos.map(({ id, title }) => (
                    <Checkbox key={id} value={id} label={title} />
                  ))}
                </Stack>
              </Checkbox.Group>
            )}
            <Button
              variant="filled"
              ml="auto"
              disabled={!folder || !templateVersion}
              onClick={() => setIsConfirmed(true)}
            >
              {text.draft}
            </Button>
          </Stack>
        )}
      </QueryView>
    </Modal>
  );
}
