import { Box, Checkbox } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import type { MemoSummary } from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import type { DragEvent, MouseEvent, ReactNode } from 'react';
import { Link } from 'react-router';
import { desktopText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { VirtualList } from '../../ui/VirtualList';
import { startDrag } from '../folders/use-folder-drop';
import { CARD_TEXT_HEIGHT, MemoCardContent, MemoTableCells, MemoTableHeader } from './memo-items';
import { selectRange, toggleSelection, type MemoSelection } from './selection';

const MIN_CARD_WIDTH = 200;
const IMAGE_ASPECT_RATIO = 4 / 3;
const TABLE_ROW_HEIGHT = 52;

interface MemoCollectionProps {
  memos: MemoSummary[];
  isTable: boolean;
  selection: MemoSelection;
  onSelectionChange: (selection: MemoSelection) => void;
  onEndReached: (() => void) | undefined;
}

/** A virtualized grid or table. A click opens a memo, and Shift and Ctrl select several. */
export function MemoCollection({
  memos,
  isTable,
  selection,
  onSelectionChange,
  onEndReached,
}: MemoCollectionProps): ReactNode {
  const { ref, width } = useElementSize();
  const { parameters, buildMemoLink } = useUrlParameters();
  const columnCount = isTable ? 1 : Math.max(1, Math.floor(width / MIN_CARD_WIDTH));
  const imageHeight = Math.round(width / columnCount / IMAGE_ASPECT_RATIO);
  const openIndex = memos.findIndex(({ id }) => id === parameters.memo);

  const selectedIds = new Set(selection.ids);

  function dragMemos(event: DragEvent, memo: MemoSummary): void {
    const draggedMemos = selectedIds.has(memo.id) ? memos.filter(({ id }) => selectedIds.has(id)) : [memo];
    startDrag(event, { memos: draggedMemos.map(({ id, projectId, folderId }) => ({ id, projectId, folderId })) });
  }

  function selectMemo(event: MouseEvent, id: string): void {
    // As in a file manager, the open memo is the first of the selection.
    const startsFromOpenMemo =
      selection.ids.length === 0 && parameters.memo !== id && (event.shiftKey || event.ctrlKey || event.metaKey);
    const previous = startsFromOpenMemo && parameters.memo ? toggleSelection(selection, parameters.memo) : selection;
    onSelectionChange(
      event.shiftKey
        ? selectRange(
            previous,
            id,
            memos.map((memo) => memo.id),
          )
        : toggleSelection(previous, id),
    );
  }

  function handleClick(event: MouseEvent, memo: MemoSummary): void {
    if (!event.shiftKey && !event.ctrlKey && !event.metaKey && !memo.deleted) return onSelectionChange({ ids: [] });
    event.preventDefault();
    selectMemo(event, memo.id);
  }

  function renderMemo(memo: MemoSummary): ReactNode {
    const isSelected = selectedIds.has(memo.id);
    return (
      <div key={memo.id} className="memo-item" data-selected={isSelected || memo.id === parameters.memo}>
        <Link
          to={buildMemoLink(memo.id)}
          className={`plain-link ${isTable ? 'table-row memo-table-row' : 'memo-card'}`}
          onClick={(event) => handleClick(event, memo)}
          onDragStart={(event) => dragMemos(event, memo)}
        >
          {isTable ? <MemoTableCells memo={memo} /> : <MemoCardContent memo={memo} imageHeight={imageHeight} />}
        </Link>
        <Checkbox
          className="memo-checkbox"
          aria-label={formatMessage(desktopText.select, { name: memo.title })}
          checked={isSelected}
          onChange={() => undefined}
          onClick={(event) => selectMemo(event, memo.id)}
        />
      </div>
    );
  }

  return (
    <Box ref={ref} className="column memo-table" pt={isTable ? 0 : 8}>
      {isTable && <MemoTableHeader />}
      {width > 0 && (
        <VirtualList
          rowCount={Math.ceil(memos.length / columnCount)}
          rowHeight={isTable ? TABLE_ROW_HEIGHT : imageHeight + CARD_TEXT_HEIGHT}
          revealedIndex={Math.floor(openIndex / columnCount)}
          onEndReached={onEndReached}
          renderRow={(index) => (
            <div
              style={{
                display: 'grid',
                gridTemplateColumns: `repeat(${columnCount}, 1fr)`,
                paddingInline: isTable ? 0 : 8,
              }}
            >
              {memos.slice(index * columnCount, (index + 1) * columnCount).map(renderMemo)}
            </div>
          )}
        />
      )}
    </Box>
  );
}
