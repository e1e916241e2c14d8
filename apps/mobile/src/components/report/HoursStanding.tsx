import { formatDateNear, hoursAreOld, hoursListed, localDate } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import { ReportSheet } from './ReportSheet';

interface Props {
  winery: Pick<WinerySummary, 'id' | 'timezone' | 'rooms' | 'hoursConfirmedAt'>;
}

export function ConfirmationLine({ winery }: Props): ReactElement | null {
  const { timezone, hoursConfirmedAt } = winery;
  const [now, reader, { caution }] = [useNow(), useReader(), useColors()];
  if (!hoursListed(winery)) return null;
  if (!hoursConfirmedAt) {
    return (
      <Fact icon="help-circle-outline" color={caution}>
        Hours not confirmed by the winery
      </Fact>
    );
  }
  const date = formatDateNear(
    localDate(timezone, Date.parse(hoursConfirmedAt)),
    localDate(timezone, now),
    'monthDay',
    reader,
  );
  return (
    <Fact icon="calendar-check" color={hoursAreOld(hoursConfirmedAt, now) ? caution : undefined}>
      {`Hours confirmed by the winery on ${date}`}
    </Fact>
  );
}

/** How far a visitor can trust the hours, and the way to say that they are wrong. */
export function HoursStanding({ winery }: Props): ReactElement {
  const [reporting, setReporting] = useState(false);
  return (
    <View style={layout.apart}>
      <ConfirmationLine winery={winery} />
      <Action label="Hours wrong?" icon="flag-outline" onPress={() => setReporting(true)} />
      {reporting && <ReportSheet about={{ wineryId: winery.id }} onClose={() => setReporting(false)} />}
    </View>
  );
}
