import { changesOf, seeAll } from '@winery-guide/rules';
import { type ReactElement } from 'react';
import type { ShownDay } from '@/hooks/days';
import { useReader } from '@/stores/clock';
import { saveDay } from '@/stores/days';
import { describeChange } from './wording';
import { Answer, Notice } from './Notice';

/** What has changed under a day since the visitor last looked. */
export function Changes({ shown: { day, ground, rest } }: { shown: ShownDay }): ReactElement | null {
  const reader = useReader();
  const changes = changesOf(day, ground).filter(({ kind }) => rest.phase !== 'over' || kind === 'gone');
  const lines = new Set([
    ...(day.linkFaults ?? []),
    ...changes.map((change) => describeChange(change, reader)),
  ]);
  if (lines.size === 0) return null;
  return (
    <Notice icon="bell-outline" lines={[...lines]}>
      <Answer
        label="Got it"
        onPress={() => saveDay({ ...day, seen: seeAll(day, ground), linkFaults: undefined })}
      />
    </Notice>
  );
}
