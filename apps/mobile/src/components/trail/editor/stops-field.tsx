import type { Legs } from '@winery-guide/rules';
import type { Drives, Trail } from '@winery-guide/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { Text } from 'react-native-paper';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted, Problem } from '@/components/ui/Words';
import type { Field, FieldState } from '@/components/form/fields/field';
import { space } from '@/lib/theme';
import { LegLine } from '../LegLine';
import { EditableStop } from './EditableStop';
import { ShortestOrder } from './ShortestOrder';
import { draftStop, isVisible, moved, numberOf, type StopDraft } from './stop-drafts';
import { StopFinder } from './StopFinder';

/** What the field shares with the map beside the form. */
interface Surroundings {
  scrollRef: AnimatedRef<ScrollView>;
  selectedId: string | null;
  drives: Drives | undefined;
  legs: Legs;
  /** Whether drives are being asked for. */
  finding: boolean;
  onSelect(id: string | null): void;
  onStops(stops: StopDraft[]): void;
}

function StopsEditor({
  draft: stops,
  faults,
  onChange,
  scrollRef,
  selectedId,
  drives,
  legs,
  finding,
  onSelect,
  onStops,
}: FieldState<StopDraft[]> & Surroundings): ReactElement {
  const [adding, setAdding] = useState(false);
  useEffect(() => onStops(stops), [stops, onStops]);
  const shown = stops.filter(isVisible);
  function legTo(stop: StopDraft): ReactElement | undefined {
    const before = shown[shown.indexOf(stop) - 1];
    return (
      before && (
        <LegLine
          drive={legs.drive(before.id, stop.id)}
          finding={finding}
          remark={`from stop ${numberOf(before, stops)}`}
        />
      )
    );
  }
  return (
    <View style={layout.stack}>
      <Text role="heading" aria-level={2} variant="titleMedium">
        Stops
      </Text>
      {stops.length === 0 && <Muted>Add published wineries in the order they are driven.</Muted>}
      <Sortable.Grid
        customHandle
        data={stops}
        rowGap={space.sm}
        overDrag="vertical"
        dragActivationDelay={0}
        // Otherwise a quick first movement counts as scrolling, though it starts on the handle.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={({ fromIndex, toIndex }) => onChange(moved(stops, fromIndex, toIndex))}
        renderItem={({ item: stop, index }) => (
          <EditableStop
            stop={stop}
            number={numberOf(stop, stops)}
            leg={legTo(stop)}
            open={stop.id === selectedId}
            error={faults[`stops.${index}.offeringNote`] ?? faults[`stops.${index}.wineryId`]}
            onToggle={() => onSelect(stop.id === selectedId ? null : stop.id)}
            onNote={(offeringNote) =>
              onChange(stops.map((other) => (other === stop ? { ...stop, offeringNote } : other)))
            }
            onUp={index > 0 ? () => onChange(moved(stops, index, index - 1)) : undefined}
            onDown={index < stops.length - 1 ? () => onChange(moved(stops, index, index + 1)) : undefined}
            onRemove={() => onChange(stops.filter((other) => other !== stop))}
          />
        )}
      />
      <Problem>{faults.stops}</Problem>
      <Action label="Add stops" icon="plus" emphasis="tonal" onPress={() => setAdding(true)} />
      <ShortestOrder {...{ stops, drives, legs, onChange }} />
      {adding && (
        <StopFinder
          stops={stops}
          onAdd={(stop) => onChange([...stops, stop])}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

const storedStops = (record: Partial<Trail>): Trail['stops'] => record.stops ?? [];

export function stopsField(surroundings: Surroundings): Field<StopDraft[]> {
  return {
    name: 'stops',
    toDraft: (trail) => storedStops(trail).map(({ winery, offeringNote }) => draftStop(winery, offeringNote)),
    toRecord: (stops, _report, _drafts, opened) => ({
      stops: stops.map(({ id, offeringNote }) => ({ wineryId: id, offeringNote })),
      removedWineryIds: storedStops(opened)
        .map(({ wineryId }) => wineryId)
        .filter((id) => !stops.some((stop) => stop.id === id)),
    }),
    render: (state) => <StopsEditor {...state} {...surroundings} />,
  };
}
