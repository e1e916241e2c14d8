import { wineryInputSchema } from '@winery-guide/schemas';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RecordForm } from '@/components/form/RecordForm';
import { Screen } from '@/components/ui/Screen';
import { createWinery, written } from '@/hooks/console';
import { api } from '@/stores/api';
import { profileFields } from '@/components/form/fields/profile-fields';
import { EditForm } from './EditForm';
import { WineryFrame } from './WineryFrame';

export function NewWineryScreen(): ReactElement {
  const [clientId] = useState(randomUUID);
  return (
    <Screen title="New winery">
      <RecordForm
        fields={profileFields}
        schema={wineryInputSchema}
        submitLabel="Save as draft"
        save={(input) => written(createWinery({ ...input, clientId }))}
        onSaved={({ id }) => router.replace(`/manage/${id}`)}
      />
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  return (
    <WineryFrame holdsForm title="Profile and pin">
      {(winery) => (
        <EditForm
          fields={profileFields}
          schema={wineryInputSchema}
          record={winery}
          loadLatest={() => api().wineries.get(winery.id)}
          save={(input) => api().wineries.update(winery.id, input)}
        />
      )}
    </WineryFrame>
  );
}
