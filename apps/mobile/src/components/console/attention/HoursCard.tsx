import { hoursListed, unhidden } from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { sectionGuides } from '@/components/form/fields/sections';
import { Card } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { useSectionContext } from '../section-route';
import { StillRight } from './StillRight';

/** The hours as they stand, so that "Still right" is said of something in view. */
export function HoursCard({ winery }: { winery: WineryDetail }): ReactElement | null {
  const context = useSectionContext(winery);
  const rooms = unhidden(winery.rooms);
  if (!hoursListed({ rooms })) return null;
  return (
    <Card>
      {rooms.map((room) => (
        <View key={room.id}>
          <Text variant="titleMedium">{room.name}</Text>
          <Muted>{sectionGuides.rooms.summary(room, context)}</Muted>
        </View>
      ))}
      <StillRight winery={winery} />
    </Card>
  );
}
