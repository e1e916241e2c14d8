import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Screen } from '@/components/ui/Screen';
import { Muted } from '@/components/ui/Words';
import { useUser } from '@/stores/session';
import { Leaving } from '../Leaving';
import { DELETION } from './deletion';
import { PolicyText } from './PolicyText';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

function PolicyScreen(props: ComponentProps<typeof PolicyText>): ReactElement {
  return (
    <Screen title={props.policy.title}>
      <PolicyText {...props} />
    </Screen>
  );
}

export const PrivacyScreen = (): ReactElement => <PolicyScreen policy={PRIVACY} />;

export const TermsScreen = (): ReactElement => <PolicyScreen policy={TERMS} />;

export function DeletionScreen(): ReactElement {
  const user = useUser();
  return (
    <PolicyScreen policy={DELETION}>
      {user ? (
        <>
          <Muted variant="bodyLarge">{`You are signed in as ${user.email}.`}</Muted>
          <Leaving />
        </>
      ) : (
        <Action label="Sign in" emphasis="filled" onPress={() => router.push('/sign-in')} />
      )}
    </PolicyScreen>
  );
}
