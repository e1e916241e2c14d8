import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function MapRoute(): ReactElement {
  return (
    <Screen tab title="Map">
      {null}
    </Screen>
  );
}
