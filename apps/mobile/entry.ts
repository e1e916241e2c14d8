import 'expo-router/entry';
import { loadFonts } from '@/lib/fonts';

// They arrive while the router starts, so that the first screen is laid out once.
void loadFonts();
