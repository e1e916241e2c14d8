import { nearestFirst, stopIdsOf, withStops } from '@winery-guide/rules';
import { LIMITS, type WinerySummary } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TextBox } from '@/components/form/TextBox';
import { Action } from '@/components/ui/Action';
import { Sheet } from '@/components/ui/Sheet';
import { Muted, Problem } from '@/components/ui/Words';
import type { ShownDay } from '@/hooks/days';
import { useSearch } from '@/hooks/search';
import { useKnownWineries } from '@/hooks/wineries';
import { space } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { useOrigin } from '@/stores/place';
import { saveDay } from '@/stores/days';
import { StopChoice } from './StopChoice';

const MOST_OFFERED = 30;
const NO_FILTERS = {};

/** Finds any winery to add. With nothing typed it offers the rest of the day's trail, then others near it. */
export function AddStopsSheet({ shown, onClose }: { shown: ShownDay; onClose(): void }): ReactElement {
  const { day, ground, now, trail } = shown;
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<WinerySummary[]>([]);
  const search = useSearch(typed, NO_FILTERS);
  const known = useKnownWineries();
  const origin = useOrigin();

  const notes = new Map(trail?.stops.map(({ wineryId, offeringNote }) => [wineryId, offeringNote]));
  const near = [...ground.wineries.values()].at(-1) ?? origin;
  const isNew = ({ id }: WinerySummary): boolean => !ground.wineries.has(id);
  const offTrail = (): WinerySummary[] => {
    const others = known.filter((winery) => isNew(winery) && !notes.has(winery.id));
    return (near ? nearestFirst(others, near) : others).slice(0, MOST_OFFERED);
  };
  const groups: [heading: string, wineries: WinerySummary[]][] = typed.trim()
    ? [['Matches', search.wineries.filter(isNew).slice(0, MOST_OFFERED)]]
    : [
        ['On this trail', trail?.stops.map(({ winery }) => winery).filter(isNew) ?? []],
        ['Nearby', offTrail()],
      ];
  const offered = groups.filter(([, wineries]) => wineries.length > 0);
  const tooMany = stopIdsOf(day).length + chosen.length > LIMITS.stopsPerTrail;

  return (
    <Sheet
      title="Add stops"
      onClose={onClose}
      footer={
        <>
          <Problem>{tooMany ? `A day has at most ${LIMITS.stopsPerTrail} stops.` : undefined}</Problem>
          <Action
            label={chosen.length > 0 ? `Add ${counted(chosen.length, 'stop')}` : 'Add'}
            emphasis="filled"
            disabled={chosen.length === 0 || tooMany}
            onPress={() => {
              saveDay(withStops(day, chosen, ground, now));
              onClose();
            }}
          />
        </>
      }
    >
      <TextBox
        labelHidden
        label="Find a winery"
        placeholder="Find by name, town or wine"
        value={typed}
        maxLength={100}
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <View style={styles.results}>
        {offered.length === 0 && (
          <Muted>{search.waiting ? 'Searching…' : 'No other winery was found. Try a name or a town.'}</Muted>
        )}
        {offered.map(([heading, wineries]) => (
          <View key={heading}>
            <Text role="heading" aria-level={3} variant="titleMedium" style={styles.heading}>
              {heading}
            </Text>
            {wineries.map((winery) => {
              const others = chosen.filter(({ id }) => id !== winery.id);
              const isChosen = others.length < chosen.length;
              return (
                <StopChoice
                  key={winery.id}
                  winery={winery}
                  date={day.date}
                  note={notes.get(winery.id)}
                  chosen={isChosen}
                  onToggle={() => setChosen(isChosen ? others : [...chosen, winery])}
                />
              );
            })}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Tall enough that the search box does not jump about as results come and go.
  results: { minHeight: 600, gap: space.md },
  heading: { marginBottom: space.sm },
});
