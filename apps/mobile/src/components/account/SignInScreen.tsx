import { credentialsSchema } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecordForm } from '@/components/form/RecordForm';
import { Action } from '@/components/ui/Action';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/navigation';
import { Muted } from '@/components/ui/Words';
import { signIn } from '@/hooks/account';
import { signInFields } from '@/components/form/fields/account-fields';

export function SignInScreen(): ReactElement {
  return (
    <Screen title="Sign in">
      <RecordForm
        fields={signInFields}
        schema={credentialsSchema}
        guarded={false}
        submitLabel="Sign in"
        save={signIn}
        onSaved={goBack}
        header={<Muted variant="bodyLarge">Keep your favourites and write to wineries.</Muted>}
        footer={
          <View>
            <Action label="Forgot your password?" onPress={() => router.push('/forgot-password')} />
            {/* In this screen's place, so that going back afterwards leads to where the user came from. */}
            <Action label="Create an account" onPress={() => router.replace('/register')} />
          </View>
        }
      />
    </Screen>
  );
}
