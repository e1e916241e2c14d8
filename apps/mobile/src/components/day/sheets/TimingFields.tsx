import { STAY_MINUTES, formatDuration, type DayTiming } from '@winery-guide/rules';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Stepper, TimeStepper } from '@/components/form/Stepper';
import { layout } from '@/components/ui/Layout';

export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} style={layout.apart}>
      <Text variant="titleMedium">{label}</Text>
      {children}
    </View>
  );
}

interface StayProps {
  minutes: number;
  /** Ends the buttons' names, as in "More time at each stop". */
  where: string;
  onChange(minutes: number): void;
}

export function StayStepper({ minutes, where, onChange }: StayProps): ReactElement {
  const { least, most } = STAY_MINUTES;
  return (
    <Stepper
      value={minutes}
      text={formatDuration(minutes)}
      step={least}
      least={least}
      most={most}
      labels={[`Less time ${where}`, `More time ${where}`]}
      onChange={onChange}
    />
  );
}

export function TimingFields({
  timing,
  onChange,
}: {
  timing: DayTiming;
  onChange(part: Partial<DayTiming>): void;
}): ReactElement {
  return (
    <View style={layout.stack}>
      <Labelled label={timing.from ? 'Set off at' : 'First stop at'}>
        <TimeStepper time={timing.start} onChange={(start) => onChange({ start })} />
      </Labelled>
      <Labelled label="Time at each">
        <StayStepper
          minutes={timing.stayMinutes}
          where="at each stop"
          onChange={(stayMinutes) => onChange({ stayMinutes })}
        />
      </Labelled>
    </View>
  );
}
