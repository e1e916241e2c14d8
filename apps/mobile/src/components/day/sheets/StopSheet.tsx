import { formatTime, withStepChanged } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { TimeStepper } from '@/components/form/Stepper';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Muted } from '@/components/ui/Words';
import type { ShownDay } from '@/hooks/days';
import { useReader } from '@/stores/clock';
import { saveDay } from '@/stores/days';
import { HoursThatDay } from './StopChoice';
import { Labelled, StayStepper } from './TimingFields';

const USUAL_BOOKINGS = ['10:00', '11:00', '12:00', '13:00', '14:00', '15:00', '16:00'];

/** A stop's booking, and how long to stay. */
export function StopSheet({
  shown,
  id,
  onClose,
}: {
  shown: ShownDay;
  id: string;
  onClose(): void;
}): ReactElement | null {
  const { day, ground } = shown;
  const reader = useReader();
  const [step, setStep] = useState(day.steps.find((each) => each.id === id));
  const winery = ground.wineries.get(id);
  if (!step || !winery) return null;
  const book = (bookedAt: string | undefined): void => setStep({ ...step, bookedAt });
  const save = (): void => {
    saveDay(withStepChanged(day, step));
    onClose();
  };
  return (
    <Sheet
      title={winery.name}
      onClose={onClose}
      footer={<Action label="Save" emphasis="filled" onPress={save} />}
    >
      <View>
        <HoursThatDay winery={winery} date={day.date} />
      </View>
      <View role="radiogroup" aria-label="Booking" style={layout.tight}>
        <Text variant="titleMedium">Have you booked?</Text>
        <Muted>Book with the winery itself. Your day then keeps to that time.</Muted>
        <ChipRow>
          {[undefined, ...USUAL_BOOKINGS].map((time) => (
            <Chip
              key={time ?? ''}
              role="radio"
              label={time ? formatTime(time, reader) : 'Not booked'}
              selected={time === step.bookedAt}
              onPress={() => book(time)}
            />
          ))}
        </ChipRow>
      </View>
      {step.bookedAt && (
        <Labelled label="Booked at">
          <TimeStepper time={step.bookedAt} onChange={book} />
        </Labelled>
      )}
      <Labelled label="Time here">
        <StayStepper
          minutes={step.minutes ?? day.stayMinutes}
          where="here"
          onChange={(minutes) => setStep({ ...step, minutes })}
        />
      </Labelled>
    </Sheet>
  );
}
