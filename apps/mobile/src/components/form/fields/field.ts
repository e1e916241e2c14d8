import { faultsByField } from '@winery-guide/schemas';
import type { ReactNode } from 'react';
import type { ZodType } from 'zod';

/** What is being typed, by field name. A draft is plain JSON, and may be unreadable so far. */
export type Drafts = Record<string, unknown>;
/** Messages by dotted path, as the server's 422 gives them. */
export type Faults = Record<string, string>;

export type Report = (path: string, message: string) => void;

export interface FieldState<Draft> {
  draft: Draft;
  drafts: Drafts;
  /** The first fault of this field; `faults` has all of the form's. */
  error: string | undefined;
  faults: Faults;
  onChange(draft: Draft): void;
  /** Starts afresh, from a part of a record, the fields that own its keys. */
  fill(part: object): void;
  submit(): void;
}

export interface Field<Draft = unknown> {
  name: string;
  /** The record's keys that this field fills, where they are not just `name`. */
  keys?: string[];
  toDraft(record: Record<string, unknown>): Draft;
  /**
   * The part of the record that the draft stands for. What cannot be read is reported, by path.
   * `opened` is the record that the form started from, for values that a draft shows only roughly.
   */
  toRecord(draft: Draft, report: Report, drafts: Drafts, opened: Record<string, unknown>): object;
  render(state: FieldState<Draft>): ReactNode;
}

export function draftsOf(fields: Field[], record: object): Drafts {
  return Object.fromEntries(fields.map((field) => [field.name, field.toDraft({ ...record })]));
}

export function ownsPath({ name, keys = [name] }: Field, path: string): boolean {
  return keys.includes(path.split('.')[0] ?? '');
}

export function faultsUnder(field: Field, faults: Faults): string[] {
  return Object.entries(faults).flatMap(([path, message]) => (ownsPath(field, path) ? [message] : []));
}

export function readDrafts<Value>(
  fields: Field[],
  drafts: Drafts,
  schema: ZodType<Value>,
  opened: object = {},
): { value: Value; faults?: undefined } | { faults: Faults } {
  const unread: Faults = {};
  const report: Report = (path, message) => void (unread[path] ??= message);
  const parts = fields.map((field) => field.toRecord(drafts[field.name], report, drafts, { ...opened }));
  const checked = schema.safeParse(Object.assign({}, ...parts));
  if (!checked.success) return { faults: { ...faultsByField(checked.error), ...unread } };
  return Object.keys(unread).length > 0 ? { faults: unread } : { value: checked.data };
}
