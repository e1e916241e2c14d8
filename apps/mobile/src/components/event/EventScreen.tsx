import { useMutation } from '@tanstack/react-query';
import type { WineryEvent } from '@winery-guide/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { Card } from '@/components/ui/Layout';
import { Fact } from '@/components/ui/Words';
import { describeEventTime } from '@/components/winery/describe';
import { WineryRecord } from '@/components/winery/WineryRecord';
import { addToCalendar } from '@/lib/device/calendar';
import type { Venue } from '@/lib/device/calendar-entry';
import { useNow, useReader } from '@/stores/clock';

function EventDetails({ event, venue }: { event: WineryEvent; venue: Venue }): ReactElement {
  const { title, priceNote, description } = event;
  const place = [venue.address, venue.town].filter(Boolean).join(', ');
  const { data: added, isPending, mutate } = useMutation({ mutationFn: () => addToCalendar(event, venue) });
  return (
    <>
      <Text role="heading" variant="headlineMedium">
        {title}
      </Text>
      <Card>
        <Fact icon="calendar-outline">
          <Text variant="titleMedium">{describeEventTime(event, useNow(), useReader())}</Text>
        </Fact>
        {place !== '' && <Fact icon="map-marker-outline">{place}</Fact>}
        {priceNote ? <Fact icon="ticket-outline">{priceNote}</Fact> : null}
      </Card>
      <Action
        label={added ? 'Added to calendar' : 'Add to calendar'}
        icon={added ? 'calendar-check' : 'calendar-plus'}
        emphasis="filled"
        busy={isPending}
        disabled={added}
        onPress={() => mutate()}
      />
      {description !== '' && <Text variant="bodyLarge">{description}</Text>}
    </>
  );
}

export function EventScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <WineryRecord
      noun="event"
      find={({ events }) => events.find(({ id }) => id === eventId)}
      title={({ title }) => title}
    >
      {(event, winery) => <EventDetails event={event} venue={winery} />}
    </WineryRecord>
  );
}
