import { describeFee } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import { Fact } from '@/components/ui/Words';
import { CallButton } from '@/components/winery/CallButton';
import { openDirections } from '@/lib/device/directions';
import { useReader } from '@/stores/clock';

/** A stop's town and fee, and what its trail says of it. */
export function StopFacts({ winery, note }: { winery: WinerySummary; note?: string }): ReactElement {
  const fee = describeFee(winery.rooms, useReader().locale);
  return (
    <>
      {winery.town || fee ? (
        <View style={layout.wrap}>
          {winery.town !== '' && <Fact icon="map-marker-outline">{winery.town}</Fact>}
          {fee && <Fact icon="glass-wine">{fee}</Fact>}
        </View>
      ) : null}
      {note ? <Text variant="bodyMedium">{note}</Text> : null}
    </>
  );
}

/** The ways from a stop to its winery. */
export function WineryChips({ winery }: { winery: WinerySummary }): ReactElement {
  return (
    <ChipRow>
      <Chip
        role="button"
        label="Winery"
        icon="storefront-outline"
        onPress={() => router.push(`/wineries/${winery.id}`)}
      />
      <Chip role="button" label="Directions" icon="directions" onPress={() => openDirections(winery)} />
      <CallButton winery={winery} emphasis="plain" />
    </ChipRow>
  );
}
