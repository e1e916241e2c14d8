import { foreignZoneName, formatMoney, hoursListed, localDate, zoneClock } from '@winery-guide/rules';
import type { TastingRoom } from '@winery-guide/schemas';
import { useMemo, type ReactElement } from 'react';
import { ComingDates } from '@/components/hours/ComingDates';
import { ComingWeek } from '@/components/hours/ComingWeek';
import { YearOfHours } from '@/components/hours/YearOfHours';
import { Card } from '@/components/ui/Layout';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import { OpeningLine } from './OpeningLine';

interface Props {
  room: TastingRoom;
  timezone: string;
  /** Among several rooms, each says whether it is open. */
  labelled: boolean;
}

export function RoomCard({ room, timezone, labelled }: Props): ReactElement {
  const reader = useReader();
  const now = useNow();
  const today = localDate(timezone, now);
  const alone = useMemo(() => ({ timezone, rooms: [room] }), [timezone, room]);
  const hasHours = hoursListed(alone);
  // A phone that lacks the zone cannot tell which day it is there.
  const { isKnown } = zoneClock(timezone);
  const zoneName = isKnown ? foreignZoneName(timezone, now, reader) : timezone;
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
      {hasHours && isKnown && <ComingWeek room={room} timezone={timezone} />}
      {hasHours && zoneName && (
        <Muted variant="bodySmall">{`Times are the winery’s own (${zoneName}).`}</Muted>
      )}
      <ComingDates room={room} today={today} />
      {room.hoursNote ? <Fact icon="information-outline">{room.hoursNote}</Fact> : null}
      {hasHours && <YearOfHours room={room} today={today} withWeek={!isKnown} />}
    </Card>
  );
}
