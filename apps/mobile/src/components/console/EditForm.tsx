import { hasStatus } from '@winery-guide/client';
import { mergeEdits } from '@winery-guide/rules';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { draftsOf, readDrafts } from '@/components/form/fields/field';
import { RecordForm, type RecordFormProps } from '@/components/form/RecordForm';
import { written } from '@/hooks/console';
import { useAfterSaving } from './attention/round';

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

/** A form that keeps what someone else saved after it was opened, and asks only where the two collide. */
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

  async function mergedWithLatest(
    mine: Value,
  ): Promise<{ latest: Versioned; merged: Value; collided: boolean }> {
    const latest = await loadLatest();
    // Each version as this form would save it, so that only real changes differ.
    const [base, theirs] = [opened, latest].map((version) => {
      const read = readDrafts(form.fields, draftsOf(form.fields, version), form.schema, version);
      return read.faults ? undefined : read.value;
    });
    return {
      latest,
      ...(base && theirs ? mergeEdits({ base, mine, theirs }) : { merged: mine, collided: true }),
    };
  }

  const saveWithTheirs = (value: Value): Promise<unknown> =>
    saveOver(opened, value).catch(async (error: unknown) => {
      if (!hasStatus(error, 409)) throw error;
      const { latest, merged, collided } = await mergedWithLatest(value);
      if (collided) throw error;
      return saveOver(latest, merged);
    });

  return (
    <RecordForm
      {...form}
      key={opened.updatedAt}
      record={opened}
      submitLabel="Save"
      save={saveWithTheirs}
      conflict={{
        loadTheirs: async () => setOpened(await loadLatest()),
        overwrite: (value) => mergedWithLatest(value).then(({ latest, merged }) => saveOver(latest, merged)),
      }}
      onSaved={useAfterSaving()}
    />
  );
}
