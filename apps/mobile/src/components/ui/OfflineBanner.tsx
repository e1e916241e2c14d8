import { formatDateNear, formatZonedTime, localDate, type Reader } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import { Fact } from './Words';

/** "3:15 PM" today, and "Jan 5, 3:15 PM" on another day, by the device's clock. */
export function formatMoment(instant: number, now: number, reader: Reader): string {
  const date = localDate(reader.timezone, instant);
  const time = formatZonedTime(reader.timezone, instant, reader);
  const today = localDate(reader.timezone, now);
  if (date === today) return time;
  return `${formatDateNear(date, today, 'monthDay', reader)}, ${time}`;
}

export function OfflineBanner({ updatedAt }: { updatedAt: number }): ReactElement {
  const colors = useColors();
  const moment = formatMoment(updatedAt, useNow(), useReader());
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors.cautionContainer }]}>
      <Fact icon="cloud-off-outline" color={colors.caution}>{`Offline, last updated ${moment}`}</Fact>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
