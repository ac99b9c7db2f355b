import { radii, touchTargets } from '@project-documentation/design-tokens';
import {
  getDiaryDayState,
  getMonthRange,
  listMonthWeeks,
  shiftMonth,
  type DiaryDay,
} from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { createStyles, Icon, IconButton, Inline, Text, Toolbar } from '../../ui';

const STATE_MARKS = {
  reported: { name: 'circle-check', color: 'success' },
  missing: { name: 'circle-alert', color: 'warning' },
} as const;
const MARK_SIZE = 16;

interface DiaryCalendarProps {
  /** yyyy-mm. */
  month: string;
  days: DiaryDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DiaryCalendar({ month, days, selectedDate, onSelect }: DiaryCalendarProps): ReactNode {
  const { t } = useTranslation('defects');
  const styles = useStyles();
  const language = useLanguage();
  const { currentDate } = useDates();
  const weeks = listMonthWeeks(month);
  const formatPart = (date: string | null, options: Intl.DateTimeFormatOptions): string =>
    new Date(`${date}T12:00:00Z`).toLocaleDateString(language, { ...options, timeZone: 'UTC' });

  function showMonth(offset: number): void {
    const { toDate } = getMonthRange(shiftMonth(month, offset));
    onSelect(toDate < currentDate ? toDate : currentDate);
  }

  function renderDay(date: string | null, index: number): ReactNode {
    if (!date) return <View key={index} style={styles.cell} />;
    const state = getDiaryDayState(days.find((day) => day.date === date));
    const isFuture = date > currentDate;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={`${formatDate(date, language, 'full')}: ${t(`diary.states.${state}`)}`}
        aria-selected={date === selectedDate}
        disabled={isFuture}
        onPress={() => onSelect(date)}
        style={({ pressed }) => [styles.cell, styles.day, (pressed || date === selectedDate) && styles.selected]}
      >
        <Text
          variant={date === currentDate ? 'strong' : 'body'}
          color={isFuture ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(-2))}
        </Text>
        <View style={styles.mark}>{state !== 'none' && <Icon {...STATE_MARKS[state]} size={MARK_SIZE} />}</View>
      </Pressable>
    );
  }

  return (
    <Toolbar>
      <Inline padding="xs">
        <IconButton icon="chevron-left" label={t('diary.previousMonth')} onPress={() => showMonth(-1)} />
        <Text role="heading" variant="strong" align="center" style={styles.cell}>
          {formatPart(`${month}-01`, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('diary.nextMonth')}
          isDisabled={currentDate.startsWith(month)}
          onPress={() => showMonth(1)}
        />
      </Inline>
      <View aria-hidden style={styles.week}>
        {weeks[1]?.map((date) => (
          <Text key={date} variant="caption" align="center" style={styles.cell}>
            {formatPart(date, { weekday: 'short' })}
          </Text>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
      <Inline gap="lg" padding="md" wrap style={styles.legend}>
        {(['reported', 'missing'] as const).map((state) => (
          <Inline key={state} gap="xs">
            <Icon {...STATE_MARKS[state]} size={MARK_SIZE} />
            <Text variant="caption">{t(`diary.states.${state}`)}</Text>
          </Inline>
        ))}
      </Inline>
    </Toolbar>
  );
}

const useStyles = createStyles((colors) => ({
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  day: { minHeight: touchTargets.minimum, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  selected: { backgroundColor: colors.primaryMuted, boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  mark: { height: MARK_SIZE },
  legend: { justifyContent: 'center' },
}));
