import { formatDate, isOfAge, localDate, readBirthDate, type DateParts } from '@winery-guide/rules';
import { LIMITS } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DateBoxes } from '@/components/form/DateBoxes';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Body, layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { VineyardDrawing } from '@/components/winery/VineyardDrawing';
import { useGuide } from '@/hooks/guide';
import { space, useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import { ask } from '@/stores/question';
import { useSettings } from '@/stores/settings';

function BirthDateQuestion(): ReactElement {
  const { name } = useGuide();
  const reader = useReader();
  const today = localDate(reader.timezone, useNow());
  const [parts, setParts] = useState<DateParts>({ month: '', day: '', year: '' });
  const [problem, setProblem] = useState<string>();

  async function submit(): Promise<void> {
    const { date, problem } = readBirthDate(parts, today);
    setProblem(problem);
    if (!date) return;
    const confirmed = await ask({
      title: `Were you born on ${formatDate(date, 'full', reader)}?`,
      message: 'You can answer only once.',
      action: 'Yes, that’s right',
      dismissal: 'Change it',
    });
    if (confirmed) useSettings.setState({ age: isOfAge(date, today) ? 'adult' : 'underage' });
  }

  return (
    <Body contentContainerStyle={styles.question}>
      <View style={styles.drawing}>
        <VineyardDrawing seed="Winery Guide" />
      </View>
      <View style={layout.tight}>
        <Text role="heading" variant="displaySmall">
          {name}
        </Text>
        <Muted variant="bodyLarge">
          Find tasting rooms near you, see which are open, and plan a day on a wine trail.
        </Muted>
      </View>
      <DateBoxes
        label="Your date of birth"
        value={parts}
        error={problem}
        onChange={setParts}
        onSubmit={submit}
      />
      <Action label="Continue" emphasis="filled" onPress={submit} />
      <Muted variant="bodySmall">
        We ask because this guide is about alcohol. The date is not stored or sent anywhere.
      </Muted>
    </Body>
  );
}

export function AgeGate(): ReactElement {
  const { name } = useGuide();
  const underage = useSettings((settings) => settings.age === 'underage');
  return (
    <SafeAreaView role="main" style={[layout.fill, { backgroundColor: useColors().background }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {underage ? (
          <Blank
            icon="hand-back-left-outline"
            title={`You must be ${LIMITS.minimumAge} or older`}
            message={`${name} is about wine and the places that serve it, so it is only for people aged ${LIMITS.minimumAge} and over.`}
          />
        ) : (
          <BirthDateQuestion />
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, justifyContent: 'center', maxWidth: 440, padding: space.xl, gap: space.xl },
  drawing: { height: 190, borderRadius: space.xl, overflow: 'hidden' },
});
