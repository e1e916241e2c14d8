import { hoursListed, unhidden } from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sectionGuides } from '@/components/form/fields/sections';
import { ClosedToday } from '@/components/hours/ClosedToday';
import { Card } from '@/components/ui/Layout';
import { Fact, Muted } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';
import { changeStatus } from '@/hooks/managed-wineries';
import { space } from '@/lib/theme';
import { StillRight } from './attention/StillRight';
import { HiddenNote } from './Hiding';
import { useSectionContext } from './section-route';
import { WriteAction } from './WriteAction';

/** What visitors see of a winery at this minute, with the two things that change it at once. */
export function StatusCard({ winery }: { winery: WineryDetail }): ReactElement {
  const { id, status, timezone, rooms } = winery;
  return (
    <Card style={styles.card}>
      {status === 'hidden' && <HiddenNote />}
      {status === 'draft' && <Fact icon="pencil-outline">Draft: visitors cannot see it yet</Fact>}
      {status === 'published' && <Fact icon="eye-outline">Published</Fact>}
      <OpeningLine winery={{ timezone, rooms: unhidden(rooms) }} />
      {status === 'draft' && (
        <WriteAction label="Publish" emphasis="filled" write={() => changeStatus(id, 'publish')} />
      )}
      <ClosedToday winery={winery} />
    </Card>
  );
}

/** The hours as they stand, so that "Still right" is said of something in view. */
export function HoursCard({ winery }: { winery: WineryDetail }): ReactElement | null {
  const context = useSectionContext(winery);
  const rooms = unhidden(winery.rooms);
  if (!hoursListed({ rooms })) return null;
  return (
    <Card style={styles.card}>
      {rooms.map((room) => (
        <Muted key={room.id}>
          {rooms.length > 1 && `${room.name}\n`}
          {sectionGuides.rooms.summary(room, context)}
        </Muted>
      ))}
      <StillRight winery={winery} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginTop: space.xs, marginBottom: space.lg },
});
