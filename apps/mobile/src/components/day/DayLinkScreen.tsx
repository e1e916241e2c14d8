import {
  dayLink,
  earliestStart,
  phaseOf,
  readDayLink,
  soonestDate,
  stopIdsOf,
  type LinkedDay,
} from '@winery-guide/rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Waiting } from '@/components/ui/Blank';
import { Screen } from '@/components/ui/Screen';
import { useWineriesById } from '@/hooks/wineries';
import { useNow, useReader } from '@/stores/clock';
import { addDay, useDays, type Day } from '@/stores/days';
import { NoDay } from './DayScreen';

function Opening({ linked, faults }: { linked: LinkedDay; faults: string[] }): ReactElement {
  const now = useNow();
  const reader = useReader();
  const ids = stopIdsOf(linked);
  const wineries = useWineriesById(ids).data;
  const [first] = wineries?.found.values() ?? [];
  const timezone = first?.timezone ?? reader.timezone;
  const date = linked.date ?? soonestDate(timezone, now);

  // A link with no date stands for one day until that is over.
  const link = dayLink(linked);
  const isLinked = (day: Day): boolean =>
    dayLink(day) === link ||
    (day.link === link && (linked.date ? day.date === date : phaseOf(day.date, timezone, now) !== 'over'));
  const opened = useDays(({ days }) => days.find(isLinked));
  const unknown = wineries?.gone.length === ids.length;

  // It is kept even with no signal, so that the link is not lost.
  const isNew = wineries !== undefined && !opened && !unknown;
  const keep = useEffectEvent(() => {
    addDay({
      ...linked,
      date,
      start: linked.start ?? earliestStart(date, timezone, now),
      link,
      linkFaults: faults,
    });
  });
  useEffect(() => {
    if (isNew) keep();
  }, [isNew]);

  if (opened) return <Redirect href={`/days/${opened.id}`} />;
  if (unknown) return <NoDay title="Not found" message="None of this day’s wineries is in the guide." />;
  return (
    <Screen title="Day">
      <Waiting />
    </Screen>
  );
}

/** Makes a link's day one of the visitor's own, or finds it if the link was opened before. */
export function DayLinkScreen(): ReactElement {
  const reading = readDayLink(useLocalSearchParams());
  return reading.day ? (
    <Opening linked={reading.day} faults={reading.faults} />
  ) : (
    <NoDay title="This link is not a day" message={reading.refusal} />
  );
}
