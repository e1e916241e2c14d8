import { formatDistance, formatDuration, formatMoney, type DayOut } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { useReader } from '@/stores/clock';
import { formatPlanTime } from './VerdictLine';

export function FitLine({ day: { visits, fitting } }: { day: DayOut }): ReactElement {
  const colors = useColors();
  const all = fitting === visits.length && fitting > 0;
  const unknown = visits.filter(({ verdict }) => verdict === 'unknown').length;
  const unlisted = unknown > 0 ? `; ${counted(unknown, 'lists', 'list')} no hours, so call ahead` : '';
  return (
    <Fact icon={all ? 'check-circle' : 'alert-circle'} color={all ? colors.open : colors.caution}>
      {visits.length === 0
        ? 'Choose at least one stop'
        : `${fitting} of ${counted(visits.length, 'stop')} open for your whole visit${unlisted}`}
    </Fact>
  );
}

export function DayTotals({ day, date }: { day: DayOut; date: string }): ReactElement {
  const reader = useReader();
  const { visits, minutes, km, fees, unlistedFees } = day;
  const last = visits.at(-1);
  const feeTotal = fees.map((fee) => formatMoney(fee, reader.locale)).join(' + ');
  const totals = [
    [
      formatDuration(minutes),
      last ? `until ${formatPlanTime(last.winery.timezone, last.leavesAt, date, reader)}` : 'in all',
    ],
    [formatDistance(km, reader), 'stop to stop'],
    feeTotal
      ? [feeTotal, unlistedFees > 0 ? `fees, ${unlistedFees} not listed` : 'fees a person']
      : ['Ask', 'fees not listed'],
  ];
  return (
    <View style={[layout.apart, styles.totals]}>
      {totals.map(([value, caption], index) => (
        <View key={index}>
          <Name>{value}</Name>
          <Muted variant="bodySmall">{caption}</Muted>
        </View>
      ))}
    </View>
  );
}

export const ESTIMATE_NOTE =
  'Drive times are estimated from straight lines, so allow longer around lakes and hills.';

const styles = StyleSheet.create({ totals: { alignItems: 'flex-start', rowGap: space.xs } });
