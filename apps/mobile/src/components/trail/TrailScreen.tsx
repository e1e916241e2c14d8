import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { IconAction } from '@/components/ui/Action';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useTrail } from '@/hooks/trails';
import { shareLink } from '@/lib/device/share';
import { useUser } from '@/stores/session';
import { TrailView } from './TrailView';

export function TrailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTrail(id);
  const admin = useUser()?.role === 'admin';
  const name = query.data?.name;
  const actions = (
    <>
      {admin && (
        <IconAction
          icon="pencil-outline"
          label="Edit trail"
          onPress={() => router.push(`/admin/trails/${id}`)}
        />
      )}
      {name !== undefined && (
        <IconAction
          icon="share-variant-outline"
          label="Share"
          onPress={() => shareLink(name, `/trails/${id}`)}
        />
      )}
    </>
  );
  return (
    <Screen wide title={name ?? 'Trail'} actions={actions}>
      <Loaded query={query} noun="trail">
        {(trail) => <TrailView trail={trail} />}
      </Loaded>
    </Screen>
  );
}
