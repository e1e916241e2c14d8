import { hasStatus } from '@winery-guide/client';
import type { ListChoices, ListReport } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { Blank, Waiting } from '@/components/ui/Blank';
import { layout } from '@/components/ui/Layout';
import { Heading, Muted, Problem } from '@/components/ui/Words';
import { useLeaveGuard } from '@/hooks/leave-guard';
import { importList, useListPreview, type ListFile } from '@/hooks/member-lists';
import { failureText } from '@/lib/notices';
import { ColumnList } from './ColumnList';
import { RowsStep } from './RowsStep';
import { StepFooter } from './StepFooter';

interface Props {
  file: ListFile;
  onCancel(): void;
  onImported(report: ListReport, published: boolean): void;
}

/** A chosen file's two steps: its columns, then its rows. Nothing is written before the last button. */
export function ListImport({ file, onCancel, onImported }: Props): ReactElement {
  const [choices, setChoices] = useState<ListChoices>({});
  const [step, setStep] = useState<'columns' | 'rows'>('columns');
  const { data: preview, error, isFetching, refetch } = useListPreview(file, choices);
  const choose = (more: ListChoices): void => setChoices({ ...choices, ...more });
  useLeaveGuard(choices.columns !== undefined);

  if (error && !isFetching) {
    return (
      <Blank icon="alert-circle-outline" title="Could not read the list" message={failureText(error)}>
        {!hasStatus(error, 413, 422) && (
          <Action label="Try again" emphasis="tonal" onPress={() => void refetch()} />
        )}
        <Action label="Choose another file" onPress={onCancel} />
      </Blank>
    );
  }
  if (!preview) return <Waiting label="Reading the list" />;
  if (step === 'rows') {
    return (
      <RowsStep
        preview={preview}
        outdated={isFetching}
        choices={choices}
        onChoose={choose}
        onBack={() => setStep('columns')}
        onImport={async () => onImported(await importList(file, choices), choices.publish ?? false)}
      />
    );
  }
  return (
    <>
      <ScrollView>
        <View style={[layout.padded, layout.tight]}>
          <Heading>Check the columns</Heading>
          <Muted>This is how your list was understood. Choose a column to change it.</Muted>
          <Problem>{preview.problem}</Problem>
        </View>
        <ColumnList
          columns={preview.columns}
          onMap={(heading, field) => choose({ columns: { ...choices.columns, [heading]: field } })}
        />
      </ScrollView>
      <StepFooter back={<Action label="Cancel" onPress={onCancel} />}>
        <Action
          label="Preview the rows"
          emphasis="filled"
          busy={isFetching}
          disabled={preview.problem !== undefined}
          onPress={() => setStep('rows')}
        />
      </StepFooter>
    </>
  );
}
