import { describeHours, looksLikeSlip, type Reader } from '@winery-guide/rules';
import type { Hours } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { layout } from '@/components/ui/Layout';
import { useAnnouncement } from '@/lib/device/announce';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

function wordsFor(hours: Hours, reader: Reader): string {
  const { open, close } = hours;
  const overnight = open && close && close < open && close !== '00:00';
  return `${describeHours(hours, reader)}${overnight ? ' the next day' : ''}`;
}

type Props = Omit<TextProps<never>, 'children'> & { hours: Hours };

/** A day's hours as they were understood, in the colour of caution when they look like a slip. */
export function HoursText({ hours, style, ...props }: Props): ReactElement {
  const { caution } = useColors();
  return (
    <Text {...props} style={[style, looksLikeSlip(hours) && { color: caution }]}>
      {wordsFor(hours, useReader())}
    </Text>
  );
}

/** The same at the foot of a sheet, where it follows the typing. */
export function HoursSoFar({ hours }: { hours: Hours }): ReactElement {
  useAnnouncement(wordsFor(hours, useReader()));
  return <HoursText hours={hours} role="status" variant="titleMedium" style={layout.centered} />;
}
