import { unhidden } from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { ClosedToday } from '@/components/hours/ClosedToday';
import { Card } from '@/components/ui/Layout';
import { Fact } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';
import { changeStatus } from '@/hooks/managed-wineries';
import { HiddenNote } from './Hiding';
import { WriteAction } from './WriteAction';

/** What visitors see of a winery at this minute, with the two things that change it at once. */
export function StatusCard({ winery }: { winery: WineryDetail }): ReactElement {
  const { id, status, timezone, rooms } = winery;
  return (
    <Card>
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
