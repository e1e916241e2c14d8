import 'expo-router/entry';
import { readNearbyAhead } from '@/hooks/nearby';
import { loadFonts } from '@/lib/fonts';

// Both arrive while the router starts, so that the first screen is laid out once.
void readNearbyAhead();
void loadFonts();
