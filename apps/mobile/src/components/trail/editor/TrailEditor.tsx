import { legsOf, routeLines } from '@winery-guide/rules';
import { trailInputSchema, type Trail } from '@winery-guide/schemas';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import { EditForm } from '@/components/console/EditForm';
import { WriteAction, deletion } from '@/components/console/WriteAction';
import type { MapMarker } from '@/components/map/types';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { choiceField } from '@/components/form/fields/choice-field';
import { textField } from '@/components/form/fields/text-fields';
import { deleteTrail, loadTrailToEdit, saveTrail, useDrivesToEdit } from '@/hooks/managed-trails';
import { MapAndList } from '../MapAndList';
import { isVisible, numberOf, UNSEEN_TRAIL, type StopDraft } from './stop-drafts';
import { stopsField } from './stops-field';

const NEW_TRAIL: Partial<Trail> = { status: 'draft' };

/** Edits a trail, or makes one where none is given. The map follows the stops as they change. */
export default function TrailEditor({ trail }: { trail?: Trail }): ReactElement {
  const scrollRef = useAnimatedRef<ScrollView>();
  const [stops, setStops] = useState<StopDraft[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const shown = useMemo(() => stops.filter(isVisible), [stops]);
  const { drives, finding } = useDrivesToEdit(shown, trail?.drives);
  const legs = useMemo(() => legsOf(shown, [drives]), [shown, drives]);
  const lines = useMemo(
    () =>
      routeLines(
        legs,
        shown.map(({ id }) => id),
      ),
    [legs, shown],
  );

  const fields = [
    textField('name', 'Name'),
    textField('description', 'Description', { multiline: true }),
    stopsField({ scrollRef, selectedId, drives, legs, finding, onSelect: setSelectedId, onStops: setStops }),
    choiceField('status', 'Save as', { draft: 'Draft', published: 'Published' }),
  ];
  const markers = stops.map((stop): MapMarker => {
    const { id, lat, lng, name } = stop;
    const text = numberOf(stop, stops);
    return { id, lat, lng, kind: 'stop', text, label: `Stop ${text}, ${name}`, muted: !isVisible(stop) };
  });

  return (
    <GestureHandlerRootView style={layout.fill}>
      <MapAndList
        share={0.28}
        map={{
          label: 'Map of the trail',
          markers,
          lines,
          fit: stops,
          selectedId,
          onSelect: setSelectedId,
        }}
      >
        <EditForm
          fields={fields}
          schema={trailInputSchema}
          record={trail ?? NEW_TRAIL}
          scrollRef={scrollRef}
          loadLatest={async () => (trail ? loadTrailToEdit(trail.id) : NEW_TRAIL)}
          save={(input) => saveTrail(trail?.id, input)}
          preview={({ status }) =>
            status === 'published' && shown.length === 0 && <Muted>{UNSEEN_TRAIL}</Muted>
          }
          footer={(release) =>
            trail && (
              <WriteAction
                label="Delete trail"
                icon="trash-can-outline"
                emphasis="danger"
                question={deletion(trail.name, 'Its notes go with it. The wineries stay in the guide.')}
                write={() =>
                  deleteTrail(trail.id).then(() => release(() => router.dismissTo('/admin/trails')))
                }
              />
            )
          }
        />
      </MapAndList>
    </GestureHandlerRootView>
  );
}
