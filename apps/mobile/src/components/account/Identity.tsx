import { registrationSchema, type UserProfile } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OneBoxSheet } from '@/components/form/OneBoxSheet';
import { IconAction } from '@/components/ui/Action';
import { Card, layout } from '@/components/ui/Layout';
import { Muted, Name } from '@/components/ui/Words';
import { rename } from '@/hooks/account';

const ROLE_NAMES = { visitor: undefined, staff: 'Winery staff', admin: 'Administrator' };

export function Identity({ user: { displayName, email, role } }: { user: UserProfile }): ReactElement {
  const [renaming, setRenaming] = useState(false);
  return (
    <Card style={layout.inline}>
      <View style={[layout.fill, layout.tight]}>
        <Name>{displayName || email}</Name>
        {displayName ? <Muted>{email}</Muted> : null}
        {ROLE_NAMES[role] && <Muted>{ROLE_NAMES[role]}</Muted>}
      </View>
      <IconAction icon="pencil-outline" label="Change your name" onPress={() => setRenaming(true)} />
      {renaming && (
        <OneBoxSheet
          title="Change your name"
          box={{
            label: 'Name (optional)',
            autoComplete: 'name',
            hint: 'Wineries see it on all your messages',
          }}
          initial={displayName ?? ''}
          schema={registrationSchema.shape.displayName}
          submitLabel="Save"
          save={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}
