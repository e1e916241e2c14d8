import { distanceKm, formatDistance } from '@winery-guide/rules';
import { LIMITS } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TextBox } from '@/components/form/TextBox';
import { Action } from '@/components/ui/Action';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Muted, Problem } from '@/components/ui/Words';
import { useStopCandidates } from '@/hooks/managed-trails';
import { space, useColors } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useReader } from '@/stores/clock';
import { draftStop, type StopDraft } from './stop-drafts';

interface Props {
  stops: StopDraft[];
  onAdd(stop: StopDraft): void;
  onClose(): void;
}

/** Finds published wineries to add. With nothing typed it offers those nearest to the last stop. */
export function StopFinder({ stops, onAdd, onClose }: Props): ReactElement {
  const colors = useColors();
  const reader = useReader();
  const [typed, setTyped] = useState('');
  const last = stops.at(-1);
  const query = useStopCandidates(typed, last);
  const full = stops.length >= LIMITS.stopsPerTrail;
  return (
    <Sheet
      title="Add stops"
      onClose={onClose}
      footer={
        <>
          <Muted role="status">
            {last ? `${counted(stops.length, 'stop')}, ending at ${last.name}` : 'No stops yet'}
          </Muted>
          <Problem>{full ? `A trail has at most ${LIMITS.stopsPerTrail} stops.` : undefined}</Problem>
          <Action label="Done" emphasis="filled" onPress={onClose} />
        </>
      }
    >
      <TextBox
        labelHidden
        label="Find a winery"
        placeholder="Find by name or town"
        value={typed}
        maxLength={100}
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <View style={styles.results}>
        <Loaded query={query} noun="list">
          {(found) => {
            const others = found.filter(({ id }) => !stops.some((stop) => stop.id === id));
            if (others.length === 0)
              return <Muted>No other published winery was found. Try another name or town.</Muted>;
            return others.map((winery) => (
              <Tap
                key={winery.id}
                role="button"
                accessibilityHint="Adds it as the last stop"
                disabled={full}
                onPress={() => onAdd(draftStop(winery))}
                style={[layout.inline, styles.candidate, { borderColor: colors.outlineVariant }]}
              >
                <View style={layout.fill}>
                  <Text variant="titleMedium">{winery.name}</Text>
                  <Muted>
                    {dotted(
                      winery.town,
                      last && `${formatDistance(distanceKm(last, winery), reader)} from the last stop`,
                    )}
                  </Muted>
                </View>
                <Glyph name="plus-circle-outline" size={26} color={colors.primary} />
              </Tap>
            ));
          }}
        </Loaded>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Tall enough that the search box does not jump about as results come and go.
  results: { minHeight: 600 },
  candidate: { paddingVertical: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
});
