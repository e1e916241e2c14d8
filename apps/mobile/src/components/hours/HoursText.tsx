import { describeHours, looksLikeSlip } from '@winery-guide/rules';
import type { DayHours } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

type Props = Omit<TextProps<never>, 'children'> & { hours: DayHours };

/** A day's hours as they were understood, in the colour of caution when they look like a slip. */
export function HoursText({ hours, style, ...props }: Props): ReactElement {
  const { caution } = useColors();
  const { open, close } = hours;
  const overnight = open && close && close < open && close !== '00:00';
  return (
    <Text {...props} style={[style, looksLikeSlip(hours) && { color: caution }]}>
      {`${describeHours(hours, useReader())}${overnight ? ' the next day' : ''}`}
    </Text>
  );
}
