import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function ExploreRoute(): ReactElement {
  return (
    <Screen tab title="Explore">
      {null}
    </Screen>
  );
}
