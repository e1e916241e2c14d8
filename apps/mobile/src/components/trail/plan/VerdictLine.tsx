import {
  formatDate,
  formatZonedTime,
  localDate,
  type OpeningTone,
  type Reader,
  type Verdict,
  type Visit,
} from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import type { GlyphName } from '@/components/ui/Glyph';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

export const VERDICTS: Record<
  Verdict,
  { icon: GlyphName; tone: OpeningTone; ink: 'open' | 'caution' | 'error' | 'onSurfaceVariant' }
> = {
  open: { icon: 'check-circle', tone: 'open', ink: 'open' },
  closesDuring: { icon: 'timer-sand', tone: 'closing', ink: 'caution' },
  opensLater: { icon: 'clock-outline', tone: 'closed', ink: 'caution' },
  appointment: { icon: 'calendar-account-outline', tone: 'appointment', ink: 'caution' },
  closed: { icon: 'close-circle', tone: 'closed', ink: 'error' },
  unknown: { icon: 'help-circle-outline', tone: 'unknown', ink: 'onSurfaceVariant' },
};

export function describeVerdict({ verdict, changesAt, winery }: Visit, reader: Reader): string {
  const time = changesAt === null ? '' : formatZonedTime(winery.timezone, changesAt, reader);
  return {
    open: 'Open then',
    closesDuring: `Closes at ${time}, during your visit`,
    opensLater: `Opens later, at ${time}`,
    appointment: 'Needs an appointment',
    closed: 'Closed then',
    unknown: 'Hours not listed',
  }[verdict];
}

/** A time on a winery's clock, with its weekday when that is not the plan's date. */
export function formatPlanTime(timezone: string, instant: number, date: string, reader: Reader): string {
  const itsDate = localDate(timezone, instant);
  const time = formatZonedTime(timezone, instant, reader);
  return itsDate === date ? time : `${formatDate(itsDate, 'weekday', reader)} ${time}`;
}

export function VerdictLine({ visit, date }: { visit: Visit; date: string }): ReactElement {
  const reader = useReader();
  const { icon, ink } = VERDICTS[visit.verdict];
  const color = useColors()[ink];
  return (
    <Fact icon={icon} color={color}>
      <Text variant="labelLarge" style={{ color }}>
        {`Arrive ${formatPlanTime(visit.winery.timezone, visit.arrivesAt, date, reader)}`}
      </Text>
      {` · ${describeVerdict(visit, reader)}`}
    </Fact>
  );
}
