import { commonestTags, hasTag } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { READABLE_WIDTH, space } from '@/lib/theme';
import { chooseWhen, toggleTag, useChoices } from '@/stores/choices';
import { OpenAtChip } from './OpenAtChip';

const MOST_TAGS = 6;

interface Props {
  /** Those whose tags are offered, nearest first. */
  wineries: readonly WinerySummary[] | undefined;
}

/** One line that scrolls under a thumb. In a wide window, where there may be only a mouse, it wraps. */
export function ChoiceChips({ wineries }: Props): ReactElement {
  const choices = useChoices();
  // Never ticked above wineries that are not known to be open.
  const openNow = choices.when === 'now' && choices.state === 'open';
  const wraps = useWindowDimensions().width >= READABLE_WIDTH;
  const common = useMemo(() => commonestTags(wineries ?? []).slice(0, MOST_TAGS), [wineries]);
  // A tag that was chosen somewhere else stays in sight, so that it can be taken off.
  const tags = [...choices.tags.filter((tag) => !hasTag({ tags: common }, tag)), ...common];
  return (
    <ScrollView
      horizontal={!wraps}
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={[styles.chips, wraps && styles.wrapped]}
    >
      <Chip
        label="Open now"
        icon="clock-outline"
        selected={openNow}
        onPress={() => chooseWhen(openNow ? 'any' : 'now')}
      />
      <OpenAtChip timezone={wineries?.[0]?.timezone} />
      {tags.map((tag) => (
        <Chip key={tag} label={tag} selected={hasTag(choices, tag)} onPress={() => toggleTag(tag)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  wrapped: { flexWrap: 'wrap' },
});
