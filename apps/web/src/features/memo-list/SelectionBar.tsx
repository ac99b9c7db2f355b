import { Box, Text } from '@mantine/core';
import type { MemoSummary } from '@project-documentation/domain';
import { formatMessage, formatNumber } from '@project-documentation/translations';
import { XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { PagedList } from '../../api/queries';
import { language } from '../../i18n/language';
import { desktopText, projectText } from '../../i18n/texts';
import { ActionButton, IconButton } from '../../ui/buttons';
import type { MemoSelection } from './selection';

interface SelectionBarProps {
  selectedCount: number;
  list: PagedList<MemoSummary>;
  onSelectionChange: (selection: MemoSelection) => void;
  children: ReactNode;
}

export function SelectionBar({ selectedCount, list, onSelectionChange, children }: SelectionBarProps): ReactNode {
  const selectAll = async (): Promise<void> => onSelectionChange({ ids: (await list.loadAll()).map(({ id }) => id) });
  return (
    <Box className="toolbar" bg="var(--primaryMuted)" pl={8}>
      <IconButton icon={XIcon} label={desktopText.clearSelection} onClick={() => onSelectionChange({ ids: [] })} />
      <Text fw={600}>
        {formatMessage(projectText.selection.count, { count: formatNumber(selectedCount, language) })}
      </Text>
      <ActionButton size="xs" variant="subtle" px={4} mr="auto" action={selectAll}>
        {desktopText.selectAll}
      </ActionButton>
      {children}
    </Box>
  );
}
