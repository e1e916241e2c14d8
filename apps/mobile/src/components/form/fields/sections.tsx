import {
  addDays,
  formatDate,
  formatMoney,
  isUpcoming,
  readDate,
  spanOf,
  unhidden,
  type Reader,
} from '@winery-guide/rules';
import type { Section, SectionRecord, WineryDetail } from '@winery-guide/schemas';
import type { ReactNode } from 'react';
import { confirmHours } from '@/components/hours/confirm-hours';
import { summarizeHours } from '@/components/hours/describe-week';
import { HoursPreview } from '@/components/hours/HoursPreview';
import type { GlyphName } from '@/components/ui/Glyph';
import { describeEventTime, describeWine, wineKindNames } from '@/components/winery/describe';
import { counted, dotted } from '@/lib/wording';
import { choiceField } from './choice-field';
import { eventTimeField } from './event-time-field';
import type { Drafts, Field } from './field';
import { hoursFields, scheduleOf } from './hours-fields';
import { textField } from './text-fields';
import { dateField, listField, moneyField, numberField, optionalField } from './value-fields';

export interface SectionContext {
  winery: WineryDetail;
  now: number;
  /** By the winery's clock. */
  today: string;
  reader: Reader;
}

/** All that the shared list and form know about a section. */
export interface SectionGuide<S extends Section = Section> {
  title: string;
  noun: string;
  icon: GlyphName;
  /** Shown while there are no records. */
  invitation: string;
  /** A row's second line. */
  summary(record: SectionRecord<S>, context: SectionContext): string;
  fields(context: SectionContext): Field[];
  /** Where a new record starts. */
  blank?(context: SectionContext): Partial<SectionRecord<S>>;
  preview?(drafts: Drafts, context: SectionContext, recordId?: string): ReactNode;
  confirm?(value: SectionRecord<S>, context: SectionContext): Promise<boolean>;
}

/** An offer is often entered after it began, so a first day without a year is sought from further back. */
const OFFER_HINDSIGHT_DAYS = 60;

const name = textField('name', 'Name');
const title = textField('title', 'Title');
const description = textField('description', 'Description', { multiline: true });
const currencyOf = ({ rooms }: WineryDetail): string => unhidden(rooms)[0]?.currency ?? 'USD';

export const sectionGuides: { [S in Section]: SectionGuide<S> } = {
  rooms: {
    title: 'Rooms and hours',
    noun: 'tasting room',
    icon: 'clock-outline',
    invitation: 'Its hours tell visitors when you are open.',
    summary: (room, { reader }) => summarizeHours(room, reader),
    blank: ({ winery }) => ({
      name: winery.rooms.length === 0 ? 'Tasting room' : '',
      currency: currencyOf(winery),
    }),
    fields: ({ winery, today, reader }) => [
      name,
      ...hoursFields(winery.id, today, reader),
      optionalField('hoursNote', 'Note on the hours', {
        hint: 'Such as “Last pour 30 minutes before closing”.',
      }),
      moneyField('feeCents', 'Tasting fee', ({ currency }) => currency, reader),
      optionalField('feeNote', 'Note on the fee', { hint: 'Such as “Waived with a bottle”.' }),
      optionalField('currency', 'Currency', { autoCapitalize: 'characters', autoCorrect: false }),
    ],
    preview: (drafts, { winery }, recordId) => (
      <HoursPreview
        timezone={winery.timezone}
        room={scheduleOf(drafts)}
        otherRooms={unhidden(winery.rooms).filter(({ id }) => id !== recordId)}
      />
    ),
    confirm: (room, { reader }) => confirmHours(room, reader),
  },
  wines: {
    title: 'Wines',
    noun: 'wine',
    icon: 'bottle-wine-outline',
    invitation: 'Visitors find you by the wines that you pour.',
    summary: describeWine,
    fields: () => [
      name,
      choiceField('type', 'Type', wineKindNames),
      numberField('vintage', 'Vintage', 'Enter a year, or leave it empty', { inputMode: 'numeric' }),
      numberField('abv', 'ABV (%)', 'Enter a number, such as 13.5', { inputMode: 'decimal' }),
      listField('characteristics', 'Characteristics', ', ', 'With commas between them: dry, citrus, crisp.'),
      description,
    ],
  },
  clubs: {
    title: 'Clubs',
    noun: 'club',
    icon: 'account-star-outline',
    invitation: 'Tell visitors what members get.',
    summary: ({ benefits, priceNote }) => dotted(counted(benefits.length, 'benefit'), priceNote),
    fields: () => [
      name,
      listField('benefits', 'Benefits', '\n', 'One on each line.'),
      numberField('shipmentsPerYear', 'Shipments a year', 'Enter a whole number', { inputMode: 'numeric' }),
      textField('priceNote', 'Price', { hint: 'Such as “About $90 a shipment”.' }),
    ],
  },
  events: {
    title: 'Events',
    noun: 'event',
    icon: 'calendar-star',
    invitation: 'Visitors can add an event to their calendar.',
    summary: (event, { now, reader }) =>
      dotted(!isUpcoming(event, now) && 'Past', describeEventTime(event, now, reader)),
    fields: ({ winery, today, reader }) => [
      title,
      eventTimeField(winery.timezone, today, reader),
      optionalField('priceNote', 'Price', { hint: 'Such as “$25, with a glass”.' }),
      description,
    ],
  },
  food: {
    title: 'Food',
    noun: 'food item',
    icon: 'silverware-fork-knife',
    invitation: 'Visitors can search for wineries that serve food.',
    summary: ({ category, priceCents: cents }, { winery, reader }) =>
      dotted(category, cents != null && formatMoney({ cents, currency: currencyOf(winery) }, reader.locale)),
    fields: ({ winery, reader }) => [
      name,
      textField('category', 'Category', { hint: 'Such as “Small plates”.' }),
      moneyField('priceCents', 'Price', () => currencyOf(winery), reader),
      optionalField('description', 'Description', { multiline: true }),
    ],
  },
  activities: {
    title: 'Activities',
    noun: 'activity',
    icon: 'walk',
    invitation: 'Tours, walks, games: what is there to do?',
    summary: (activity) => activity.description,
    fields: () => [name, description],
  },
  offers: {
    title: 'Offers',
    noun: 'offer',
    icon: 'tag-outline',
    invitation: 'An offer shows from its first day to its last.',
    summary: ({ validFrom, validTo }, { today, reader }) =>
      dotted(
        validTo < today ? 'Ended' : validFrom > today && 'Not yet shown',
        spanOf(formatDate(validFrom, 'full', reader), formatDate(validTo, 'full', reader)),
      ),
    blank: ({ today }) => ({ validFrom: today }),
    fields({ today, reader }) {
      const earliest = addDays(today, -OFFER_HINDSIGHT_DAYS);
      const firstDay = ({ validFrom }: Drafts): string => readDate(String(validFrom), earliest).date ?? today;
      return [
        title,
        dateField('validFrom', 'First day', () => earliest, reader),
        dateField('validTo', 'Last day', firstDay, reader),
        textField('terms', 'Terms', { multiline: true }),
      ];
    },
  },
};

export function nameOf(record: SectionRecord): string {
  return 'title' in record ? record.title : record.name;
}
