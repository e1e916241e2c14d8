import { dateRanges, formatDate, spanOf } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Action, IconAction } from '@/components/ui/Action';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { useReader } from '@/stores/clock';
import { ClosureSheet } from './ClosureSheet';

interface Props {
  dates: string[];
  today: string;
  onChange(dates: string[]): void;
}

export function ClosedDates({ dates, today, onChange }: Props): ReactElement {
  const reader = useReader();
  const [adding, setAdding] = useState(false);
  const write = (date: string): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'full', reader);
  return (
    <>
      <View style={layout.tight}>
        {dateRanges(dates.filter((date) => date >= today)).map(({ from, to }) => {
          const name = spanOf(write(from), write(to));
          return (
            <View key={from} style={layout.inline}>
              <Glyph name="calendar-remove-outline" />
              <Text variant="bodyLarge" style={layout.fill}>
                {name}
              </Text>
              <IconAction
                icon="trash-can-outline"
                label={`Remove ${name}`}
                onPress={() => onChange(dates.filter((date) => date < from || date > to))}
              />
            </View>
          );
        })}
        <Action label="Add closed dates" icon="plus" emphasis="tonal" onPress={() => setAdding(true)} />
      </View>
      {adding && (
        <ClosureSheet
          dates={dates}
          today={today}
          onDone={(all) => {
            setAdding(false);
            onChange(all);
          }}
        />
      )}
    </>
  );
}
