import { manages } from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useManagedWinery } from '@/hooks/managed-wineries';
import { useUser } from '@/stores/session';
import { RoundBar } from './attention/RoundBar';

interface Props {
  /** The winery's name, unless given. */
  title?: string;
  /** Once a form is open, nothing that a refetch learns takes it away. Its save is refused instead. */
  holdsForm?: boolean;
  children(winery: WineryDetail): ReactNode;
}

/** A screen about the route's winery, as its staff see it. */
export function WineryFrame({ title, holdsForm, children }: Props): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const [held, setHeld] = useState(false);
  const allowed = held || manages(user ?? undefined, id);
  const { data, error, dataUpdatedAt, errorUpdatedAt, refetch } = useManagedWinery(id, allowed);
  if (holdsForm && !held && allowed && data && !error) setHeld(true);
  return (
    <Screen title={title ?? data?.name ?? 'Winery'}>
      {allowed && data && <RoundBar winery={data} />}
      {allowed ? (
        <Loaded
          query={{ data, error: held ? null : error, dataUpdatedAt, errorUpdatedAt, refetch }}
          noun="winery"
        >
          {children}
        </Loaded>
      ) : (
        <Blank icon="lock-outline" title="Not allowed" message="You are not on this winery’s staff." />
      )}
    </Screen>
  );
}
