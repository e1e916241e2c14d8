import { openingLabel, type OpeningTone, type Tense, type WineryHours } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { GlyphName } from '@/components/ui/Glyph';
import { Fact, Muted } from '@/components/ui/Words';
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
  const { tone, headline, detail, note } = openingLabel(winery, at ?? now, useReader(), tense);
  const colors = useColors();
  const label = (
    <Fact icon={ICONS[tone]} color={toneColor(tone, colors)}>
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
  if (!note) return label;
  return (
    <View style={styles.noted}>
      {label}
      <Muted numberOfLines={2} style={[styles.note, tone !== 'unknown' && { color: colors.caution }]}>
        {note}
      </Muted>
    </View>
  );
}

// The note starts under the label's words, past its icon.
const styles = StyleSheet.create({ noted: { flexShrink: 1 }, note: { paddingLeft: 22 } });
