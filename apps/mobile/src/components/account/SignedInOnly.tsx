import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { useUser } from '@/stores/session';

/** Shows its children to someone signed in, and leads a guest to sign in. */
export function SignedInOnly({ title, children }: { title: string; children: ReactNode }): ReactElement {
  if (useUser()) return <>{children}</>;
  return (
    <Blank icon="account-lock-outline" title={title}>
      <Action label="Sign in" emphasis="filled" onPress={() => router.push('/sign-in')} />
    </Blank>
  );
}
