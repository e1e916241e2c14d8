import type { UserProfile } from '@winery-guide/schemas';
import { Stack, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/stores/session';

interface Props {
  title: string;
  roles: UserProfile['role'][];
  /** Tells everyone else how to get in. */
  refusal: string;
}

/** A console's screens, for those whose role opens it. The server checks each call again. */
export function ConsoleStack({ title, roles, refusal }: Props): ReactElement {
  const user = useUser();
  if (user && roles.includes(user.role)) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen title={title}>
      {user ? (
        <Blank icon="lock-outline" title="Not allowed" message={refusal} />
      ) : (
        <Blank icon="account-key-outline" title="Sign in to continue">
          <Action label="Sign in" emphasis="filled" onPress={() => router.push('/sign-in')} />
        </Blank>
      )}
    </Screen>
  );
}
