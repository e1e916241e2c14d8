import { unhidden } from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ClosedToday } from '@/components/hours/ClosedToday';
import { Card } from '@/components/ui/Layout';
import { Fact } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';
import { api } from '@/stores/api';
import { space } from '@/lib/theme';
import { HiddenNote } from './Hiding';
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
        <WriteAction
          label="Publish"
          emphasis="filled"
          write={() => api().wineries.changeStatus(id, 'publish')}
        />
      )}
      <ClosedToday winery={winery} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginTop: space.xs, marginBottom: space.lg },
});
