import type { HoursAsRead } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Fact, Heading, Muted } from '@/components/ui/Words';
import { useHoursAsRead } from '@/hooks/hours';
import { failureText } from '@/lib/notices';
import { ComingDates } from './ComingDates';
import { YearOfHours } from './YearOfHours';

interface Props {
  wineryId: string;
  today: string;
  onUse(read: HoursAsRead): void;
}

/** Reads hours that are written as a sentence, and shows the result before the form takes it. */
export function PasteHours({ wineryId, today, onUse }: Props): ReactElement {
  const [pasting, setPasting] = useState(false);
  const [text, setText] = useState('');
  const [asked, setAsked] = useState(false);
  const { data: read, error, isFetching, refetch } = useHoursAsRead(wineryId, asked ? text : undefined);

  function edit(typed: string): void {
    setText(typed);
    setAsked(false);
  }

  function ask(): void {
    Keyboard.dismiss();
    if (asked) void refetch();
    setAsked(true);
  }

  function accept(hours: HoursAsRead): void {
    setPasting(false);
    edit('');
    onUse(hours);
  }

  const footer = read ? (
    <Action label="Use these hours" emphasis="filled" onPress={() => accept(read)} />
  ) : (
    <Action label="Read them" emphasis="filled" disabled={!text.trim()} busy={isFetching} onPress={ask} />
  );
  return (
    <>
      <Action
        label="Paste your hours"
        icon="content-paste"
        emphasis="tonal"
        onPress={() => setPasting(true)}
      />
      {pasting && (
        <Sheet title="Paste your hours" onClose={() => setPasting(false)} footer={footer}>
          <TextBox
            multiline
            label="Your hours, as you write them"
            hint={read ? undefined : 'In English, such as “Thu–Sun 12–6. Closed Thanksgiving”.'}
            value={text}
            error={error ? failureText(error) : undefined}
            onChangeText={edit}
          />
          {read && (
            <View role="status" aria-label="Read as" style={layout.stack}>
              <Heading variant="titleMedium">Read as</Heading>
              <YearOfHours room={read} today={today} withWeek />
              <ComingDates room={read} today={today} />
              {read.hoursNote ? <Fact icon="information-outline">{read.hoursNote}</Fact> : null}
              <Muted variant="bodySmall">
                These replace the form’s usual hours, seasons and days of the month. Its holidays and dates
                stay.
              </Muted>
            </View>
          )}
        </Sheet>
      )}
    </>
  );
}
