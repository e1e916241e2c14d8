import type { ListChoices, ListColumn, ListRemark, ListReport, ListRow } from '@winery-guide/schemas';
import { quoted } from '../quoted';

export interface ReportOptions extends ListChoices {
  /** Lists every remark and line, however many. */
  all?: boolean;
}

const TOPICS: Record<ListRemark['topic'], string> = {
  skipped: 'skipped rows',
  draft: 'drafts',
  hours: 'hours kept as a note',
  cell: 'remarks on cells',
  changed: 'changes',
  kept: 'edits that stand',
};
const MOST_REMARKS_A_TOPIC = 15;
const MOST_LINE_NUMBERS = 10;

function count(amount: number, one: string, many: string): string {
  return `${amount} ${amount === 1 ? one : many}`;
}

/** A topic's remarks, those that read alike on one line. */
function remarksOn(wanted: ListRemark['topic'], rows: ListRow[], all: boolean): string[] {
  const groups = new Map<string, ListRow[]>();
  for (const row of rows) {
    for (const { topic, text } of row.remarks) {
      if (topic === wanted) (groups.get(text) ?? groups.set(text, []).get(text)!).push(row);
    }
  }
  const listed = [...groups].slice(0, all ? Infinity : MOST_REMARKS_A_TOPIC);
  const lines = listed.map(([text, group]) => {
    const cause = wanted === 'skipped' ? `skipped, ${text}` : text;
    const shown = group.slice(0, all ? Infinity : MOST_LINE_NUMBERS);
    const more = group.length > shown.length ? ` and ${group.length - shown.length} more` : '';
    const names = more
      ? ''
      : [...new Set(shown.flatMap(({ name }) => name.replace(/\s+/g, ' ') || []))].join('; ');
    const numbers = shown.map(({ line }) => line).join(', ');
    return `${group.length > 1 ? 'Lines' : 'Line'} ${numbers}${more}: ${cause}${names && ` (${names})`}`;
  });
  const left = [...groups.values()].slice(listed.length).flat().length;
  return left > 0 ? [...lines, `More ${TOPICS[wanted]}, which --all lists: ${left}.`] : lines;
}

function howToMap({ heading }: ListColumn, field: string): string {
  return `--column ${JSON.stringify(`${heading}=${field}`)}`;
}

function columnLines(columns: ListColumn[]): (string | false)[] {
  const read = columns.filter(({ field, heading }) => field !== 'ignore' && heading !== field);
  const unused = columns.filter(({ basis }) => basis === 'none');
  return [
    read.length > 0 &&
      `Columns: ${read.map(({ heading, field }) => `${quoted(heading)} as ${field}`).join(', ')}`,
    unused.length > 0 && `Columns not used: ${unused.map(({ heading }) => quoted(heading)).join(', ')}`,
    ...columns
      .filter(({ basis }) => basis === 'unsure')
      .map(
        (column) =>
          `The column ${quoted(column.heading)} holds hours back. Map it with ${howToMap(column, 'FIELD')}, or dismiss it with ${howToMap(column, 'ignore')}.`,
      ),
  ];
}

/** The command's report: remarks by topic, how the columns were read, and the totals. */
export function reportOf({ columns, notices, rows }: ListReport, options: ReportOptions): string {
  const { publish, dryRun, update, all = false } = options;
  const having = (...outcomes: ListRow['outcome'][]): ListRow[] =>
    rows.filter(({ outcome }) => outcomes.includes(outcome));
  const remarked = (some: ListRow[], wanted: ListRemark['topic']): number =>
    some.flatMap(({ remarks }) => remarks.filter(({ topic }) => topic === wanted)).length;
  const total = (label: string, amount: number): string | false => amount > 0 && `${label}: ${amount}.`;

  const [added, saved] = [having('added'), having('added', 'updated')];
  const unread = remarked(saved, 'hours');
  const read = saved
    .flatMap((row) => (remarked([row], 'hours') ? [] : row.hours))
    .filter((room) => room.read.length > 0).length;
  const topics = (Object.keys(TOPICS) as ListRemark['topic'][]).filter(
    (topic) => update || topic !== 'changed',
  );
  return [
    ...topics.flatMap((topic) => remarksOn(topic, rows, all || topic === 'kept')),
    ...columnLines(columns),
    ...notices,
    `${dryRun ? 'Would import' : 'Imported'} ${count(added.length, 'winery', 'wineries')} as ${publish ? 'published' : 'drafts'}.`,
    publish && total('Of those, left as drafts', remarked(added, 'draft')),
    update &&
      `${dryRun ? 'Would update' : 'Updated'} ${count(having('updated').length, 'winery', 'wineries')}.`,
    total("Cells where staff's own edit stands", remarked(rows, 'kept')),
    read + unread > 0 && `Hours: ${read} read, ${unread} kept as a note.`,
    total('Approximate pins, for staff to place', added.filter(({ approximate }) => approximate).length),
    total('Already in the guide and left unchanged', having('unchanged', 'differs').length),
    total('Of those, with changed cells that --update would apply', having('differs').length),
    total('Deleted earlier and left out', having('deleted').length),
    having('skipped').length > 0 && `Skipped ${count(having('skipped').length, 'row', 'rows')}.`,
    dryRun && 'Nothing was written.',
  ]
    .filter(Boolean)
    .join('\n');
}
