import { formatMoney, readCents, readDate, readDecimal, type Reader } from '@winery-guide/rules';
import { sectionSchemas } from '@winery-guide/schemas';
import { DayBox, writeDate } from '@/components/form/DayBox';
import type { Drafts, Field } from './field';
import { spelledField, textField, type InputOptions } from './text-fields';

/** Text that is left out of the record when empty. */
export function optionalField(name: string, label: string, options?: InputOptions): Field<string> {
  return spelledField(name, label, { write: String, read: String, problem: '' }, options);
}

export function numberField(
  name: string,
  label: string,
  problem: string,
  options?: InputOptions,
): Field<string> {
  return spelledField(name, label, { write: String, read: readDecimal, problem }, options);
}

const MONEY = {
  write: (cents: number): string => (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2),
  read: readCents,
  problem: 'Enter an amount, such as 15 or 12.50',
};

/** An amount, shown back with its currency, since a typed sign does not choose it. */
export function moneyField(
  name: string,
  label: string,
  currencyOf: (drafts: Drafts) => unknown,
  { locale }: Reader,
): Field<string> {
  const field = (hint?: string): Field<string> =>
    spelledField(name, label, MONEY, { inputMode: 'decimal', hint });
  return {
    ...field(),
    render(state) {
      const cents = readCents(state.draft);
      const currency = sectionSchemas.rooms.shape.currency.safeParse(
        currencyOf(state.drafts) || undefined,
      ).data;
      const amount = cents !== undefined && currency && formatMoney({ cents, currency }, locale);
      return field(amount ? `Read as ${amount}` : undefined).render(state);
    },
  };
}

/** Several short texts in one box, between commas or on lines of their own. */
export function listField(name: string, label: string, between: ', ' | '\n', hint: string): Field<string> {
  const toDraft = (record: Record<string, unknown>): string =>
    ((record[name] ?? []) as string[]).join(between);
  return {
    ...textField(name, label, { hint, multiline: between === '\n' }),
    toDraft,
    toRecord(draft, _report, _drafts, opened) {
      const items = draft.split(between === '\n' ? between : /[,;]/).map((item) => item.trim());
      // A stored item may hold the separator itself.
      return { [name]: draft === toDraft(opened) ? opened[name] : items.filter(Boolean) };
    },
  };
}

/** A date typed without a year is sought from the one that `from` gives. */
export function dateField(
  name: string,
  label: string,
  from: (drafts: Drafts) => string,
  reader: Reader,
): Field<string> {
  return {
    name,
    toDraft: (record) => (record[name] ? writeDate(String(record[name]), reader) : ''),
    toRecord(draft, report, drafts) {
      const { date, problem } = readDate(draft, from(drafts));
      if (problem) report(name, problem);
      return { [name]: date };
    },
    render: ({ draft, drafts, error, onChange }) => (
      <DayBox label={label} value={draft} error={error} from={from(drafts)} onChange={onChange} />
    ),
  };
}
