import { Anchor, Badge, Button, Group, Stack, Text } from '@mantine/core';
import { getDiaryDayState, listMonthWeeks, type DiaryDay } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { PlusIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useCompany } from '../../api/use-company';
import { formatCount, language } from '../../i18n/language';
import { commonText, defectText, desktopText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';

function DayCell({ date, day, canDraft }: { date: string; day: DiaryDay | undefined; canDraft: boolean }): ReactNode {
  const { currentDate } = useCompany();
  const { setParameters, openMemo } = useUrlParameters();
  const state = getDiaryDayState(day);
  const text = defectText.diary;
  const buttonProps = { fullWidth: true, size: 'compact-xs', h: 24, variant: 'light' } as const;
  return (
    <Stack gap={4}>
      <Group justify="space-between" gap={0} h={24}>
        {date === currentDate ? (
          <Badge variant="filled" px={6}>
            {Number(date.slice(8))}
          </Badge>
        ) : (
          <Text fw={600}>{Number(date.slice(8))}</Text>
        )}
        {canDraft && state === 'none' && date <= currentDate && (
          <IconButton
            icon={PlusIcon}
            size={24}
            p={4}
            label={`${text.draft}: ${formatDate(date, language)}`}
            onClick={() => setParameters({ draft: date })}
          />
        )}
      </Group>
      {day && day.memoCount > 0 && (
        <Anchor component={Link} size="xs" to={`..?fromDate=${date}&toDate=${date}`}>
          {formatCount(commonText, 'memoCount', day.memoCount)}
        </Anchor>
      )}
      {day?.reportMemoIds.map((memoId) => (
        <Button
          key={memoId}
          {...buttonProps}
          color="success"
          title={text.states.reported}
          onClick={() => openMemo(memoId)}
        >
          {desktopText.diary.report}
        </Button>
      ))}
      {state === 'missing' && (
        <Button
          {...buttonProps}
          color="warning"
          title={text.states.missing}
          disabled={!canDraft}
          onClick={() => setParameters({ draft: date })}
        >
          {desktopText.diary.missing}
        </Button>
      )}
    </Stack>
  );
}

export function DiaryCalendar({
  month,
  days,
  canDraft,
}: {
  month: string;
  days: DiaryDay[];
  canDraft: boolean;
}): ReactNode {
  const weeks = listMonthWeeks(month);
  // The second week of a month is always complete.
  const weekdays = weeks[1]?.map((date) =>
    new Date(date ?? '').toLocaleDateString(language, { weekday: 'short', timeZone: 'UTC' }),
  );
  return (
    <table className="calendar">
      <thead>
        <tr>
          {weekdays?.map((weekday) => (
            <th key={weekday} className="section-title">
              {weekday}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {weeks.map((week, weekIndex) => (
          <tr key={weekIndex}>
            {week.map((date, dayIndex) => (
              <td key={dayIndex}>
                {date && <DayCell date={date} day={days.find((day) => day.date === date)} canDraft={canDraft} />}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
