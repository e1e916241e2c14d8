import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import type { GlyphName } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Fact } from '@/components/ui/Words';
import { useAnnouncement } from '@/lib/device/announce';
import { RADIUS, space, useColors } from '@/lib/theme';

export function Notice({
  icon,
  lines,
  children,
}: {
  icon: GlyphName;
  lines: string[];
  children: ReactNode;
}): ReactElement {
  const { caution, cautionContainer } = useColors();
  useAnnouncement(lines.join(' '));
  return (
    <View style={[styles.notice, { backgroundColor: cautionContainer }]}>
      <View role="status" style={layout.tight}>
        {lines.map((line) => (
          <Fact key={line} icon={icon} color={caution}>
            {line}
          </Fact>
        ))}
      </View>
      <View style={styles.answers}>{children}</View>
    </View>
  );
}

export function Answer(props: { label: string; onPress(): void }): ReactElement {
  return <Action {...props} style={styles.answer} />;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: RADIUS },
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  answer: { marginBottom: -space.sm, paddingHorizontal: space.sm, flexShrink: 1 },
});
