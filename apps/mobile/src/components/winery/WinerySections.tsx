import { formatDate, formatMoney, type WineryContent } from '@winery-guide/rules';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { HoursStanding } from '@/components/report/HoursStanding';
import { Glyph } from '@/components/ui/Glyph';
import { Row, layout } from '@/components/ui/Layout';
import { Fact, Heading, Muted } from '@/components/ui/Words';
import { bottleColors, space } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import { describeEventTime, describeWine } from './describe';
import { RoomCard } from './RoomCard';

/** A section with no records is left out. */
function Section({
  title,
  cards,
  children,
}: {
  title: string;
  cards?: boolean;
  children: ReactNode[];
}): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <View style={styles.section}>
      <Heading style={styles.inset}>{title}</Heading>
      <View style={cards && [layout.stack, styles.inset]}>{children}</View>
    </View>
  );
}

function Entry({ title, text }: { title: string; text?: string | null }): ReactElement {
  return (
    <>
      <Text variant="titleMedium">{title}</Text>
      {text ? <Muted>{text}</Muted> : null}
    </>
  );
}

export function WinerySections({ winery }: { winery: WineryContent }): ReactElement {
  const reader = useReader();
  const now = useNow();
  const { id, timezone, rooms } = winery;
  const price = (cents: number): string =>
    formatMoney({ cents, currency: rooms[0]?.currency ?? 'USD' }, reader.locale);
  return (
    <>
      <Section title="Tasting rooms" cards>
        {rooms.map((room) => (
          <RoomCard key={room.id} room={room} timezone={timezone} labelled={rooms.length > 1} />
        ))}
      </Section>
      <View style={[styles.inset, styles.standing]}>
        <HoursStanding winery={winery} />
      </View>
      <Section title="Wines">
        {winery.wines.map((wine) => (
          <Row
            key={wine.id}
            leading={<Glyph name="bottle-wine" size={32} color={bottleColors[wine.type]} />}
            onPress={() => router.push(`/wineries/${id}/wines/${wine.id}`)}
          >
            <Entry title={wine.name} text={describeWine(wine)} />
          </Row>
        ))}
      </Section>
      <Section title="Clubs">
        {winery.clubs.map((club) => (
          <Row key={club.id}>
            <Entry
              title={club.name}
              text={dotted(
                Boolean(club.shipmentsPerYear) && `${counted(club.shipmentsPerYear ?? 0, 'shipment')} a year`,
                club.priceNote,
              )}
            />
            {club.benefits.map((benefit, index) => (
              <Fact key={index} icon="check">
                {benefit}
              </Fact>
            ))}
          </Row>
        ))}
      </Section>
      <Section title="Events">
        {winery.events.map((event) => (
          <Row key={event.id} onPress={() => router.push(`/wineries/${id}/events/${event.id}`)}>
            <Entry title={event.title} />
            <Fact icon="calendar-outline">{describeEventTime(event, now, reader)}</Fact>
          </Row>
        ))}
      </Section>
      <Section title="Food">
        {winery.food.map((item) => (
          <Row
            key={item.id}
            trailing={item.priceCents != null && <Text variant="labelLarge">{price(item.priceCents)}</Text>}
          >
            <Entry title={item.name} text={dotted(item.category, item.description)} />
          </Row>
        ))}
      </Section>
      <Section title="Activities">
        {winery.activities.map((activity) => (
          <Row key={activity.id}>
            <Entry title={activity.name} text={activity.description} />
          </Row>
        ))}
      </Section>
      <Section title="Offers">
        {winery.offers.map((offer) => (
          <Row key={offer.id}>
            <Entry title={offer.title} text={offer.terms} />
            <Fact icon="tag-outline">{`At the winery, through ${formatDate(offer.validTo, 'full', reader)}`}</Fact>
          </Row>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginBottom: space.xl },
  standing: { marginTop: -space.lg, marginBottom: space.lg },
  inset: { paddingHorizontal: space.lg },
});
