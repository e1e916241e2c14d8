import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/AddButton';
import { Blank } from '@/components/ui/Blank';
import { Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { useManagedTrails, useTrailToEdit } from '@/hooks/managed-trails';
import { useColors } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { DeferredEditor } from './DeferredEditor';
import { UNSEEN_TRAIL } from './stop-drafts';

export function AdminTrailsScreen(): ReactElement {
  const colors = useColors();
  return (
    <Screen title="Trails">
      <Loaded query={useManagedTrails()} noun="list">
        {(trails) =>
          trails.length === 0 ? (
            <Blank
              icon="map-marker-path"
              title="No trails yet"
              message="Make the first one from your published wineries."
            />
          ) : (
            <ScrollView contentContainerStyle={styles.list}>
              {trails.map(({ id, name, status, stops }) => {
                const unseen = stops.filter(({ winery }) => winery.status !== 'published').length;
                return (
                  <Row key={id} onPress={() => router.push(`/admin/trails/${id}`)}>
                    <Name>{name}</Name>
                    <Muted>
                      {dotted(status === 'draft' ? 'Draft' : 'Published', counted(stops.length, 'stop'))}
                    </Muted>
                    {status === 'published' && unseen === stops.length && (
                      <Fact icon="eye-off-outline" color={colors.caution}>
                        {UNSEEN_TRAIL}
                      </Fact>
                    )}
                    {unseen > 0 && (
                      <Fact
                        icon="eye-off-outline"
                        color={colors.caution}
                      >{`${counted(unseen, 'stop')} that visitors cannot see`}</Fact>
                    )}
                  </Row>
                );
              })}
            </ScrollView>
          )
        }
      </Loaded>
      <AddButton label="New trail" onPress={() => router.push('/admin/trails/new')} />
    </Screen>
  );
}

export function NewTrailScreen(): ReactElement {
  return (
    <Screen wide title="New trail">
      <DeferredEditor />
    </Screen>
  );
}

export function EditTrailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen wide title="Edit trail">
      <Loaded query={useTrailToEdit(id)} noun="trail">
        {(trail) => <DeferredEditor trail={trail} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: ADD_BUTTON_CLEARANCE } });
