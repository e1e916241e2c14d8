import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Screen } from '@/components/ui/Screen';
import { signOut } from '@/hooks/account';
import { acceptInvite, written } from '@/hooks/console';
import { useOnline } from '@/stores/connectivity';
import { useUser } from '@/stores/session';

const INVITED = { icon: 'email-open-outline', title: 'You are invited to a winery’s staff' } as const;

function Invitation({ token }: { token: string }): ReactElement {
  const user = useUser();
  const online = useOnline();
  const { mutate, isPending } = useMutation({ mutationFn: () => written(acceptInvite(token)) });
  if (!user) {
    return (
      <Blank {...INVITED} message="Create an account or sign in, and then accept.">
        <Action label="Create an account" emphasis="filled" onPress={() => router.push('/register')} />
        <Action label="Sign in" onPress={() => router.push('/sign-in')} />
      </Blank>
    );
  }
  // The link works once, so opening it does not use it up for whoever happens to be signed in.
  return (
    <Blank {...INVITED} message={`You are signed in as ${user.email}.`}>
      <Action
        label="Accept invitation"
        emphasis="filled"
        busy={isPending}
        disabled={!online}
        onPress={() => mutate(undefined, { onSuccess: () => router.replace('/manage') })}
      />
      <Action label="Use another account" onPress={signOut} />
    </Blank>
  );
}

export function InviteScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>();
  return (
    <Screen title="Invitation">
      {token ? (
        <Invitation token={token} />
      ) : (
        <Blank
          icon="link-variant-off"
          title="This link is incomplete"
          message="Open the whole link from your invitation."
        />
      )}
    </Screen>
  );
}
