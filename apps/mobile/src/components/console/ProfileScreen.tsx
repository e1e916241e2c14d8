import { wineryInputSchema } from '@winery-guide/schemas';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { profileFields } from '@/components/form/fields/profile-fields';
import { RecordForm } from '@/components/form/RecordForm';
import { confirmPin } from '@/components/pin/confirm-pin';
import { Screen } from '@/components/ui/Screen';
import { written } from '@/hooks/console';
import { createWinery, loadWinery, updateWinery } from '@/hooks/managed-wineries';
import { useReader } from '@/stores/clock';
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
  const reader = useReader();
  return (
    <WineryFrame holdsForm title="Profile and pin">
      {(winery) => (
        <EditForm
          fields={profileFields}
          schema={wineryInputSchema}
          record={winery}
          confirm={(input) => confirmPin(input, winery, reader)}
          loadLatest={() => loadWinery(winery.id)}
          save={(input) => updateWinery(winery.id, input)}
        />
      )}
    </WineryFrame>
  );
}
