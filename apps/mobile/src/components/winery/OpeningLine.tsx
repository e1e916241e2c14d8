import { openingLabel, type OpeningTone, type Tense, type WineryHours } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { GlyphName } from '@/components/ui/Glyph';
import { Fact } from '@/components/ui/Words';
import { fonts, toneColor, useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';

const ICONS: Record<OpeningTone, GlyphName> = {
  open: 'check-circle',
  closing: 'timer-sand',
  appointment: 'calendar-account-outline',
  closed: 'clock-outline',
  unknown: 'help-circle-outline',
};

/** A winery's opening label: for now, turning over on the minute, or for the instant `at`. */
export function OpeningLine({ winery, at }: { winery: WineryHours; at?: number }): ReactElement {
  const now = useNow();
  const tense: Tense = at === undefined ? 'now' : 'then';
  const { tone, headline, detail } = openingLabel(winery, at ?? now, useReader(), tense);
  const color = toneColor(tone, useColors());
  return (
    <Fact icon={ICONS[tone]} color={color}>
      {detail ? (
        <>
          <Text style={fonts.labelLarge}>{headline}</Text>
          {` · ${detail}`}
        </>
      ) : (
        headline
      )}
    </Fact>
  );
}
