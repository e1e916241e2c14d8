import { stopNoteSchema, type TrailListing } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { WineryFrame } from '@/components/console/WineryFrame';
import { RecordForm } from '@/components/form/RecordForm';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { goBack } from '@/lib/navigation';
import { Muted } from '@/components/ui/Words';
import { written } from '@/hooks/console';
import { saveStopNote, useManagedTrails } from '@/hooks/managed-trails';
import { textField } from '@/components/form/fields/text-fields';
import { notify } from '@/lib/notices';

const notesSchema = z.record(z.string(), stopNoteSchema.shape.offeringNote);

function NotesForm({ wineryId, trails: latest }: { wineryId: string; trails: TrailListing[] }): ReactElement {
  const [trails] = useState(latest);
  const notes = Object.fromEntries(
    trails.map(({ id, stops }) => [id, stops.find((stop) => stop.wineryId === wineryId)?.offeringNote]),
  );
  const saveChanged = (typed: Record<string, string>): Promise<unknown> =>
    Promise.all(
      Object.entries(typed).flatMap(([trailId, note]) =>
        note === notes[trailId] ? [] : saveStopNote(trailId, wineryId, note),
      ),
    );
  return (
    <RecordForm
      header={
        <Muted>
          Tell visitors on each trail what your stop offers. An administrator keeps the rest of the trail.
        </Muted>
      }
      fields={trails.map(({ id, name }) => textField(id, name, { multiline: true }))}
      schema={notesSchema}
      record={notes}
      submitLabel="Save"
      save={(typed) => written(saveChanged(typed))}
      onSaved={() => {
        notify('Saved');
        goBack();
      }}
    />
  );
}

function Notes({ wineryId }: { wineryId: string }): ReactElement {
  return (
    <Loaded query={useManagedTrails(wineryId)} noun="list">
      {(trails) =>
        trails.length === 0 ? (
          <Blank
            icon="map-marker-path"
            title="Not on a trail yet"
            message="Ask an administrator to add your published winery to one."
          />
        ) : (
          <NotesForm wineryId={wineryId} trails={trails} />
        )
      }
    </Loaded>
  );
}

/** Staff edit the offering note of their own stop on each trail. */
export function StopNotesScreen(): ReactElement {
  return (
    <WineryFrame holdsForm title="Trail notes">
      {({ id }) => <Notes wineryId={id} />}
    </WineryFrame>
  );
}
