import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenMemo } from '../../navigation/actions';
import { Inline, Section, Text } from '../../ui';
import { DefectBadge } from '../defects/DefectBadge';
import { MemoCardRow } from '../memos/MemoCardRow';
import { usePeople } from '../people/use-people';
import type { Activity, DashboardMemo } from './dashboard-queries';

const COLLAPSED_COUNT = 4;

export function MemoSection({ title, items }: { title: string; items: (DashboardMemo | Activity)[] }): ReactNode {
  const { t } = useTranslation();
  const openMemo = useOpenMemo();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_COUNT);
  const expandAction = { label: t('showMore'), onPress: () => setIsExpanded(true) };
  return (
    <Section title={title} action={visibleItems.length < items.length ? expandAction : undefined}>
      {visibleItems.map((item) =>
        'kind' in item ? (
          <ActivityRow key={item.card.id} activity={item} />
        ) : (
          <MemoCardRow key={item.card.id} card={item.card} caption={item.projectName} onPress={openMemo} />
        ),
      )}
    </Section>
  );
}

function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const { card, projectName, kind, actorId, comment } = activity;
  const { t } = useTranslation('home');
  const openMemo = useOpenMemo();
  const name = usePeople().getName(actorId);
  return (
    <MemoCardRow card={card} caption={projectName} onPress={() => openMemo(card.id, comment?.id)}>
      <Text variant="secondary" numberOfLines={2}>
        {kind === 'mention' || kind === 'comment'
          ? `${name}: ${comment?.body ?? ''}`
          : t(`dashboard.kinds.${kind}`, { name })}
      </Text>
      {card.defect && (
        <Inline>
          <DefectBadge defect={card.defect} />
        </Inline>
      )}
    </MemoCardRow>
  );
}
