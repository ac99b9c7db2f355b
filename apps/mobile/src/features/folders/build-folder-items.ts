import type { MemoCard } from '../../memos/displayed-memo';
import type { Subfolder } from './folder-queries';

export type FolderItem = { key: string } & (
  { type: 'folder'; folder: Subfolder } | { type: 'day'; date: string } | { type: 'cards'; cards: MemoCard[] }
);

/** The rows of the Folder view: subfolders, then the memos under a heading per day, columnCount in a row. */
export function buildFolderItems(subfolders: Subfolder[], cards: MemoCard[], columnCount: number): FolderItem[] {
  const cardsByDate = new Map<string, MemoCard[]>();
  for (const card of cards) {
    const dayCards = cardsByDate.get(card.captureDate) ?? [];
    dayCards.push(card);
    cardsByDate.set(card.captureDate, dayCards);
  }

  const items: FolderItem[] = subfolders.map((folder) => ({ key: folder.id, type: 'folder', folder }));
  for (const [date, dayCards] of cardsByDate) {
    items.push({ key: date, type: 'day', date });
    dayCards.forEach(({ id }, index) => {
      if (index % columnCount === 0)
        items.push({ key: id, type: 'cards', cards: dayCards.slice(index, index + columnCount) });
    });
  }
  return items;
}
