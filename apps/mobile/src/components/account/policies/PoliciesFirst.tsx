import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Heading } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { DELETION } from './deletion';
import type { Policy } from './policy';
import { PolicyText } from './PolicyText';
import { PRIVACY } from './privacy';
import { TERMS } from './terms';

const BY_PATH: Record<string, Policy> = { '/privacy': PRIVACY, '/terms': TERMS, '/delete-account': DELETION };

/** Goes around the age gate, so that a link to a policy, as from a store's listing, opens at any age. */
export function PoliciesFirst({ children }: { children: ReactElement }): ReactElement {
  const policy = BY_PATH[usePathname()];
  const [read, setRead] = useState(false);
  const { background } = useColors();
  if (!policy || read) return children;
  return (
    <SafeAreaView role="main" style={[layout.fill, { backgroundColor: background }]}>
      <Heading
        aria-level={1}
        variant="headlineMedium"
        maxFontSizeMultiplier={1.4}
        style={[layout.readable, layout.padded]}
      >
        {policy.title}
      </Heading>
      <PolicyText policy={policy}>
        <Action label="Continue to the guide" emphasis="filled" onPress={() => setRead(true)} />
      </PolicyText>
    </SafeAreaView>
  );
}
