import { PARKING_MINUTES } from '@winery-guide/rules';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { deleteDay, type ShownDay } from '@/hooks/days';
import { goBack } from '@/lib/navigation';
import { space } from '@/lib/theme';
import { ask } from '@/stores/question';

export function DeleteDay({ id }: { id: string }): ReactElement {
  async function confirm(): Promise<void> {
    const message = 'Its stops, times and ticks will be removed from this device.';
    if (!(await ask({ title: 'Delete this day?', message, action: 'Delete', destructive: true }))) return;
    goBack();
    deleteDay(id);
  }
  return <Action label="Delete this day" emphasis="danger" onPress={confirm} />;
}

export function DayFooter({ shown: { day, rest, trail } }: { shown: ShownDay }): ReactElement {
  return (
    <View style={styles.footer}>
      {rest.next && (
        <Muted variant="bodySmall" style={layout.centered}>
          {`Times allow ${PARKING_MINUTES} minutes to park, and nothing for traffic. On the day, tick off each stop as you leave it.`}
        </Muted>
      )}
      {trail && (
        <Action
          label={`See ${trail.name}`}
          icon="map-marker-path"
          onPress={() => router.push(`/trails/${trail.id}`)}
        />
      )}
      <DeleteDay id={day.id} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { padding: space.lg, gap: space.xs } });
