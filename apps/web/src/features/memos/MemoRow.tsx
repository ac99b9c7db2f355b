import { Box, Text } from '@mantine/core';
import type { MemoSummary } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useCompany } from '../../api/use-company';
import { language } from '../../i18n/language';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { DefectBadge } from '../defects/DefectBadge';
import { Thumbnail } from './Thumbnail';

/** A memo in a list that spans projects. */
export function MemoRow({
  memo,
  title = memo.title,
  excerpt,
  details,
}: {
  memo: MemoSummary;
  title?: ReactNode;
  excerpt?: ReactNode;
  /** Follows the project's name. Defaults to the memo's author and date. */
  details?: string[];
}): ReactNode {
  const { findProject, getName } = useCompany();
  const { parameters, buildMemoLink } = useUrlParameters();
  const shownDetails = details ?? [getName(memo.createdBy), formatDate(memo.captureDate, language)];
  return (
    <Link className="row" to={buildMemoLink(memo.id)} aria-current={parameters.memo === memo.id}>
      <Thumbnail memo={memo} width={64} height={48} />
      <Box flex={1} miw={0}>
        <Text fw={550} truncate>
          {title}
        </Text>
        {excerpt && <Text lineClamp={2}>{excerpt}</Text>}
        <Text size="xs" c="dimmed" truncate>
          {[findProject(memo.projectId)?.name, ...shownDetails].join(' · ')}
        </Text>
      </Box>
      {memo.defect && <DefectBadge defect={memo.defect} />}
    </Link>
  );
}
