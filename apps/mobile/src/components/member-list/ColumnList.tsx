import type { ListColumn, ListField } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Row } from '@/components/ui/Layout';
import { Fact, Muted } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';
import { FIELD_LABELS } from './field-labels';
import { FieldSheet } from './FieldSheet';

interface Props {
  columns: ListColumn[];
  onMap(heading: string, field: ListField): void;
}

function Understanding({ column: { field, basis } }: { column: ListColumn }): ReactElement {
  const colors = useColors();
  if (basis === 'unsure') {
    return (
      <Fact icon="alert-circle-outline" color={colors.caution}>
        Might limit the hours, so it holds them back. Say what it is, or leave it out.
      </Fact>
    );
  }
  if (field === 'ignore') return <Fact icon="minus">{FIELD_LABELS.ignore}</Fact>;
  return (
    <Fact icon="check" color={colors.primary}>
      {FIELD_LABELS[field] + (basis === 'content' ? ', going by its cells' : '')}
    </Fact>
  );
}

/** How each column was understood. Those that need an answer come first. */
export function ColumnList({ columns, onMap }: Props): ReactElement {
  const [asked, setAsked] = useState<ListColumn>();
  const unsure = columns.filter(({ basis }) => basis === 'unsure');
  return (
    <>
      {[...new Set([...unsure, ...columns])].map((column) => (
        <Row key={column.heading} onPress={() => setAsked(column)}>
          <Text variant="titleMedium">{column.heading}</Text>
          <Muted numberOfLines={1}>{dotted(...column.samples).replace(/\s+/g, ' ') || 'Empty'}</Muted>
          <Understanding column={column} />
        </Row>
      ))}
      {asked && (
        <FieldSheet
          column={asked}
          onClose={() => setAsked(undefined)}
          onChoose={(field) => {
            onMap(asked.heading, field);
            setAsked(undefined);
          }}
        />
      )}
    </>
  );
}
