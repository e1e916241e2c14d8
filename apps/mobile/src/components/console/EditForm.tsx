import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { RecordForm, type RecordFormProps } from '@/components/form/RecordForm';
import { goBack } from '@/lib/navigation';
import { written } from '@/hooks/console';

interface Versioned {
  updatedAt?: string;
}

interface Props<Value> extends Pick<
  RecordFormProps<Value, unknown>,
  'fields' | 'schema' | 'confirm' | 'header' | 'footer' | 'preview' | 'scrollRef'
> {
  record: Versioned;
  loadLatest(): Promise<Versioned>;
  /** `clientId` keeps a create that is tried again from making two. */
  save(value: Value & Versioned & { clientId: string }): Promise<unknown>;
}

/** A form whose save names the version that it was opened with, so that two editors lose nothing unseen. */
export function EditForm<Value extends object>({
  record,
  loadLatest,
  save,
  ...form
}: Props<Value>): ReactElement {
  const [opened, setOpened] = useState(record);
  const [clientId] = useState(randomUUID);
  const saveOver = ({ updatedAt }: Versioned, value: Value): Promise<unknown> =>
    written(save({ ...value, updatedAt, clientId }));
  return (
    <RecordForm
      {...form}
      key={opened.updatedAt}
      record={opened}
      submitLabel="Save"
      save={(value) => saveOver(opened, value)}
      conflict={{
        loadTheirs: async () => setOpened(await loadLatest()),
        overwrite: async (value) => saveOver(await loadLatest(), value),
      }}
      onSaved={goBack}
    />
  );
}
