import { localDate } from '@winery-guide/rules';
import { registrationSchema } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecordForm } from '@/components/form/RecordForm';
import { Action } from '@/components/ui/Action';
import { Screen } from '@/components/ui/Screen';
import { Muted } from '@/components/ui/Words';
import { goBack } from '@/lib/navigation';
import { register } from '@/hooks/account';
import { registrationFields } from '@/components/form/fields/account-fields';
import { useNow, useReader } from '@/stores/clock';
import { TERMS_IN_SHORT } from './policies/terms';

export function RegisterScreen(): ReactElement {
  const today = localDate(useReader().timezone, useNow());
  return (
    <Screen title="Create an account">
      <RecordForm
        fields={registrationFields(today)}
        schema={registrationSchema}
        submitLabel="Create account"
        save={register}
        onSaved={goBack}
        footer={
          <View>
            <Muted>{TERMS_IN_SHORT}</Muted>
            <Action label="Read the terms of use" onPress={() => router.push('/terms')} />
            <Action label="How your data is kept" onPress={() => router.push('/privacy')} />
            <Action label="I already have an account" onPress={() => router.replace('/sign-in')} />
          </View>
        }
        preview={() => <Muted variant="bodySmall">By creating an account you accept the terms of use.</Muted>}
      />
    </Screen>
  );
}
