import { StyleSheet, type TextStyle } from 'react-native';

const known = new Map<string, TextStyle>();

/**
 * For styles of few kinds, such as theme colours, in what a long list repeats. In a browser a sheet's style
 * becomes a class once, where a plain object is converted at every render.
 */
export function reused<Style extends TextStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!known.has(key)) known.set(key, StyleSheet.create({ style }).style);
  return known.get(key) as Style;
}
