import type { MapStyleElement } from 'react-native-maps';
import type { MapPalette } from '../palette';

/** Google's map in our colours, without the shops and stations that would compete with our pins. */
export function googleStyle(palette: MapPalette): MapStyleElement[] {
  const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    paint('all', 'geometry', palette.land),
    paint('all', 'labels.text.fill', palette.minorName),
    paint('all', 'labels.text.stroke', palette.land),
    paint('administrative', 'geometry.stroke', palette.border),
    paint('administrative.locality', 'labels.text.fill', palette.townName),
    paint('landscape.man_made', 'geometry', palette.urban),
    paint('road', 'geometry.fill', palette.road),
    paint('road', 'geometry.stroke', palette.roadEdge),
    paint('road.highway', 'geometry.fill', palette.highway),
    paint('road.highway', 'geometry.stroke', palette.highwayEdge),
    paint('water', 'geometry', palette.water),
    paint('water', 'labels.text.fill', palette.waterName),
    paint('water', 'labels.text.stroke', palette.water),
    ...['poi', 'transit'].map((featureType) => ({ featureType, stylers: [{ visibility: 'off' }] })),
  ];
}
