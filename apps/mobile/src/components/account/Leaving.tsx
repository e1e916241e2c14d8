import { DELETED_USER } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { signOut, useDeleteAccount } from '@/hooks/account';
import { space } from '@/lib/theme';
import { useOnline } from '@/stores/connectivity';
import { ask } from '@/stores/question';

/** Signing out, and deleting the account. */
export function Leaving(): ReactElement {
  const online = useOnline();
  const deletion = useDeleteAccount();

  async function deleteAfterAsking(): Promise<void> {
    const confirmed = await ask({
      title: 'Delete your account?',
      message: `Your profile, favourites and message photos go at once, for good. Wineries keep the text of your messages, from “${DELETED_USER}”.`,
      action: 'Delete',
      destructive: true,
    });
    if (confirmed) deletion.mutate();
  }

  return (
    <View style={styles.actions}>
      <Action label="Sign out" icon="logout" emphasis="tonal" onPress={signOut} />
      <Action
        label="Delete account"
        emphasis="danger"
        disabled={!online}
        busy={deletion.isPending}
        onPress={deleteAfterAsking}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
