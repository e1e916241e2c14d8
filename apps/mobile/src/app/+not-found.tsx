import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Not found" bareHeader>
      <Blank icon="map-marker-question-outline" title="This page is not in the guide">
        <Action label="Explore wineries" emphasis="filled" onPress={() => router.dismissTo('/')} />
      </Blank>
    </Screen>
  );
}
