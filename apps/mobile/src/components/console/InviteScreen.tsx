import { useMutation } from '@tanstack/react-query';
import type { InviteStanding } from '@winery-guide/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AboutGuide } from '@/components/guide/AboutGuide';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { signOut } from '@/hooks/account';
import { written } from '@/hooks/console';
import { acceptInvite, useInviteStanding } from '@/hooks/invites';
import { useOnline } from '@/stores/connectivity';
import { useUser } from '@/stores/session';

const SPENT = {
  used: {
    title: 'This invitation has already been used',
    message: 'If you accepted it, your winery is in the staff console. If not, ask for a new one.',
  },
  lapsed: {
    title: 'This invitation no longer works',
    message: 'It has expired, or was withdrawn or replaced. Look for a newer one, or ask for one.',
  },
};

function Acceptance({ token, wineries }: { token: string } & Pick<InviteStanding, 'wineries'>): ReactElement {
  const names = wineries.map(({ name }) => name).join(', ');
  const invited = { icon: 'email-open-outline', title: `You are invited to the staff of ${names}` } as const;
  const user = useUser();
  const online = useOnline();
  const { mutate, isPending } = useMutation({ mutationFn: () => written(acceptInvite(token)) });
  if (!user) {
    return (
      <Blank {...invited} message="Create an account or sign in, and then accept.">
        <Action label="Create an account" emphasis="filled" onPress={() => router.push('/register')} />
        <Action label="Sign in" onPress={() => router.push('/sign-in')} />
      </Blank>
    );
  }
  // The link works once, so opening it does not use it up for whoever happens to be signed in.
  return (
    <Blank {...invited} message={`You are signed in as ${user.email}.`}>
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

function Invitation({ token }: { token: string }): ReactElement {
  return (
    <Loaded query={useInviteStanding(token)} noun="invitation">
      {({ state, wineries }) =>
        state === 'pending' ? (
          <Acceptance token={token} wineries={wineries} />
        ) : (
          <Blank icon="link-variant-off" {...SPENT[state]}>
            {state === 'used' && (
              <Action
                label="Open the staff console"
                emphasis="filled"
                onPress={() => router.replace('/manage')}
              />
            )}
            <AboutGuide />
          </Blank>
        )
      }
    </Loaded>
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
