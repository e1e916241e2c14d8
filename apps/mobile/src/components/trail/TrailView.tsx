import { groundOf, labelText, openingLabel, routeLines, type Reader } from '@winery-guide/rules';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayCard } from '@/components/day/DayCard';
import { PlanSheet } from '@/components/day/sheets/PlanSheet';
import type { MapMarker } from '@/components/map/types';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted, Name } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';
import { useMyDays } from '@/hooks/days';
import type { ListedStop, ShownTrail } from '@/hooks/trails';
import { openDirections } from '@/lib/device/directions';
import { space } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';
import { FootBar, footBar } from './FootBar';
import { LegLine } from './LegLine';
import { RouteList } from './RouteList';
import { RouteRow } from './RouteRow';
import { StopNumber } from './StopNumber';
import { StopFacts, WineryChips } from './StopParts';
import { OpenCount, TrailLength, courseLines } from './TrailFacts';

function markerOf({ winery, order }: ListedStop, now: number, reader: Reader): MapMarker {
  const { id, lat, lng, name } = winery;
  const opening = openingLabel(winery, now, reader);
  const label = `Stop ${order}, ${name}, ${labelText(opening)}`;
  return { id, lat, lng, kind: 'stop', text: String(order), label, tone: opening.tone };
}

export function TrailView({ trail }: { trail: ShownTrail }): ReactElement {
  const now = useNow();
  const reader = useReader();
  const [planning, setPlanning] = useState(false);
  const planned = useMyDays().coming.find(({ trailId }) => trailId === trail.id);

  const { rows, ground, lines } = useMemo(() => {
    const wineries = trail.stops.map(({ winery }) => winery);
    const ground = groundOf(wineries, [trail.drives]);
    return {
      rows: trail.stops.map((stop, index) => ({ ...stop, id: stop.wineryId, before: wineries[index - 1] })),
      ground,
      lines: trail.drives ? routeLines(ground, [...ground.wineries.keys()]) : courseLines(trail),
    };
  }, [trail]);
  const markers = useMemo(() => rows.map((stop) => markerOf(stop, now, reader)), [rows, now, reader]);
  const first = rows[0]?.winery;

  return (
    <RouteList
      mapLabel={`Map of ${trail.name}`}
      markers={markers}
      lines={lines}
      rows={rows}
      header={
        <View style={styles.header}>
          <View style={layout.tight}>
            <TrailLength timed trail={trail} />
            <OpenCount trail={trail} />
          </View>
          {trail.description !== '' && <Muted>{trail.description}</Muted>}
          {planned && <DayCard day={planned} />}
        </View>
      }
      footer={<View style={styles.footer} />}
      renderRow={({ winery, order, offeringNote, before }, place) => (
        <RouteRow
          {...place}
          marker={<StopNumber order={order} />}
          leg={before && trail.drives && <LegLine drive={ground.drive(before.id, winery.id)} />}
          actions={<WineryChips winery={winery} />}
        >
          <Name>{winery.name}</Name>
          <OpeningLine winery={winery} />
          <StopFacts winery={winery} note={offeringNote} />
        </RouteRow>
      )}
    >
      <FootBar>
        <Action
          label="Plan the day"
          icon="calendar-clock-outline"
          emphasis="filled"
          style={footBar.action}
          onPress={() => setPlanning(true)}
        />
        {first && (
          <Action
            label="Directions"
            spokenAs={`Directions to ${first.name}`}
            icon="directions"
            emphasis="tonal"
            style={footBar.action}
            onPress={() => openDirections(first)}
          />
        )}
      </FootBar>
      {planning && <PlanSheet trail={trail} ground={ground} onClose={() => setPlanning(false)} />}
    </RouteList>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  footer: { height: space.lg },
});
