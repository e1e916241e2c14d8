import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function TrailsRoute(): ReactElement {
  return (
    <Screen tab title="Trails">
      {null}
    </Screen>
  );
}
