import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Sortable from 'react-native-sortables';
import { TextBox } from '@/components/form/TextBox';
import { IconAction } from '@/components/ui/Action';
import { Glyph } from '@/components/ui/Glyph';
import { Card, layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Fact, Muted } from '@/components/ui/Words';
import { TARGET, space, useColors } from '@/lib/theme';
import { StopNumber } from '../StopNumber';
import { isVisible, type StopDraft } from './stop-drafts';

interface Props {
  stop: StopDraft;
  number: string;
  /** The drive that leads here. */
  leg: ReactNode;
  open: boolean;
  error: string | undefined;
  onToggle(): void;
  onNote(offeringNote: string): void;
  /** Absent at the end of the list that it would move past. */
  onUp?(): void;
  onDown?(): void;
  onRemove(): void;
}

const nothing = (): void => undefined;

export function EditableStop({
  stop,
  number,
  leg,
  open,
  error,
  onToggle,
  onNote,
  onUp,
  onDown,
  onRemove,
}: Props): ReactElement {
  const colors = useColors();
  const { name, offeringNote, status } = stop;
  const expanded = open || error !== undefined;
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Tap role="button" aria-expanded={expanded} onPress={onToggle} style={styles.summary}>
          <StopNumber order={number} faded={!isVisible(stop)} />
          <View style={layout.fill}>
            <Text variant="titleMedium">{name}</Text>
            {leg}
            {!expanded && <Muted numberOfLines={1}>{offeringNote || 'Add a note, or move it'}</Muted>}
          </View>
        </Tap>
        <Sortable.Handle>
          <View aria-hidden testID={`Drag ${name}`} style={styles.handle}>
            <Glyph name="drag-horizontal-variant" size={24} />
          </View>
        </Sortable.Handle>
      </View>
      {!isVisible(stop) && (
        <View style={styles.more}>
          <Fact icon="eye-off-outline" color={colors.caution}>
            {`${status === 'hidden' ? 'Hidden' : 'A draft'}, so visitors do not see this stop. It keeps its place.`}
          </Fact>
        </View>
      )}
      {expanded && (
        <View style={styles.more}>
          <TextBox
            multiline
            labelHidden
            label={`Offering note for ${name}`}
            placeholder="What this stop offers"
            value={offeringNote}
            error={error}
            onChangeText={onNote}
          />
          <View style={layout.inline}>
            <IconAction
              icon="arrow-up"
              label={`Move ${name} up`}
              disabled={!onUp}
              onPress={onUp ?? nothing}
            />
            <IconAction
              icon="arrow-down"
              label={`Move ${name} down`}
              disabled={!onDown}
              onPress={onDown ?? nothing}
            />
            <View style={layout.fill} />
            <IconAction
              icon="trash-can-outline"
              label={`Remove ${name}`}
              color={colors.error}
              onPress={onRemove}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  top: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  handle: {
    width: TARGET + space.sm,
    height: TARGET + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  more: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
