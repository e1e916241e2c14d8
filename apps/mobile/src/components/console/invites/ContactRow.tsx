import { contactSchema } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { OneBoxSheet } from '@/components/form/OneBoxSheet';
import { IconAction } from '@/components/ui/Action';
import { Row } from '@/components/ui/Layout';
import { Fact, Muted } from '@/components/ui/Words';
import { written } from '@/hooks/console';
import { setContact } from '@/hooks/invites';
import { useColors } from '@/lib/theme';

const BOX = {
  label: 'Contact e-mail',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  hint: 'Only administrators see it. Changing it withdraws an invitation to the old address.',
} as const;

interface Props {
  wineryId: string;
  title: string;
  email: string | null;
}

/** Where a winery's staff are invited, with the way to correct it. */
export function ContactRow({ wineryId, title, email }: Props): ReactElement {
  const [editing, setEditing] = useState(false);
  const { caution } = useColors();
  return (
    <Row
      trailing={
        <IconAction
          icon="pencil-outline"
          label={`Change address: ${title}`}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Text variant="titleMedium">{title}</Text>
      {email ? (
        <Muted>{email}</Muted>
      ) : (
        <Fact icon="email-off-outline" color={caution}>
          No address
        </Fact>
      )}
      {editing && (
        <OneBoxSheet
          title={title}
          box={BOX}
          initial={email ?? ''}
          schema={contactSchema.shape.email}
          submitLabel="Save"
          save={(typed) => written(setContact(wineryId, { email: typed }))}
          onClose={() => setEditing(false)}
        />
      )}
    </Row>
  );
}
