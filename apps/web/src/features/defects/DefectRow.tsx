import { Box, Flex, Text } from '@mantine/core';
import type { Defect, MemoSummary } from '@project-documentation/domain';
import { formatDate, formatMessage } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { language } from '../../i18n/language';
import { defectText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { Thumbnail } from '../memos/Thumbnail';
import { useOpenProject } from '../projects/project-data';
import { useGetAssigneeName } from './defect-hooks';
import { DefectBadge } from './DefectBadge';

export const DEFECT_ROW_HEIGHT = 65;

export function DefectRow({ memo, defect }: { memo: MemoSummary; defect: Defect }): ReactNode {
  const { findFolder } = useOpenProject();
  const { parameters, buildMemoLink } = useUrlParameters();
  const getAssigneeName = useGetAssigneeName();
  return (
    <Link
      className="row"
      style={{ paddingInline: 16 }}
      to={buildMemoLink(memo.id)}
      aria-current={memo.id === parameters.memo}
    >
      <Thumbnail memo={memo} width={64} height={48} />
      <Box flex={3} miw={0}>
        <Text fw={550} truncate>
          {memo.title}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {findFolder(memo.folderId)?.path}
        </Text>
      </Box>
      <Box flex={2} miw={0}>
        <Text truncate>{getAssigneeName(defect.assignee) || defectText.unassigned}</Text>
        <Text size="xs" c="dimmed" truncate>
          {defect.dueDate && formatMessage(defectText.due, { date: formatDate(defect.dueDate, language) })}
        </Text>
      </Box>
      <Flex w={130} justify="end">
        <DefectBadge defect={defect} />
      </Flex>
    </Link>
  );
}
