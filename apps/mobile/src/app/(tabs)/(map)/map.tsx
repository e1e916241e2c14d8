import type { ReactElement } from 'react';
import { MapTab } from '@/components/map/tab/MapTab';
import { Screen } from '@/components/ui/Screen';

export default function MapRoute(): ReactElement {
  return (
    <Screen tab wide title="Map">
      <MapTab />
    </Screen>
  );
}
