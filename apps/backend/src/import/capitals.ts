import type { ListField } from '@winery-guide/schemas';
import type { Column } from './columns/columns';
import type { Cells } from './cells';

const FIELDS: ListField[] = ['name', 'address', 'town', 'room'];
/** Below this share of cells in capitals, those that are so were meant to be. */
const SHARE_IN_CAPITALS = 0.6;

const SMALL_WORD = /^(?:and|of|the|on|in|at|to|by|for|de|du|des|di|del|von|et|al)$/;
const SHORTENED_WORD = /^(?:st|mt|ft|rd|dr|ln|ct|pl|sq|rt|hwy|pkwy|blvd|trl|bldg|jr|sr|mr|mrs|mc|ltd)$/;
const INITIALS = /^(?:[b-df-hj-np-tv-xz]+|i{2,3}|iv|vi{1,3}|ix|us|usa|po|ne|se|ava|dba)$/;
/** The state in "NY-414", "NY 14841" or "LODI, NY". */
const STATE_CODE = /^[A-Z]{2}(?:-\d| \d| ROUTE| RTE?\b|$)/;

const inCapitals = (text: string): boolean => text === text.toUpperCase() && text !== text.toLowerCase();

/** "MCALDER & SONS LLC" as "McAlder & Sons LLC". */
export function ordinaryCapitals(text: string): string {
  return text.replace(/[\p{L}\d]+(?:['’]\p{L}+)*/gu, (written, at: number) => {
    const word = written.toLowerCase();
    const [before, rest] = [text.slice(Math.max(0, at - 2), at), text.slice(at, at + 10)];
    if (/\d/.test(word)) return /^\d+(?:st|nd|rd|th)$/.test(word) ? word : written;
    if (!SHORTENED_WORD.test(word)) {
      const isState = STATE_CODE.test(rest) && (rest.length > 2 || before.includes(','));
      if (isState || INITIALS.test(word)) return written;
    }
    if (at > 0 && SMALL_WORD.test(word) && /^\p{L}[ -]$/u.test(before)) return word;
    return word.replace(/^.|(?<=^(?:mc|[odl]['’]))\p{L}(?=\p{L})/gu, (letter) => letter.toUpperCase());
  });
}

/** Gives ordinary capitals to the names and places of columns that were typed in capitals throughout. */
export function capitalsMender(columns: Column[]): (cells: Cells) => Cells {
  const shouting = columns.filter(
    ({ field, cells }) =>
      FIELDS.includes(field) && cells.filter(inCapitals).length >= SHARE_IN_CAPITALS * cells.length,
  );
  return (cells) => {
    const mended = { ...cells };
    for (const { field } of shouting)
      if (inCapitals(cells[field]!)) mended[field] = ordinaryCapitals(cells[field]!);
    return mended;
  };
}
