import { wineryDay, type Visit, type WineryHours } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StopFacts } from '@/components/trail/StopParts';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Fact, Muted, Name, Tag } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { HolidayLine, VERDICTS, describeVerdict } from '../VerdictLine';
import { hoursThatDay } from '../wording';

export function HoursThatDay({ winery, date }: { winery: WineryHours; date: string }): ReactElement {
  const colors = useColors();
  const { spans, otherwise } = wineryDay(winery, date);
  const { icon, ink } = VERDICTS[spans.length > 0 ? 'untimed' : otherwise];
  return (
    <>
      <Fact icon={icon} color={colors[ink]}>
        {hoursThatDay(winery, date, useReader())}
      </Fact>
      <HolidayLine winery={winery} date={date} />
    </>
  );
}

interface Props {
  winery: WinerySummary;
  date: string;
  note?: string;
  /** Beside the name. */
  aside?: string;
  /** How it would go, where it is in a plan. */
  visit?: Visit;
  chosen: boolean;
  onToggle(): void;
}

/** A winery to choose for a day, with what decides it: its hours on that date, fee, note and tags. */
export function StopChoice({ winery, date, note, aside, visit, chosen, onToggle }: Props): ReactElement {
  const colors = useColors();
  const reader = useReader();
  const tooLate = visit?.closesAt !== undefined && visit.verdict !== 'open' && visit.verdict !== 'untimed';
  return (
    <Tap
      role="checkbox"
      aria-checked={chosen}
      onPress={onToggle}
      style={[styles.choice, { borderColor: colors.outlineVariant }]}
    >
      <Glyph
        name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={chosen ? colors.primary : colors.outline}
      />
      <View style={styles.words}>
        <View style={layout.spread}>
          <Name>{winery.name}</Name>
          {aside && (
            <Muted variant="labelLarge" style={[styles.aside, visit && { color: colors.primary }]}>
              {aside}
            </Muted>
          )}
        </View>
        <HoursThatDay winery={winery} date={date} />
        {tooLate && (
          <Fact icon="timer-sand" color={colors.caution}>
            {describeVerdict(visit, date, reader)}
          </Fact>
        )}
        <StopFacts winery={winery} note={note} />
        {winery.tags.length > 0 && (
          <View style={[layout.wrap, styles.tags]}>
            {winery.tags.map((tag, index) => (
              <Tag key={index}>{tag}</Tag>
            ))}
          </View>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, gap: 3 },
  aside: { flexShrink: 0 },
  tags: { marginTop: 2 },
});
