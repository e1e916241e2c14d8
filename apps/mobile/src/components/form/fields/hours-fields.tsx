import { isStillInForce, type Reader } from '@winery-guide/rules';
import type { Schedule } from '@winery-guide/schemas';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ClosedDates } from '@/components/hours/ClosedDates';
import { DatedHours } from '@/components/hours/DatedHours';
import { Holidays } from '@/components/hours/Holidays';
import { MonthlyDays } from '@/components/hours/MonthlyDays';
import { PasteHours } from '@/components/hours/PasteHours';
import { withPasted } from '@/components/hours/pasted';
import { draftsOfSeasons, readSeasons, type SeasonDraft } from '@/components/hours/season-draft';
import { Seasons } from '@/components/hours/Seasons';
import { WeekEditor } from '@/components/hours/WeekEditor';
import { layout } from '@/components/ui/Layout';
import { Heading, Muted, Problem } from '@/components/ui/Words';
import type { Drafts, Field, FieldState } from './field';

const NO_HOURS = Array.from({ length: 7 }, (_, day) => ({ day }));

function Part({ title, hint, children }: { title: string; hint: string; children: ReactNode }): ReactElement {
  return (
    <View style={layout.stack}>
      <View>
        <Heading>{title}</Heading>
        <Muted>{hint}</Muted>
      </View>
      {children}
    </View>
  );
}

type List<Name extends keyof Schedule> = NonNullable<Schedule[Name]>;

/** A list of the schedule that is edited as it is stored. It is sent even when empty, or the server would keep the old one. */
function listField<Name extends keyof Schedule>(
  name: Name,
  [title, hint]: [string, string],
  toDraft: (stored: Partial<Schedule>) => List<Name>,
  editor: (state: FieldState<List<Name>>) => ReactNode,
): Field<List<Name>> {
  return {
    name,
    toDraft,
    toRecord: (list) => ({ [name]: list }),
    render: (state) => (
      <Part title={title} hint={hint}>
        {editor(state)}
        <Problem>{state.error}</Problem>
      </Part>
    ),
  };
}

function seasonsField(wineryId: string, today: string, reader: Reader): Field<SeasonDraft[]> {
  return {
    name: 'seasons',
    keys: ['seasons', 'movingSeasons'],
    toDraft: (stored) => draftsOfSeasons(stored, reader),
    toRecord: (draft, report) => readSeasons(draft, report),
    render: ({ draft, drafts, faults, onChange }) => (
      <Part
        title="Seasons"
        hint="Other hours that come round every year. Where two overlap, the shorter wins."
      >
        <Seasons
          wineryId={wineryId}
          today={today}
          seasons={draft}
          usualHours={scheduleOf(drafts).hours}
          faults={faults}
          onChange={onChange}
        />
        <Problem>{faults.seasons ?? faults.movingSeasons}</Problem>
      </Part>
    ),
  };
}

/** All of a room's form that says when it is open. */
export function hoursFields(wineryId: string, today: string, reader: Reader): Field[] {
  const pasteField: Field<null> = {
    name: 'pasted',
    toDraft: () => null,
    toRecord: () => ({}),
    render: ({ drafts, fill }) => (
      <PasteHours
        wineryId={wineryId}
        today={today}
        onUse={(read) =>
          fill(withPasted({ ...scheduleOf(drafts), hoursNote: drafts.hoursNote as string }, read))
        }
      />
    ),
  };
  return [
    pasteField,
    listField(
      'hours',
      ['Usual hours', 'Set one day, and copy it to others.'],
      ({ hours = NO_HOURS }) => hours,
      ({ draft, onChange }) => <WeekEditor label="Usual hours" week={draft} onChange={onChange} />,
    ),
    seasonsField(wineryId, today, reader),
    listField(
      'holidays',
      [
        'Holidays',
        'Right every year. On a public holiday that is not here, visitors read “hours may differ”.',
      ],
      ({ holidays }) => holidays ?? [],
      ({ draft, onChange }) => (
        <Holidays wineryId={wineryId} today={today} days={draft} onChange={onChange} />
      ),
    ),
    listField(
      'monthlyDays',
      ['Days of the month', 'Such as the second Saturday of each month.'],
      ({ monthlyDays }) => monthlyDays ?? [],
      ({ draft, onChange }) => <MonthlyDays days={draft} onChange={onChange} />,
    ),
    listField(
      'closedDates',
      ['Closed dates', 'For one time only, such as a private party.'],
      ({ closedDates = [] }) => closedDates.filter((date) => isStillInForce(date, today)),
      ({ draft, onChange }) => <ClosedDates dates={draft} today={today} onChange={onChange} />,
    ),
    listField(
      'dateHours',
      ['Dates with other hours', 'For one time only, such as a late night at harvest.'],
      ({ dateHours }) => dateHours?.filter(({ date }) => isStillInForce(date, today)) ?? [],
      ({ draft, drafts, onChange }) => (
        <DatedHours
          days={draft}
          today={today}
          closedDates={scheduleOf(drafts).closedDates}
          onChange={onChange}
        />
      ),
    ),
  ];
}

/** The schedule that a room's form holds so far. */
export function scheduleOf({
  seasons,
  hours,
  holidays,
  monthlyDays,
  closedDates,
  dateHours,
}: Drafts): Schedule {
  return {
    hours,
    holidays,
    monthlyDays,
    closedDates,
    dateHours,
    ...readSeasons(seasons as SeasonDraft[]),
  } as Schedule;
}
