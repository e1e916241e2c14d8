import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { Themed } from './Themed';

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Themed>
      <Blank icon="glass-fragile" title="Something went wrong" message={error.message}>
        <Action label="Try again" emphasis="filled" onPress={() => void retry()} />
      </Blank>
    </Themed>
  );
}
