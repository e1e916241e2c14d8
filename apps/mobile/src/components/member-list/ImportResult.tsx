import type { ListRow } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Heading, Muted } from '@/components/ui/Words';
import { counted } from '@/lib/wording';
import { countOf, ReportRows } from './ReportRows';
import { StepFooter } from './StepFooter';

interface Props {
  rows: ListRow[];
  published: boolean;
  onDone(): void;
}

export function ImportResult({ rows, published, onDone }: Props): ReactElement {
  const [added, updated] = [countOf(rows, 'added'), countOf(rows, 'updated')];
  const title =
    added > 0
      ? `Imported ${counted(added, 'winery', 'wineries')}${updated > 0 ? `, and updated ${updated}` : ''}`
      : `Updated ${counted(updated, 'winery', 'wineries')}`;
  return (
    <>
      <ReportRows rows={rows}>
        <View style={layout.tight}>
          <Heading>{title}</Heading>
          <Muted>
            {added > 0 && !published
              ? 'The new ones are drafts, which you can publish under Wineries.'
              : 'Their own staff can keep the hours right from here on.'}
          </Muted>
        </View>
        <Action label="See the wineries" emphasis="tonal" onPress={() => router.push('/manage')} />
      </ReportRows>
      <StepFooter back={<Action label="Done" onPress={onDone} />}>
        <Action
          label="Invite their staff"
          emphasis="filled"
          onPress={() => router.push('/admin/invitations')}
        />
      </StepFooter>
    </>
  );
}
