import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AboutGuide } from '@/components/guide/AboutGuide';
import { Action } from '@/components/ui/Action';
import { Card } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Muted, Name } from '@/components/ui/Words';
import { useFreshUser } from '@/hooks/account';
import { space } from '@/lib/theme';
import { FavouriteList } from './FavouriteList';
import { Identity } from './Identity';
import { Leaving } from './Leaving';
import { ThemeChoice } from './ThemeChoice';

function Welcome(): ReactElement {
  return (
    <Card>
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
        <View style={styles.inset}>{user ? <Identity user={user} /> : <Welcome />}</View>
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
        <View>
          <MenuRow icon="shield-lock-outline" label="Privacy and data credits" to="/privacy" />
          <MenuRow icon="file-document-outline" label="Terms of use" to="/terms" />
        </View>
        {user && (
          <View style={styles.inset}>
            <Leaving />
          </View>
        )}
        <AboutGuide />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.sm, paddingBottom: space.xl, gap: space.xl },
  inset: { marginHorizontal: space.lg },
});
