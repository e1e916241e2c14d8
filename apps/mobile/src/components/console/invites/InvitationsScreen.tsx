import { FlashList } from '@shopify/flash-list';
import type { PendingInvite, Uninvited } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Blank } from '@/components/ui/Blank';
import { layout } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Heading, Muted } from '@/components/ui/Words';
import { usePendingInvites, useUninvited } from '@/hooks/invites';
import { ContactRow } from './ContactRow';
import { InviteAll } from './InviteAll';
import { PendingRow } from './PendingRow';

type Entry = Uninvited | PendingInvite | { id: string; heading: string };

// Keyed, since a row that the list reuses must not keep another's open sheet or busy button.
function entryOf(entry: Entry): ReactElement {
  if ('heading' in entry) return <Heading style={layout.padded}>{entry.heading}</Heading>;
  if ('wineries' in entry) return <PendingRow key={entry.id} pending={entry} />;
  return <ContactRow key={entry.id} wineryId={entry.id} title={entry.name} email={entry.email} />;
}

function Invitations({
  uninvited,
  pending,
}: {
  uninvited: Uninvited[];
  pending: PendingInvite[];
}): ReactElement {
  if (uninvited.length + pending.length === 0) {
    return (
      <Blank
        icon="email-check-outline"
        title="Nobody is left to invite"
        message="To add more people to a winery, open its console, then Staff."
      />
    );
  }
  const heading = pending.length > 0 ? [{ id: 'pending', heading: `Pending (${pending.length})` }] : [];
  return (
    <FlashList<Entry>
      data={[...uninvited, ...heading, ...pending]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => entryOf(item)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        uninvited.length > 0 ? (
          <View style={layout.padded}>
            <Heading>{`Not yet invited (${uninvited.length})`}</Heading>
            <Muted>These wineries have no staff. Check their addresses, then invite them all at once.</Muted>
            <InviteAll wineries={uninvited} />
          </View>
        ) : null
      }
    />
  );
}

export function InvitationsScreen(): ReactElement {
  const pendingQuery = usePendingInvites();
  return (
    <Screen title="Invitations">
      <Loaded query={useUninvited()} noun="list">
        {(uninvited) => (
          <Loaded query={pendingQuery} noun="list">
            {(pending) => <Invitations uninvited={uninvited} pending={pending} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
