import { formatDistance, formatDuration, minutesAtTheWheel, type Drive } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { useReader, type DeviceReader } from '@/stores/clock';
import { useOnline } from '@/stores/connectivity';

const NO_DRIVE = {
  noDrive: 'No drive could be found',
  shoreInDoubt: 'No drive is known: we cannot tell which shore a pin is on',
};

function describeDrive(drive: Drive, reader: DeviceReader): string {
  if (drive.minutes === null) return NO_DRIVE[drive.kind];
  const minutes = minutesAtTheWheel(drive);
  if (minutes === 0) return 'Next door';
  const estimate = drive.kind === 'estimate';
  return dotted(
    `${estimate ? 'Estimated ' : ''}${formatDuration(minutes)}`,
    formatDistance(drive.km, reader, estimate),
  );
}

interface Props {
  /** Undefined where the device has no table for it. */
  drive: Drive | undefined;
  finding?: boolean;
  remark?: string;
}

/** The drive from one stop to the next. */
export function LegLine({ drive, finding, remark }: Props): ReactElement {
  const reader = useReader();
  const colors = useColors();
  const online = useOnline();
  const awaited = !drive && finding && online;
  const missing = awaited
    ? 'Finding the drive…'
    : `Drive not known ${online ? 'yet' : 'until the signal returns'}`;
  const unknown = drive?.minutes == null && !awaited;
  const color = unknown ? colors.caution : colors.onSurfaceVariant;
  return (
    <View style={styles.leg}>
      <Glyph name={unknown ? 'car-off' : 'car-outline'} size={15} color={color} />
      <Muted variant="bodySmall" style={[layout.fill, { color }]}>
        {dotted(drive ? describeDrive(drive, reader) : missing, remark)}
      </Muted>
    </View>
  );
}

const styles = StyleSheet.create({ leg: { flexDirection: 'row', gap: 6 } });
