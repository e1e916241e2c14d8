import { RESET_LINK_SPENT } from '@winery-guide/rules';
import { passwordResetSchema } from '@winery-guide/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordForm } from '@/components/form/RecordForm';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Screen } from '@/components/ui/Screen';
import { Muted } from '@/components/ui/Words';
import { resetPassword, useResetLinkSpent } from '@/hooks/account';
import { newPasswordField } from '@/components/form/fields/account-fields';
import { notify } from '@/lib/notices';

const passwordOnlySchema = passwordResetSchema.omit({ token: true });
const INCOMPLETE = { title: 'This link is incomplete', message: 'Open the whole link that you were sent.' };
const SPENT = { title: 'This link no longer works', message: RESET_LINK_SPENT };

function leadToSignIn(): void {
  notify('Your password is changed. Sign in with the new one.');
  router.replace('/sign-in');
}

export function ResetPasswordScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const spent = useResetLinkSpent(token);
  const askAgain = <Action label="Ask for a new link" onPress={() => router.replace('/forgot-password')} />;
  return (
    <Screen title="New password">
      {token && !spent ? (
        <RecordForm
          fields={[newPasswordField('New password')]}
          schema={passwordOnlySchema}
          guarded={false}
          submitLabel="Change password"
          save={({ password }) => resetPassword({ token, password })}
          onSaved={leadToSignIn}
          header={<Muted variant="bodyLarge">Changing it signs you out on every device.</Muted>}
          footer={askAgain}
        />
      ) : (
        <Blank icon="link-variant-off" {...(spent ? SPENT : INCOMPLETE)}>
          {askAgain}
          <Action label="Sign in" onPress={() => router.replace('/sign-in')} />
        </Blank>
      )}
    </Screen>
  );
}
