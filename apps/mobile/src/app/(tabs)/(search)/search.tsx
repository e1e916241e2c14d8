import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function SearchRoute(): ReactElement {
  return (
    <Screen tab title="Search">
      {null}
    </Screen>
  );
}
