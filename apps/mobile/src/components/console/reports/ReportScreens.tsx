import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Body } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Muted } from '@/components/ui/Words';
import { useReports } from '@/hooks/reports';
import { useNextInRound } from '../attention/round';
import { WineryFrame } from '../WineryFrame';
import { ReportCard } from './ReportCard';

function Reports({ wineryId }: { wineryId?: string }): ReactElement {
  const query = useReports(wineryId);
  const next = useNextInRound();
  return (
    <Loaded query={query} noun="list">
      {(reports) =>
        reports.length === 0 ? (
          <Blank
            icon="flag-outline"
            title="No reports"
            message="What people report waits here until it is dismissed."
          />
        ) : (
          <Body>
            <Muted>A report changes nothing by itself. Dismiss it once it has been looked into.</Muted>
            {reports.map((report) => (
              <ReportCard
                key={report.id}
                report={report}
                onDismissed={reports.length === 1 ? next : undefined}
              />
            ))}
            {query.hasNextPage && (
              <Action
                label="Show older"
                busy={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </Body>
        )
      }
    </Loaded>
  );
}

export function WineryReportsScreen(): ReactElement {
  return <WineryFrame title="Reports">{({ id }) => <Reports wineryId={id} />}</WineryFrame>;
}

/** Every winery's, and those of messages. */
export function ReportQueueScreen(): ReactElement {
  return (
    <Screen title="Reports">
      <Reports />
    </Screen>
  );
}
