import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { IconAction } from '@/components/ui/Action';
import { useFavourites, useSetFavourite } from '@/hooks/favourites';
import { useColors } from '@/lib/theme';
import { useOnline } from '@/stores/connectivity';
import { useUser } from '@/stores/session';

export function FavouriteButton({ wineryId }: { wineryId: string }): ReactElement {
  const { primary } = useColors();
  const online = useOnline();
  const signedIn = useUser() !== null;
  const saved = useFavourites().data?.some(({ id }) => id === wineryId) ?? false;
  const change = useSetFavourite(wineryId);
  const { mutate } = change;

  // A guest's tap is carried out if they come back signed in, and forgotten if they come back without.
  const tappedAsGuest = useRef(false);
  const inView = useIsFocused();
  useEffect(() => {
    if (!inView) return;
    if (tappedAsGuest.current && signedIn) mutate(true);
    tappedAsGuest.current = false;
  }, [inView, signedIn, mutate]);
  const signInFirst = (): void => {
    tappedAsGuest.current = true;
    router.push('/sign-in');
  };

  // The heart answers at once, and turns back if the server refuses.
  const favourite = change.isPending ? change.variables : saved;
  return (
    <IconAction
      icon={favourite ? 'heart' : 'heart-outline'}
      label={favourite ? 'Remove from favourites' : 'Add to favourites'}
      color={favourite ? primary : undefined}
      disabled={!online || change.isPending}
      onPress={() => (signedIn ? mutate(!favourite) : signInFirst())}
    />
  );
}
