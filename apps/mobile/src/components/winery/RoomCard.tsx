import {
  addDays,
  dateRanges,
  describeHours,
  foreignZoneName,
  formatDate,
  formatDateNear,
  formatMoney,
  formatMonthDay,
  hoursOn,
  localDate,
  openingAt,
  seasonOn,
  type Reader,
} from '@winery-guide/rules';
import type { Season, TastingRoom } from '@winery-guide/schemas';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { describeWeek, spanOf } from '@/components/hours/describe-week';
import { Card, layout } from '@/components/ui/Layout';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import { OpeningLine } from './OpeningLine';

const MOST_CLOSURES = 6;

/** The coming seven days as they will really be, after seasons and closed dates. */
function ComingWeek({ room, today }: { room: TastingRoom; today: string }): ReactElement {
  const reader = useReader();
  const colors = useColors();
  return (
    <View style={styles.week}>
      {Array.from({ length: 7 }, (_, ahead) => addDays(today, ahead)).map((date) => {
        const isToday = date === today;
        const variant = isToday ? 'labelLarge' : 'bodyMedium';
        const ink = { color: isToday ? colors.onPrimaryContainer : colors.onSurface };
        const weekday = formatDate(date, 'longWeekday', reader);
        return (
          <View
            key={date}
            style={[layout.apart, styles.day, isToday && { backgroundColor: colors.primaryContainer }]}
          >
            <Text variant={variant} style={ink}>
              {isToday ? `${weekday} (today)` : weekday}
            </Text>
            <Text variant={variant} style={[styles.hours, ink]}>
              {describeHours(hoursOn(room, date), reader).replaceAll(', ', '\n')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function Seasons({ room, today }: { room: TastingRoom; today: string }): ReactElement {
  const reader = useReader();
  const current = seasonOn(room, today);
  const nameOf = ({ from, to }: Season): string =>
    spanOf(formatMonthDay(from, reader), formatMonthDay(to, reader));
  const periods = [
    ...(room.seasons ?? []).map((season) => ({
      name: nameOf(season),
      hours: season.hours,
      now: season === current,
    })),
    { name: 'The rest of the year', hours: room.hours, now: !current },
  ];
  return (
    <>
      {periods.map(({ name, hours, now }, index) => (
        <Fact key={index} icon="calendar-range-outline">
          <Text variant="labelLarge">{now ? `${name} (now)` : name}</Text>
          {`\n${describeWeek(hours, reader)}`}
        </Fact>
      ))}
    </>
  );
}

function describeClosures(room: TastingRoom, today: string, reader: Reader): string | undefined {
  const day = (date: string): string => formatDateNear(date, today, 'monthDay', reader);
  const ranges = dateRanges(room.closedDates.filter((date) => date >= today));
  const named = ranges.slice(0, MOST_CLOSURES).map(({ from, to }) => spanOf(day(from), day(to)));
  if (ranges.length > MOST_CLOSURES) named.push(`and ${ranges.length - MOST_CLOSURES} more`);
  return named.length > 0 ? `Closed ${named.join('; ')}` : undefined;
}

interface Props {
  room: TastingRoom;
  timezone: string;
  /** Among several rooms, each says whether it is open. */
  labelled: boolean;
}

export function RoomCard({ room, timezone, labelled }: Props): ReactElement {
  const reader = useReader();
  const now = useNow();
  const colors = useColors();
  const today = localDate(timezone, now);
  const alone = useMemo(() => ({ timezone, rooms: [room] }), [timezone, room]);
  const hasHours = openingAt(alone, now).state !== 'unknown';
  const zoneName = foreignZoneName(timezone, now, reader);
  const closures = describeClosures(room, today, reader);
  const { feeCents: cents, currency } = room;
  const price =
    cents === 0
      ? 'Free tasting'
      : cents != null && `${formatMoney({ cents, currency }, reader.locale)} tasting`;
  const fee = dotted(price, room.feeNote);
  return (
    <Card>
      <Name>{room.name}</Name>
      {(labelled || !hasHours) && <OpeningLine winery={alone} />}
      {fee !== '' && <Fact icon="glass-wine">{fee}</Fact>}
      {hasHours && <ComingWeek room={room} today={today} />}
      {hasHours && zoneName && (
        <Muted variant="bodySmall">{`Times are the winery’s own (${zoneName}).`}</Muted>
      )}
      {closures && (
        <Fact icon="calendar-remove-outline" color={colors.caution}>
          {closures}
        </Fact>
      )}
      {room.hoursNote ? <Fact icon="information-outline">{room.hoursNote}</Fact> : null}
      {room.seasons?.length ? <Seasons room={room} today={today} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -space.sm },
  day: { alignItems: 'flex-start', paddingHorizontal: space.sm, paddingVertical: 5, borderRadius: space.sm },
  hours: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
