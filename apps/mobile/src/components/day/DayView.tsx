import { routeLines, visitsOf } from '@winery-guide/rules';
import { START_ID } from '@winery-guide/schemas';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RouteList, type RouteListHandle } from '@/components/trail/RouteList';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Muted } from '@/components/ui/Words';
import { type ShownDay } from '@/hooks/days';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { Changes } from './Changes';
import { DayBar } from './DayBar';
import { DayFooter, DeleteDay } from './DayFooter';
import { DayTools } from './DayTools';
import { DayTotals } from './DayTotals';
import { FitLine } from './FitLine';
import { Lateness } from './Lateness';
import { DayRow } from './rows/DayRow';
import { markersOf, rowsOf } from './rows/rows';
import { AddStopsSheet } from './sheets/AddStopsSheet';
import { StopSheet } from './sheets/StopSheet';
import { TimingSheet } from './sheets/TimingSheet';

const MAP_SHARE = 0.28;
const HEIGHT_FOR_MAP_AND_BAR = 660;

export function DayView({ shown }: { shown: ShownDay }): ReactElement {
  const { day, ground, rest } = shown;
  const reader = useReader();
  const list = useRef<RouteListHandle>(null);
  const [sheet, setSheet] = useState<'timing' | 'stops' | { stopId: string }>();
  const close = (): void => setSheet(undefined);

  const rows = useMemo(() => rowsOf(rest), [rest]);
  const markers = useMemo(() => markersOf(rows, day.date, reader), [rows, day.date, reader]);
  const route = [
    ...(day.from ? [START_ID] : []),
    ...rows.filter(({ number }) => number).map(({ id }) => id),
  ].join();
  const lines = useMemo(() => routeLines(ground, route.split(',')), [ground, route]);

  return (
    <>
      {ground.wineries.size === 0 ? (
        <Blank
          icon="map-marker-plus-outline"
          title="No stops yet"
          message="Add wineries here, or from any winery’s own screen."
        >
          <Changes shown={shown} />
          <Action label="Add stops" icon="plus" emphasis="filled" onPress={() => setSheet('stops')} />
          <DeleteDay id={day.id} />
        </Blank>
      ) : (
        <RouteList
          ref={list}
          mapLabel="Map of your day"
          mapRoom={{
            share: MAP_SHARE,
            leastHeight: rest.phase === 'today' ? HEIGHT_FOR_MAP_AND_BAR : undefined,
          }}
          markers={markers}
          lines={lines}
          rows={rows}
          header={
            <View style={styles.header}>
              <Changes shown={shown} />
              <Lateness shown={shown} onAppear={() => list.current?.showHeader()} />
              {rest.next && <DayTotals rest={rest} ground={ground} />}
              <FitLine rest={rest} />
              {rest.phase !== 'over' && <DayTools shown={shown} onOpen={setSheet} />}
              {rest.next && visitsOf(rest).some(({ overdue }) => overdue) && (
                <Muted variant="bodySmall">Times run from now. Tick off any stop you have left.</Muted>
              )}
            </View>
          }
          renderRow={(row, place) => (
            <DayRow shown={shown} row={row} place={place} onEdit={() => setSheet({ stopId: row.id })} />
          )}
          footer={<DayFooter shown={shown} />}
        >
          <DayBar
            shown={shown}
            onShow={(id) => list.current?.showRow(id)}
            onPlanAgain={() => setSheet('timing')}
          />
        </RouteList>
      )}
      {sheet === 'timing' && <TimingSheet shown={shown} onClose={close} />}
      {sheet === 'stops' && <AddStopsSheet shown={shown} onClose={close} />}
      {typeof sheet === 'object' && <StopSheet shown={shown} id={sheet.stopId} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs, gap: space.sm },
});
