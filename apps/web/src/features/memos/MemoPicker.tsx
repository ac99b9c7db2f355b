import { Checkbox, SimpleGrid, Stack, Text, UnstyledButton } from '@mantine/core';
import { routes, type MemoKind } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { usePagedList } from '../../api/queries';
import { LoadMoreButton, QueryView } from '../../ui/states';
import { KIND_ICONS, Thumbnail } from './Thumbnail';

interface MemoPickerProps {
  projectId: string;
  kind: MemoKind;
  emptyTitle: string;
  excludedId?: string;
  selectedIds?: string[];
  onSelect: (memoId: string) => void;
}

/** A grid of a project's memos of one kind, newest first. */
export function MemoPicker({
  projectId,
  kind,
  emptyTitle,
  excludedId,
  selectedIds,
  onSelect,
}: MemoPickerProps): ReactNode {
  const list = usePagedList(routes.listProjectMemos, { params: { id: projectId }, query: { kind } });
  return (
    <Stack>
      <QueryView query={list} empty={{ icon: KIND_ICONS[kind], title: emptyTitle }}>
        {(memos) => (
          <SimpleGrid cols={4} spacing={4} mah="60vh" style={{ overflow: 'auto' }}>
            {memos
              .filter(({ id }) => id !== excludedId)
              .map((memo) => {
                const isSelected = selectedIds?.includes(memo.id);
                return (
                  <UnstyledButton
                    key={memo.id}
                    className="memo-item"
                    p={8}
                    data-selected={isSelected}
                    aria-pressed={isSelected}
                    onClick={() => onSelect(memo.id)}
                  >
                    <Thumbnail memo={memo} width="100%" height={120} />
                    <Text truncate mt={4}>
                      {memo.title}
                    </Text>
                    {isSelected && <Checkbox.Indicator checked className="memo-checkbox" />}
                  </UnstyledButton>
                );
              })}
          </SimpleGrid>
        )}
      </QueryView>
      <LoadMoreButton list={list} />
    </Stack>
  );
}
