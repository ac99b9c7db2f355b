import { getDiaryDayState, hasLevel } from '@project-documentation/domain';
import { and, eq } from 'drizzle-orm';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { memos } from '../../database/schema';
import { useDates } from '../../i18n/use-dates';
import { toProjectTarget, useOpenMemo } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/params';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Button, Header, Row, ScrollScreen, Section } from '../../ui';
import { useFolderContext, useProjectFolders } from '../folders/folder-hooks';
import { listCards } from '../memos/card-queries';
import { MemoCardRow } from '../memos/MemoCardRow';
import { listDiaryDays } from './diary-queries';
import { DiaryCalendar } from './DiaryCalendar';
import { DraftSheet } from './DraftSheet';

export function SiteDiaryScreen({ route }: ScreenProps<'SiteDiary'>): ReactNode {
  const { t } = useTranslation(['defects', 'common']);
  const { projectId } = route.params;
  const { currentDate, formatDay } = useDates();
  const openMemo = useOpenMemo();
  const project = useFolderContext(toProjectTarget(projectId)).data?.project;
  const folders = useProjectFolders(projectId) ?? [];
  const [date, setDate] = useState(currentDate);
  const [isDrafting, setIsDrafting] = useState(false);
  const month = date.slice(0, 7);
  const { data: { days, reports } = { days: [], reports: [] } } = useDatabaseQuery({
    key: ['diary', projectId, date],
    topics: [`projectMemos:${projectId}`],
    keepsPreviousData: true,
    query: async (reader) => ({
      days: await listDiaryDays(reader, projectId, month),
      reports: await listCards(reader, and(eq(memos.projectId, projectId), eq(memos.diaryDate, date))),
    }),
  });
  const day = days.find((candidate) => candidate.date === date);
  const canDraft = project?.status === 'active' && folders.some(({ level }) => hasLevel(level, 'edit'));

  const footer = canDraft && (
    <Button
      label={t(date === currentDate ? 'diary.draftToday' : 'diary.draft')}
      icon="clipboard-list"
      variant={reports.length > 0 ? 'secondary' : 'primary'}
      onPress={() => setIsDrafting(true)}
    />
  );
  return (
    <ScrollScreen footer={footer}>
      <Header title={t('diary.title')} />
      <DiaryCalendar month={month} days={days} selectedDate={date} onSelect={setDate} />
      <Section title={formatDay(date)}>
        {reports.map((card) => (
          <MemoCardRow key={card.id} card={card} onPress={openMemo} />
        ))}
        {reports.length === 0 && (
          <Row
            icon="calendar-days"
            title={t(`diary.states.${getDiaryDayState(day)}`)}
            subtitle={t('common:memoCount', { count: day?.memoCount ?? 0 })}
          />
        )}
      </Section>
      {isDrafting && project && (
        <DraftSheet project={project} folders={folders} date={date} onClose={() => setIsDrafting(false)} />
      )}
    </ScrollScreen>
  );
}
