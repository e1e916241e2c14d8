import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import glyphFont from '../../assets/glyphs.ttf';
import { addFonts } from './device/fonts';
import { typeface } from './theme';

let loading: Promise<void> | undefined;

/** Should they fail to load, the system's fonts serve. */
export function loadFonts(): Promise<void> {
  return (loading ??= addFonts({
    [typeface.title]: Fraunces_600SemiBold,
    [typeface.body]: Figtree_400Regular,
    [typeface.strong]: Figtree_600SemiBold,
    [typeface.glyphs]: glyphFont,
  }).catch(() => undefined));
}
