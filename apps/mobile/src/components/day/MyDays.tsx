import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { useMyDays } from '@/hooks/days';
import { space } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { DayCard } from './DayCard';
import { NewDaySheet } from './sheets/NewDaySheet';

/** The visitor's days, above the trails. Those that are over stay folded away. */
export function MyDays(): ReactElement {
  const { coming, over } = useMyDays();
  const [pastShown, setPastShown] = useState(false);
  const [beginning, setBeginning] = useState(false);
  return (
    <View role="group" aria-label="Your days" style={styles.days}>
      {[...coming, ...(pastShown ? over : [])].map((day) => (
        <DayCard key={day.id} day={day} />
      ))}
      <View style={[layout.apart, styles.actions]}>
        <Action
          label="Plan your own day"
          icon="plus"
          style={styles.action}
          onPress={() => setBeginning(true)}
        />
        {over.length > 0 && (
          <Action
            label={pastShown ? 'Hide past days' : counted(over.length, 'past day')}
            style={styles.action}
            onPress={() => setPastShown(!pastShown)}
          />
        )}
      </View>
      {beginning && <NewDaySheet onClose={() => setBeginning(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
  actions: { marginTop: -space.sm, marginHorizontal: -space.xs },
  action: { paddingHorizontal: space.xs },
});
