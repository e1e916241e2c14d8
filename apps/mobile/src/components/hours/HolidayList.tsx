import { formatDate, nextDateOf } from '@winery-guide/rules';
import type { Holiday } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Muted, Problem } from '@/components/ui/Words';
import { useWineryHolidays } from '@/hooks/hours';
import { failureText } from '@/lib/notices';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['circle-outline', 'check-circle'],
} as const;

interface Props {
  wineryId: string;
  today: string;
  role: keyof typeof MARKS;
  offers?(holiday: Holiday): boolean;
  isChosen(holiday: Holiday): boolean;
  onPress(holiday: Holiday): void;
}

/** The holidays of a winery's country in the year's order, each with its next date. */
export function HolidayList({
  wineryId,
  today,
  role,
  offers = () => true,
  isChosen,
  onPress,
}: Props): ReactElement {
  const reader = useReader();
  const { primary } = useColors();
  const { data, error, refetch } = useWineryHolidays(wineryId);
  if (!data && !error) return <ActivityIndicator aria-label="Loading the holidays" color={primary} />;
  if (!data) {
    return (
      <>
        <Problem>{failureText(error)}</Problem>
        <Action label="Try again" emphasis="tonal" onPress={() => void refetch()} />
      </>
    );
  }
  const dated = data.filter(offers).flatMap((holiday) => {
    const date = nextDateOf(holiday, today);
    return date ? [{ holiday, date, chosen: isChosen(holiday) }] : [];
  });
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label="Holidays">
      {dated
        .sort((a, b) => (a.date.slice(5) < b.date.slice(5) ? -1 : 1))
        .map(({ holiday, date, chosen }) => (
          <Tap
            key={holiday.name}
            role={role}
            aria-label={holiday.name}
            aria-checked={chosen}
            style={layout.inline}
            onPress={() => onPress(holiday)}
          >
            <Glyph name={MARKS[role][chosen ? 1 : 0]} size={24} color={primary} />
            <View style={[layout.fill, layout.apart]}>
              <Text variant="bodyLarge">{holiday.name}</Text>
              <Muted>{formatDate(date, 'monthDay', reader)}</Muted>
            </View>
          </Tap>
        ))}
    </View>
  );
}
