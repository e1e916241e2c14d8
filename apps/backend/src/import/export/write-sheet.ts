import type { ListFormat } from '@winery-guide/schemas';
import Papa from 'papaparse';
import writeWorkbook, { type Cell } from 'write-excel-file/node';
import { guarded } from '../files/cell-text';

export type Value = string | number | null | undefined;

/** Without it, Excel takes UTF-8 for Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

function csvOf(headings: string[], rows: Value[][]): Buffer {
  const data = rows.map((row) => row.map((value) => (typeof value === 'string' ? guarded(value) : value)));
  // Some spreadsheets also cut at semicolons and tabs.
  const quotes = (value: unknown): boolean => /[;\t]/.test(String(value));
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse([headings, ...data], { quotes })}\r\n`);
}

function workbookCell(value: Value): Cell {
  if (typeof value === 'number') return value;
  const text = value?.startsWith("'") ? guarded(value) : (value ?? '');
  // Typed as text, so that the 11-5 which someone enters stays hours. In a workbook, _x0041_ would be an A.
  return { type: String, format: '@', value: text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') };
}

/** `columns` gives each heading its width. */
export async function writeSheet(
  format: ListFormat,
  columns: Record<string, number>,
  rows: Value[][],
): Promise<Buffer> {
  const headings = Object.keys(columns);
  if (format === 'csv') return csvOf(headings, rows);
  const header = headings.map((value): Cell => ({ value, fontWeight: 'bold' }));
  return writeWorkbook([header, ...rows.map((row) => row.map(workbookCell))], {
    sheet: 'Wineries',
    stickyRowsCount: 1,
    columns: Object.values(columns).map((width) => ({ width })),
  }).toBuffer();
}
