import { formatMoney } from '@winery-guide/rules';
import { shortened } from '../../quoted';
import { datesInWords, hoursInWords } from '../hours/in-words';
import type { Remark, Room } from '../room';
import { markOf, partOf, PARTS, type Marks, type Part, type Values } from './marks';

export interface History {
  /** What this list said last time. */
  last: Marks;
  /** What any list has said, and what an export showed. */
  given: Marks[];
  /** Other values that are nobody's edit. Asked for only when a cell has changed. */
  unedited(): Marks[];
}

const LONGEST_SHOWN = 100;

function textOf(values: Values, part: Part): string {
  const room = values as Room;
  if (part === 'hours')
    return [...hoursInWords(room), room.hoursNote && `note: ${room.hoursNote}`].filter(Boolean).join('; ');
  if (part === 'dates') return datesInWords(room).join('; ');
  if (part === 'fee') return formatMoney({ cents: room.feeCents!, currency: room.currency }, 'en-US');
  if (part === 'pin') return `${values.approximate ? 'about ' : ''}${values.lat}, ${values.lng}`;
  return [values[PARTS[part][0]]].flat().join(', ');
}

function shown(values: Values, part: Part): string {
  return markOf(values, part) ? JSON.stringify(shortened(textOf(values, part), LONGEST_SHOWN)) : 'nothing';
}

/** Applies a list's changed cells to a winery or a room, except where someone has edited it in the guide. */
export class Merge<T extends Values> {
  merged: T;
  changed = new Set<Part>();
  kept = new Set<Part>();
  /** What this list will have said last time. */
  readonly marks: Marks;
  private readonly history: History;
  private readonly remark: Remark;

  constructor(stored: T, history: History, remark: Remark) {
    this.merged = stored;
    this.marks = { ...history.last };
    this.history = history;
    this.remark = remark;
  }

  /** A blank erases only what this same list gave, unless it is `meant`. */
  offer(part: Part, given: Values, meant = false): void {
    const [mark, stored, said] = [markOf(given, part), markOf(this.merged, part), this.marks[part] ?? ''];
    if (mark !== stored && (mark !== said || meant)) {
      const [from, to] = [shown(this.merged, part), shown(given, part)];
      if (this.isEdit(part, stored)) {
        this.kept.add(part);
        return this.remark('kept', `${part}: staff’s ${from} stands; the file has ${to}`);
      }
      this.merged = { ...this.merged, ...partOf(given, part) };
      this.changed.add(part);
      this.remark('changed', `${part}: from ${from} to ${to}`);
    }
    if (mark || said) this.marks[part] = mark;
  }

  private isEdit(part: Part, stored: string): boolean {
    const { given, unedited } = this.history;
    if (given.some((marks) => marks[part] === stored)) return false;
    return stored ? !unedited().some((marks) => marks[part] === stored) : given.some((marks) => marks[part]);
  }
}
