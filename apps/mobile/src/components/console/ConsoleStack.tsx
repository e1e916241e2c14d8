import type { UserProfile } from '@winery-guide/schemas';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { Blank } from '@/components/ui/Blank';
import { Screen } from '@/components/ui/Screen';
import { useFreshUser } from '@/hooks/account';
import { useReturnToRescuedForm } from '@/components/form/useRescuedTyping';

interface Props {
  title: string;
  roles: UserProfile['role'][];
  /** Tells everyone else how to get in. */
  refusal: string;
}

/** A console's screens, for those whose role opens it. The server checks each call again. */
export function ConsoleStack({ title, roles, refusal }: Props): ReactElement {
  const user = useFreshUser();
  useReturnToRescuedForm();
  if (user && roles.includes(user.role)) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen title={title}>
      <SignedInOnly title="Sign in to continue">
        <Blank icon="lock-outline" title="Not allowed" message={refusal} />
      </SignedInOnly>
    </Screen>
  );
}
