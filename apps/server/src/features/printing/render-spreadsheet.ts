import { truncateText } from '@project-documentation/domain';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

/** Excel allows 32,767 UTF-16 code units in a cell, and a character can take two. */
const MAX_CELL_LENGTH = 16_000;

type SpreadsheetValue = string | number | { date: string } | null | undefined;

export interface Spreadsheet {
  columns: { title: string; width: number }[];
  rows: SpreadsheetValue[][];
}

/** Every cell has an explicit type, so that text never becomes a formula, a number or a date. */
function toCell(value: SpreadsheetValue): Cell {
  if (value === null || value === undefined) return null;
  if (typeof value === 'number') return { type: Number, value, alignVertical: 'top' };
  if (typeof value === 'string')
    return { type: String, value: truncateText(value, MAX_CELL_LENGTH), format: '@', wrap: true, alignVertical: 'top' };
  return { type: Date, value: new Date(value.date), format: 'dd\\.mm\\.yyyy', alignVertical: 'top' };
}

export function renderSpreadsheet({ columns, rows }: Spreadsheet): Promise<Uint8Array> {
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' }));
  return writeExcelFile([header, ...rows.map((row) => row.map(toCell))], {
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
