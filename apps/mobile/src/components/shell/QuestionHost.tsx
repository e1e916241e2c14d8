import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Body, layout } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { Heading, Muted } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { useQuestion } from '@/stores/question';

export function QuestionHost(): ReactElement | null {
  const colors = useColors();
  const question = useQuestion((state) => state.pending);
  if (!question) return null;
  const { title, message, action, dismissal = 'Cancel', destructive, answer } = question;
  return (
    <Overlay title={title} onClose={() => answer(false)}>
      <View style={[styles.scrim, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Body tabIndex={undefined}>
            <Heading>{title}</Heading>
            <Muted variant="bodyLarge">{message}</Muted>
            <View style={[layout.wrap, styles.answers]}>
              <Action label={dismissal} onPress={() => answer(false)} />
              <Action
                label={action}
                emphasis={destructive ? 'danger' : 'filled'}
                onPress={() => answer(true)}
              />
            </View>
          </Body>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 420, flexShrink: 1, padding: space.sm, borderRadius: space.xl },
  answers: { justifyContent: 'flex-end' },
});
