import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Heading, Muted } from '@/components/ui/Words';
import { reinstate, suspend, useSuspended } from '@/hooks/suspensions';
import type { Question } from '@/stores/question';
import { EmailForm } from './EmailForm';
import { FullWidth } from './Members';
import { WriteAction } from './WriteAction';

const suspension = (email: string): Question => ({
  title: `Suspend ${email}?`,
  message:
    'They are signed out everywhere, and cannot sign in until they are reinstated. Their messages stay.',
  action: 'Suspend',
  destructive: true,
});

/** Suspends a reported message's sender, or ends an account's suspension. */
export function SuspendAction({ id, email }: { id: string; email: string }): ReactElement {
  return useSuspended().data?.some((member) => member.id === id) ? (
    <WriteAction label="Reinstate" spokenAs={`Reinstate ${email}`} write={() => reinstate(id)} />
  ) : (
    <WriteAction
      label="Suspend sender"
      spokenAs={`Suspend sender ${email}`}
      emphasis="danger"
      question={suspension(email)}
      write={() => suspend(email)}
    />
  );
}

export function SuspensionsScreen(): ReactElement {
  return (
    <Screen title="Suspended accounts">
      <EmailForm
        intro={
          <Muted variant="bodyLarge">
            Suspend someone who breaks the terms of use. A reported message shows its sender’s address.
          </Muted>
        }
        label="Their e-mail"
        submitLabel="Suspend account"
        question={suspension}
        save={suspend}
        outcome={() => null}
      >
        <Heading>Who is suspended</Heading>
        <Loaded query={useSuspended()} noun="list">
          {(members) =>
            members.length === 0 ? (
              <Muted>Nobody.</Muted>
            ) : (
              <FullWidth>
                {members.map(({ id, email }) => (
                  <Row key={id} trailing={<SuspendAction id={id} email={email} />}>
                    <Text variant="titleMedium">{email}</Text>
                  </Row>
                ))}
              </FullWidth>
            )
          }
        </Loaded>
      </EmailForm>
    </Screen>
  );
}
