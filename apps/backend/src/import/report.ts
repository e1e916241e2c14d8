import type { Plan, Remark } from './plan';
import { quoted } from '../quoted';
import { hasHours } from './room';

export interface ImportOptions {
  publish?: boolean;
  dryRun?: boolean;
}

const LABELS: Record<Remark['kind'], string> = { skipped: 'skipped, ', known: 'skipped, ', warning: '' };

function count(amount: number, one: string, many: string): string {
  return `${amount} ${amount === 1 ? one : many}`;
}

/** Every remark by its line, then the totals. */
export function reportOf(
  { wineries, remarks }: Plan,
  unusedHeadings: string[],
  { publish, dryRun }: ImportOptions,
): string {
  const rowsOf = (wanted: Remark['kind']): number => remarks.filter(({ kind }) => kind === wanted).length;
  const rooms = wineries.flatMap((winery) => winery.rooms);
  const read = rooms.filter(hasHours).length;
  const unread = rooms.filter((room) => room.hoursNote && !hasHours(room)).length;
  const approximate = wineries.filter((winery) => winery.approximate).length;
  const added = count(wineries.length, 'winery', 'wineries');
  return [
    ...remarks.map(({ line, kind, cause }) => `Line ${line}: ${LABELS[kind]}${cause}`),
    unusedHeadings.length > 0 && `Columns not used: ${unusedHeadings.map(quoted).join(', ')}`,
    `${dryRun ? 'Would import' : 'Imported'} ${added} as ${publish ? 'published' : 'drafts'}.`,
    read + unread > 0 && `Hours: ${read} read, ${unread} kept as a note.`,
    approximate > 0 && `Approximate pins, for staff to place: ${approximate}.`,
    rowsOf('known') > 0 && `Already in the guide and left unchanged: ${rowsOf('known')}.`,
    rowsOf('skipped') > 0 && `Skipped ${count(rowsOf('skipped'), 'row', 'rows')}.`,
    dryRun && 'Nothing was written.',
  ]
    .filter(Boolean)
    .join('\n');
}
