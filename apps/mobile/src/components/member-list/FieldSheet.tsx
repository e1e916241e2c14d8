import type { ListColumn, ListField } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Muted } from '@/components/ui/Words';
import { dotted } from '@/lib/wording';
import { FIELD_GROUPS } from './field-labels';

interface Props {
  column: ListColumn;
  onChoose(field: ListField): void;
  onClose(): void;
}

export function FieldSheet({ column, onChoose, onClose }: Props): ReactElement {
  const dismissal =
    column.basis === 'unsure' ? 'Leave it out: it does not limit the hours' : 'Leave this column out';
  return (
    <Sheet
      title={`What is in “${column.heading}”?`}
      onClose={onClose}
      footer={<Action label={dismissal} emphasis="tonal" onPress={() => onChoose('ignore')} />}
    >
      <Muted>{dotted(...column.samples) || 'Its cells are empty.'}</Muted>
      {Object.entries(FIELD_GROUPS).map(([group, labels]) => (
        <View key={group} role="radiogroup" aria-label={group}>
          <Text aria-hidden variant="labelLarge">
            {group}
          </Text>
          <ChipRow>
            {Object.entries(labels).map(([field, label]) => (
              <Chip
                key={field}
                role="radio"
                label={label}
                selected={field === column.field}
                onPress={() => onChoose(field as ListField)}
              />
            ))}
          </ChipRow>
        </View>
      ))}
    </Sheet>
  );
}
