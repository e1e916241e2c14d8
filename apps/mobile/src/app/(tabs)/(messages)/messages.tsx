import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export default function MessagesRoute(): ReactElement {
  return (
    <Screen tab title="Messages">
      {null}
    </Screen>
  );
}
