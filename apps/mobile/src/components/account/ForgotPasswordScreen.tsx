import { emailOnlySchema, type ResetRequestResult } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { RecordForm } from '@/components/form/RecordForm';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/navigation';
import { Muted } from '@/components/ui/Words';
import { requestReset } from '@/hooks/account';
import { emailField } from '@/components/form/fields/text-fields';

const MAILED = {
  icon: 'email-check-outline',
  title: 'Check your mail',
  message: 'If that address has an account, a link is on its way. It works once, within an hour.',
} as const;

const NO_MAIL = {
  icon: 'email-off-outline',
  title: 'Ask an administrator',
  message: 'This guide sends no mail. Its administrator can give you a link to choose a new password.',
} as const;

export function ForgotPasswordScreen(): ReactElement {
  const [result, setResult] = useState<ResetRequestResult>();
  return (
    <Screen title="Forgotten password">
      {result ? (
        <Blank {...(result.mailAvailable ? MAILED : NO_MAIL)}>
          <Action label="Done" emphasis="tonal" onPress={goBack} />
        </Blank>
      ) : (
        <RecordForm
          fields={[emailField()]}
          schema={emailOnlySchema}
          guarded={false}
          submitLabel="Send me a link"
          save={({ email }) => requestReset(email)}
          onSaved={setResult}
          header={
            <Muted variant="bodyLarge">
              Enter the address of your account, and get a link to choose a new password.
            </Muted>
          }
        />
      )}
    </Screen>
  );
}
