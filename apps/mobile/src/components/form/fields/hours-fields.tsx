import { readMonthDay, type Reader } from '@winery-guide/rules';
import { LIMITS, type DayHours, type Schedule, type Season, type Winery } from '@winery-guide/schemas';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { writeMonthDay } from '@/components/form/DayBox';
import { ClosedDates } from '@/components/hours/ClosedDates';
import { stillInForce } from '@/components/hours/closures';
import { SeasonCard, type SeasonDraft } from '@/components/hours/SeasonCard';
import { WeekEditor } from '@/components/hours/WeekEditor';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Heading, Muted, Problem } from '@/components/ui/Words';
import type { Drafts, Field, Report } from './field';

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

export const weekField: Field<DayHours[]> = {
  name: 'hours',
  toDraft: ({ hours = NO_HOURS }: Partial<Schedule>) => hours,
  toRecord: (hours) => ({ hours }),
  render: ({ draft, error, onChange }) => (
    <Part title="Usual hours" hint="Set one day, and copy it to others.">
      <WeekEditor label="Usual hours" week={draft} onChange={onChange} />
      <Problem>{error}</Problem>
    </Part>
  ),
};

export function closedDatesField(today: string): Field<string[]> {
  return {
    name: 'closedDates',
    toDraft: ({ closedDates = [] }: Partial<Schedule>) => stillInForce(closedDates, today),
    toRecord: (closedDates) => ({ closedDates }),
    render: ({ draft, error, onChange }) => (
      <Part title="Closed dates" hint="For one time only, such as a private party.">
        <ClosedDates dates={draft} today={today} onChange={onChange} />
        <Problem>{error}</Problem>
      </Part>
    ),
  };
}

/** The seasons whose days can be read. */
function readSeasons(drafts: SeasonDraft[], report?: Report): Season[] {
  return drafts.flatMap(({ from: first, to: last, hours }, index) => {
    const [from, to] = [readMonthDay(first), readMonthDay(last.trim() || first)];
    if (from.problem) report?.(`seasons.${index}.from`, from.problem);
    if (to.problem && last.trim()) report?.(`seasons.${index}.to`, to.problem);
    return from.date && to.date ? [{ from: from.date, to: to.date, hours }] : [];
  });
}

export function seasonsField(today: string, reader: Reader): Field<SeasonDraft[]> {
  return {
    name: 'seasons',
    toDraft: ({ seasons }: Partial<Schedule>) =>
      (seasons ?? []).map(({ from, to, hours }, key) => ({
        key,
        from: writeMonthDay(from, reader),
        to: to === from ? '' : writeMonthDay(to, reader),
        hours,
      })),
    toRecord: (draft, report) => (draft.length > 0 ? { seasons: readSeasons(draft, report) } : {}),
    render({ draft, drafts, faults, onChange }) {
      const fresh = {
        key: (draft.at(-1)?.key ?? 0) + 1,
        from: '',
        to: '',
        hours: drafts.hours as DayHours[],
      };
      return (
        <Part
          title="Seasons and holidays"
          hint="Other hours that come round every year. Where two overlap, the shorter wins."
        >
          {draft.map((season, index) => (
            <SeasonCard
              key={season.key}
              season={season}
              today={today}
              faults={{ from: faults[`seasons.${index}.from`], to: faults[`seasons.${index}.to`] }}
              onChange={(changed) => onChange(draft.map((other) => (other === season ? changed : other)))}
              onRemove={() => onChange(draft.filter((other) => other !== season))}
            />
          ))}
          {draft.length < LIMITS.seasonsPerRoom ? (
            <Action
              label="Add a season"
              icon="plus"
              emphasis="tonal"
              onPress={() => onChange([...draft, fresh])}
            />
          ) : (
            <Muted>{`A room can have at most ${LIMITS.seasonsPerRoom} seasons.`}</Muted>
          )}
        </Part>
      );
    },
  };
}

/** The schedule that a room's form holds so far. */
export function scheduleOf({ hours, closedDates, seasons }: Drafts): Schedule {
  return { hours, closedDates, seasons: readSeasons(seasons as SeasonDraft[]) } as Schedule;
}

/** All of a room's form that says when it is open. */
export function hoursFields({ today, reader }: { winery: Winery; today: string; reader: Reader }): Field[] {
  return [weekField, closedDatesField(today), seasonsField(today, reader)];
}
