import { Badge, Box, Group, Text } from '@mantine/core';
import type { MemoSummary } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { MessageSquareIcon, PlayIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { formatCount, language } from '../../i18n/language';
import { commonText, desktopText, memoText } from '../../i18n/texts';
import { DefectBadge } from '../defects/DefectBadge';
import { Thumbnail } from '../memos/Thumbnail';

export const CARD_TEXT_HEIGHT = 70;

function MemoTitle({ memo }: { memo: MemoSummary }): ReactNode {
  return (
    <Group gap={6} wrap="nowrap">
      {memo.unread && <span className="unread-dot" role="img" aria-label={memoText.unread} />}
      <Text fw={memo.unread ? 650 : 500} truncate title={memo.title}>
        {memo.title}
      </Text>
      {memo.commentCount > 0 && (
        <Group
          gap={3}
          ml="auto"
          flex="none"
          fz="xs"
          c="dimmed"
          title={formatCount(memoText.comments, 'count', memo.commentCount)}
        >
          <MessageSquareIcon size={13} />
          {memo.commentCount}
        </Group>
      )}
    </Group>
  );
}

function MemoBadges({ memo }: { memo: MemoSummary }): ReactNode {
  return (
    <>
      {memo.kind === 'video' && (
        <Badge color="neutral" leftSection={<PlayIcon size={12} />}>
          {commonText.kinds.video}
        </Badge>
      )}
      {memo.awaitingUpload && <Badge color="warning">{memoText.uploading}</Badge>}
      {memo.currentVersion?.signed && <Badge color="success">{memoText.signed}</Badge>}
      {memo.defect && <DefectBadge defect={memo.defect} />}
    </>
  );
}

interface MemoCardContentProps {
  memo: MemoSummary;
  imageHeight: number;
  /** Defaults to the date with the tags or the author. */
  caption?: string;
}

export function MemoCardContent({ memo, imageHeight, caption }: MemoCardContentProps): ReactNode {
  const { getName } = useCompany();
  return (
    <>
      <Box pos="relative" mb={6}>
        {memo.kind === 'note' && memo.description ? (
          <Box h={imageHeight} p="sm" bg="var(--surfaceMuted)">
            <Text size="xs" lh={1.5} lineClamp={6} className="user-text">
              {memo.description}
            </Text>
          </Box>
        ) : (
          <Thumbnail memo={memo} width="100%" height={imageHeight} />
        )}
        <Group pos="absolute" left={6} bottom={6} gap={4}>
          <MemoBadges memo={memo} />
        </Group>
      </Box>
      <MemoTitle memo={memo} />
      <Text size="xs" c="dimmed" truncate>
        {caption ?? `${formatDate(memo.captureDate, language)} · ${memo.tags.join(', ') || getName(memo.createdBy)}`}
      </Text>
    </>
  );
}

export function MemoTableHeader(): ReactNode {
  const headings = ['', commonText.title, commonText.tags, memoText.details.author, desktopText.date];
  return (
    <div className="table-row table-header memo-table-row" aria-hidden>
      {headings.map((heading) => (
        <span key={heading}>{heading}</span>
      ))}
    </div>
  );
}

export function MemoTableCells({ memo }: { memo: MemoSummary }): ReactNode {
  const { getName } = useCompany();
  return (
    <>
      <Thumbnail memo={memo} width={40} height={40} />
      <Group gap={8} wrap="nowrap">
        <Box miw={0}>
          <MemoTitle memo={memo} />
        </Box>
        <MemoBadges memo={memo} />
      </Group>
      <Text c="dimmed" truncate>
        {memo.tags.join(', ')}
      </Text>
      <Text truncate>{getName(memo.createdBy)}</Text>
      <Text>{formatDate(memo.captureDate, language)}</Text>
    </>
  );
}
