import { QueryClientProvider } from '@tanstack/react-query';
import { PaperThemed } from '@/components/shell/PaperThemed';
import { ScreenFrame } from '@/components/ui/Screen';
import { hasNearbyAround, readNearbyAhead } from '@/hooks/nearby';
import { showSplash } from '@/lib/device/splash.web';
import { loadFonts } from '@/lib/fonts';
import { queryClient } from '@/lib/query-client';
import { usePlace } from '@/stores/place';
import { useSettings } from '@/stores/settings';
import { ExploreView } from './ExploreScreen';

/** For storage that hangs, and for a frame that a hidden tab never paints. */
const LONGEST_WAIT_MS = 1500;

/**
 * Starting the router is half of a browser's wait, so on a return to Explore its rows are drawn first.
 * Resolves when the router may start.
 */
export async function showStoredExplore(): Promise<void> {
  const reading = readNearbyAhead();
  void loadFonts();
  if (window.location.pathname !== '/') return;
  await Promise.all([useSettings, usePlace].map((store) => store.persist.rehydrate()));
  const { origin } = usePlace.getState();
  if (useSettings.getState().age !== 'adult' || !origin) return;

  const explore = (
    <QueryClientProvider client={queryClient}>
      <PaperThemed>
        <ExploreView frame={ScreenFrame} />
      </PaperThemed>
    </QueryClientProvider>
  );
  const tooLong = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS));
  await Promise.race([reading, tooLong]);
  if (hasNearbyAround(origin)) await Promise.race([showSplash(explore), tooLong]);
}
