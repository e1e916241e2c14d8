import {
  formatDistance,
  formatDuration,
  formatMoney,
  formatZonedTime,
  totalsOf,
  type Ground,
  type RestOfDay,
} from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { Muted, Name } from '@/components/ui/Words';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';

export function DayTotals({ rest, ground }: { rest: RestOfDay; ground: Ground }): ReactElement {
  const reader = useReader();
  const { endsAt, driveMinutes, km, estimated, unknownDrives, fees, unlistedFees } = totalsOf(rest);
  const feeTotal = fees.map((fee) => formatMoney(fee, reader.locale)).join(' + ');
  const totals = [
    ['Finish', endsAt === undefined ? 'Unknown' : formatZonedTime(ground.timezone, endsAt, reader)],
    unknownDrives > 0 || driveMinutes === 0
      ? ['Driving', unknownDrives > 0 ? 'Unknown' : 'None']
      : [`Driving ${formatDistance(km, reader, estimated)}`, formatDuration(driveMinutes)],
    feeTotal
      ? [unlistedFees > 0 ? `Fees, ${unlistedFees} not listed` : 'Fees a person', feeTotal]
      : ['Fees', 'Not listed'],
  ];
  return (
    <View style={[layout.apart, styles.totals]}>
      {totals.map(([caption, value], index) => (
        <View key={index}>
          <Muted variant="bodySmall">{caption}</Muted>
          <Name>{value}</Name>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ totals: { alignItems: 'flex-start', rowGap: space.xs } });
