import type { UserProfile } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Card, layout } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Muted, Name } from '@/components/ui/Words';
import { useFreshUser } from '@/hooks/account';
import { space } from '@/lib/theme';
import { FavouriteList } from './FavouriteList';
import { Leaving } from './Leaving';
import { ThemeChoice } from './ThemeChoice';

const ROLE_NAMES = { visitor: undefined, staff: 'Winery staff', admin: 'Administrator' };

function Identity({ user }: { user: UserProfile }): ReactElement {
  const { displayName, email, role } = user;
  return (
    <Card style={[styles.inset, layout.tight]}>
      <Name>{displayName || email}</Name>
      {displayName ? <Muted>{email}</Muted> : null}
      {ROLE_NAMES[role] && <Muted>{ROLE_NAMES[role]}</Muted>}
    </Card>
  );
}

function Welcome(): ReactElement {
  return (
    <Card style={styles.inset}>
      <Name>Make the guide your own</Name>
      <Muted variant="bodyLarge">With an account you can keep favourites and write to wineries.</Muted>
      <Action label="Sign in" emphasis="filled" onPress={() => router.push('/sign-in')} />
      <Action label="Create an account" onPress={() => router.push('/register')} />
    </Card>
  );
}

export function AccountScreen(): ReactElement {
  const user = useFreshUser();
  return (
    <Screen title="Account">
      <ScrollView contentContainerStyle={styles.page}>
        {user ? <Identity user={user} /> : <Welcome />}
        {user && user.role !== 'visitor' && (
          <View>
            <MenuRow icon="store-edit-outline" label="Staff console" to="/manage" />
            {user.role === 'admin' && (
              <MenuRow icon="shield-account-outline" label="Admin console" to="/admin" />
            )}
          </View>
        )}
        {user && <FavouriteList />}
        <ThemeChoice />
        <MenuRow icon="shield-lock-outline" label="Privacy and data credits" to="/privacy" />
        {user && <Leaving />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.sm, paddingBottom: space.xl, gap: space.xl },
  inset: { marginHorizontal: space.lg },
});
