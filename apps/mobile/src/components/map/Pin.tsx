import type { OpeningTone } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { TARGET, toneColor, typeface, useColors, type Colors } from '@/lib/theme';
import { STOP_PITCH } from './spread';
import type { MapMarker } from './types';

const SELECTED_SIZE = 42;
const HALO_SIZE = 60;
const BADGE_SIZE = 15;
const DOT_SIZE = 10;

/** Each tone has a sign of its own, so that colour is never the only difference. */
const SIGNS: Record<OpeningTone, GlyphName> = {
  open: 'glass-wine',
  closing: 'timer-sand',
  appointment: 'calendar-blank',
  closed: 'lock',
  unknown: 'fruit-grapes',
};

export interface PinProps {
  marker: MapMarker;
  selected: boolean;
  /** Smaller, among stops that crowd each other. */
  compact: boolean;
}

interface Paint {
  fill: string;
  ink: string;
  ring: string;
}

function tonePaint(tone: OpeningTone, colors: Colors): Paint {
  if (tone === 'open' || tone === 'closing') {
    return { fill: toneColor(tone, colors), ink: colors.surface, ring: colors.surface };
  }
  const ink = tone === 'closed' ? colors.outline : colors.primary;
  return { fill: colors.surface, ink, ring: ink };
}

function paintOf({ kind, tone, done, muted }: MapMarker, colors: Colors): Paint {
  if (muted) return { fill: colors.surface, ink: colors.onSurfaceVariant, ring: colors.outline };
  if (done) return { fill: colors.primaryContainer, ink: colors.onPrimaryContainer, ring: colors.primary };
  if (kind === 'winery' && tone) return tonePaint(tone, colors);
  return { fill: colors.primary, ink: colors.onPrimary, ring: colors.surface };
}

function sizeOf({ marker: { kind, text = '', muted, dot }, selected, compact }: PinProps): number {
  if (kind === 'cluster') return Math.min(TARGET, 27 + 4 * text.length);
  if (selected) return SELECTED_SIZE;
  if (dot) return DOT_SIZE;
  return kind === 'stop' && (compact || muted) ? STOP_PITCH.compact - 1 : STOP_PITCH.full - 2;
}

/** A pin covers those north of it, which keeps the badge on its shoulder in view. */
export function layerOf({ marker, selected }: PinProps): number {
  const tier = selected ? 3 : marker.muted || marker.dot ? 1 : 2;
  return Math.round((tier * 180 - marker.lat) * 10_000);
}

/** A marker's face, the same on both drawings, centred in a target for a thumb. */
export function Pin(props: PinProps): ReactElement {
  const { marker, selected, compact } = props;
  const { kind, tone, text, done, muted } = marker;
  const colors = useColors();
  const size = sizeOf(props);
  const halo = selected ? HALO_SIZE : kind === 'cluster' ? size + 10 : 0;
  const { fill, ink, ring } = paintOf(marker, colors);
  const small = compact && !selected;
  const bare = marker.dot && !selected;
  // In a crowd, only the stops that need care carry a badge.
  const quiet = tone === undefined || tone === 'unknown' || (small && tone === 'open');
  const badged = kind === 'stop' && !done && !muted && !quiet && !bare;
  const fontSize = kind === 'cluster' ? 14 - Math.max(0, (text?.length ?? 0) - 2) : size * 0.47;

  return (
    <View aria-hidden style={[styles.centred, disc(Math.max(halo, TARGET))]}>
      {halo > 0 && <View style={[styles.halo, disc(halo), { backgroundColor: colors.primary }]} />}
      <View
        style={[
          styles.centred,
          styles.face,
          disc(size),
          small && styles.small,
          muted && styles.muted,
          { backgroundColor: fill, borderColor: ring },
        ]}
      >
        {bare ? null : text !== undefined && !done ? (
          <Text allowFontScaling={false} style={[styles.text, { color: ink, fontSize }]}>
            {text}
          </Text>
        ) : (
          <Glyph
            name={done ? 'check-bold' : SIGNS[tone ?? 'unknown']}
            size={Math.round(size * 0.55)}
            color={ink}
          />
        )}
      </View>
      {badged && <Badge tone={tone} beside={size} small={small} />}
    </View>
  );
}

function Badge({ tone, beside, small }: { tone: OpeningTone; beside: number; small: boolean }): ReactElement {
  const colors = useColors();
  const size = small || tone === 'open' ? BADGE_SIZE - 3 : BADGE_SIZE;
  const reach = beside * 0.38;
  const fill = toneColor(tone, colors);
  return (
    <View
      style={[
        styles.centred,
        styles.badge,
        disc(size),
        {
          backgroundColor: fill,
          borderColor: colors.surface,
          transform: [{ translateX: reach }, { translateY: -reach }],
        },
      ]}
    >
      {tone !== 'open' && <Glyph name={SIGNS[tone]} size={size - 6} color={colors.surface} />}
    </View>
  );
}

function disc(size: number): { width: number; height: number; borderRadius: number } {
  return { width: size, height: size, borderRadius: size / 2 };
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  face: { borderWidth: 2, boxShadow: '0 1px 4px rgba(20, 6, 10, 0.35)' },
  small: { borderWidth: 1.5 },
  muted: { borderWidth: 1.5, borderStyle: 'dashed' },
  halo: { position: 'absolute', opacity: 0.22 },
  badge: { position: 'absolute', borderWidth: 1.5 },
  text: { fontFamily: typeface.strong },
});
