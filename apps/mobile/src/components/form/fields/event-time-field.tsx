import {
  instantAt,
  localDate,
  localTime,
  readDate,
  readTime,
  readTimeRange,
  type Reader,
} from '@winery-guide/rules';
import { timeZoneName, type WineryEvent } from '@winery-guide/schemas';
import { View } from 'react-native';
import { DayBox, writeDate } from '@/components/form/DayBox';
import { TextBox } from '@/components/form/TextBox';
import { TimeBox, UNREAD_TIME, boxRow, writeRange } from '@/components/form/TimeBox';
import type { Field } from './field';

type Times = Partial<Pick<WineryEvent, 'startsAt' | 'endsAt' | 'timezone'>>;
type Draft = Record<'startsAtDate' | 'startsAtTime' | 'endsAtDate' | 'endsAtTime' | 'timezone', string>;

function wallClock(instant: string | undefined, zone: string): { date?: string; time?: string } {
  if (!instant) return {};
  return { date: localDate(zone, Date.parse(instant)), time: localTime(zone, Date.parse(instant)) };
}

/** Times with no am or pm are read together, as opening hours are. Where that leaves a doubt, there are none. */
function timesOf({ startsAtTime, endsAtTime }: Draft): Partial<Record<'startsAt' | 'endsAt', string>> {
  const [range, other] = readTimeRange(startsAtTime, endsAtTime);
  return other ? {} : { startsAt: range?.open, endsAt: range?.close };
}

/** An event's start and end, on the clock of its own zone whatever the device's. */
export function eventTimeField(wineryZone: string, today: string, reader: Reader): Field<Draft> {
  const firstDay = (draft: Draft): string => readDate(draft.startsAtDate, today).date ?? today;
  return {
    name: 'when',
    keys: ['startsAt', 'endsAt', 'timezone'],

    toDraft({ startsAt, endsAt, timezone = wineryZone }: Times) {
      const [start, end] = [wallClock(startsAt, timezone), wallClock(endsAt, timezone)];
      const times = writeRange({ open: start.time, close: end.time }, reader);
      return {
        startsAtDate: start.date ? writeDate(start.date, reader) : '',
        startsAtTime: times.open,
        // Left empty, the end follows the start to another date.
        endsAtDate: end.date && end.date !== start.date ? writeDate(end.date, reader) : '',
        endsAtTime: times.close,
        timezone,
      };
    },

    toRecord(draft, report, _drafts, opened: Times) {
      const zone = timeZoneName.safeParse(draft.timezone).data;
      const couldBeEither = readTimeRange(draft.startsAtTime, draft.endsAtTime).length > 1;
      function read(key: 'startsAt' | 'endsAt', typedDate: string, from: string): string | undefined {
        const { date, problem } = readDate(typedDate, from);
        const time = timesOf(draft)[key];
        if (problem) report(`${key}.date`, problem);
        if (!readTime(draft[`${key}Time`])) report(`${key}.time`, UNREAD_TIME);
        if (couldBeEither) report(`${key}.time`, 'Add am or pm');
        if (!date || !time || !zone) return undefined;
        // A stored instant may have seconds, or lie in the second of two hours that read the same.
        const stored = wallClock(opened[key], zone);
        if (zone === opened.timezone && stored.date === date && stored.time === time) return opened[key];
        const instant = instantAt(zone, date, time);
        if (localTime(zone, instant) !== time) report(`${key}.time`, 'The clocks skip this time on that day');
        return new Date(instant).toISOString();
      }
      return {
        timezone: draft.timezone,
        startsAt: read('startsAt', draft.startsAtDate, today),
        endsAt: read('endsAt', draft.endsAtDate.trim() || firstDay(draft), firstDay(draft)),
      };
    },

    render({ draft, faults, onChange }) {
      const bound = (key: keyof Draft): { value: string; onChange(typed: string): void } => ({
        value: draft[key],
        onChange: (typed) => onChange({ ...draft, [key]: typed }),
      });
      // The schema faults an end that could not be worked out too, which the other messages explain better.
      const order = faults.startsAt || faults['endsAt.date'] ? undefined : faults.endsAt;
      return (
        <>
          <DayBox label="Date" from={today} error={faults['startsAt.date']} {...bound('startsAtDate')} />
          <View style={boxRow}>
            <TimeBox
              label="Starts"
              example="18:00"
              readAs={timesOf(draft).startsAt}
              error={faults['startsAt.time']}
              {...bound('startsAtTime')}
            />
            <TimeBox
              label="Ends"
              example="21:00"
              readAs={timesOf(draft).endsAt}
              error={faults['endsAt.time'] ?? order}
              {...bound('endsAtTime')}
            />
          </View>
          <DayBox
            label="End date"
            hint="Only if it ends on a later day."
            from={firstDay(draft)}
            error={faults['endsAt.date']}
            {...bound('endsAtDate')}
          />
          <TextBox
            label="Time zone"
            hint="The times above are on this zone’s clock."
            value={draft.timezone}
            error={faults.timezone}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={bound('timezone').onChange}
          />
        </>
      );
    },
  };
}
