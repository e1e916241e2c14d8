import { OLD_HOURS_DAYS } from '@winery-guide/rules';
import { REMINDER_KINDS, type ReminderKind } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Fact, Muted } from '@/components/ui/Words';
import { chooseReminders, useReminderSettings } from '@/hooks/reminders';
import { useUser } from '@/stores/session';
import { WriteAction } from './WriteAction';

const WORDING: Record<ReminderKind, [name: string, when: string]> = {
  oldHours: ['Old hours', `Once, when they are ${OLD_HOURS_DAYS} days old`],
  holidays: ['Holidays', 'Once before each that your hours leave out'],
  messages: ['New messages', 'At most once an hour'],
};

function Reminder({ kind, wanted }: { kind: ReminderKind; wanted: boolean }): ReactElement {
  const [name, when] = WORDING[kind];
  const label = wanted ? 'Turn off' : 'Turn on';
  return (
    <Row
      trailing={
        <WriteAction
          label={label}
          spokenAs={`${label}: ${name}`}
          write={() => chooseReminders({ [kind]: !wanted })}
        />
      }
    >
      <Text variant="titleMedium">{name}</Text>
      <Fact icon={wanted ? 'email-check-outline' : 'email-off-outline'}>{wanted ? when : 'Off'}</Fact>
    </Row>
  );
}

export function RemindersScreen(): ReactElement {
  const user = useUser();
  return (
    <Screen title="Reminders">
      <Loaded query={useReminderSettings()}>
        {(settings) => (
          <ScrollView>
            <Muted variant="bodyLarge" style={layout.padded}>
              {settings.mailAvailable
                ? `These are mailed to ${user?.email}, for every winery whose staff you are on.`
                : 'This guide’s server is not set up to send mail, so none of these goes out yet.'}
            </Muted>
            {REMINDER_KINDS.map((kind) => (
              <Reminder key={kind} kind={kind} wanted={settings[kind]} />
            ))}
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
