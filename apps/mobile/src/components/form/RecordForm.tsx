import { useForm, useStore } from '@tanstack/react-form';
import { hasStatus } from '@winery-guide/client';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ZodType } from 'zod';
import { Action } from '@/components/ui/Action';
import { Body } from '@/components/ui/Layout';
import { Muted, Problem } from '@/components/ui/Words';
import { useLeaveGuard } from '@/hooks/leave-guard';
import { hapticTick } from '@/lib/device/haptics';
import { draftsOf, faultsUnder, readDrafts, type Faults, type Field } from '@/lib/fields/field';
import { failureText } from '@/lib/notices';
import { space } from '@/lib/theme';
import { useOnline } from '@/stores/connectivity';

interface Props<Value, Result> {
  fields: Field[];
  schema: ZodType<Value>;
  /** Where the fields start. It is read once, so a refetch never overwrites typing. */
  record?: object;
  submitLabel: string;
  /** A last question before saving. False leaves the form as it is. */
  confirm?(value: Value): Promise<boolean>;
  save(value: Value): Promise<Result>;
  onSaved?(result: Result): void;
  /** Whether leaving with unsaved changes asks first. */
  guarded?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

/** Runs a list of fields: reads what was typed, checks it, saves it, and puts each fault on its field. */
export function RecordForm<Value, Result>(props: Props<Value, Result>): ReactElement {
  const {
    fields,
    schema,
    record = {},
    submitLabel,
    confirm,
    save,
    onSaved,
    guarded = true,
    header,
    footer,
  } = props;
  const online = useOnline();
  const [savedDrafts, setSavedDrafts] = useState(() => draftsOf(fields, record));
  const [faults, setFaults] = useState<Faults>({});
  const [failure, setFailure] = useState<string>();

  const form = useForm({
    defaultValues: savedDrafts,
    async onSubmit({ value: drafts }) {
      const read = readDrafts(fields, drafts, schema);
      setFaults(read.faults ?? {});
      setFailure(undefined);
      if (read.faults || (confirm && !(await confirm(read.value)))) return;
      try {
        const result = await save(read.value);
        hapticTick();
        setSavedDrafts(drafts);
        guard.release(() => onSaved?.(result));
      } catch (error) {
        if (hasStatus(error, 422) && Object.keys(error.fields).length > 0) setFaults(error.fields);
        else setFailure(failureText(error));
      }
    },
  });
  const drafts = useStore(form.store, (state) => state.values);
  const saving = useStore(form.store, (state) => state.isSubmitting);
  const guard = useLeaveGuard(guarded && JSON.stringify(drafts) !== JSON.stringify(savedDrafts));
  const submit = (): void => {
    if (online && !saving) void form.handleSubmit();
  };

  const faultPaths = Object.keys(faults);
  const homeless = faultPaths.find(
    (path) => !fields.some((field) => faultsUnder(field, { [path]: '' }).length > 0),
  );
  const summary =
    failure ??
    (homeless === undefined ? faultPaths.length > 0 && 'Check the marked fields.' : faults[homeless]);

  return (
    <>
      <Body>
        {header}
        {fields.map((field) => (
          <Fragment key={field.name}>
            {field.render({
              draft: drafts[field.name],
              drafts,
              faults,
              error: faultsUnder(field, faults)[0],
              submit,
              onChange: (draft) => form.setFieldValue(field.name, draft),
            })}
          </Fragment>
        ))}
        {footer}
      </Body>
      <View style={styles.submit}>
        <Problem>{summary || undefined}</Problem>
        {!online && <Muted>You are offline. What you typed stays here until you are back online.</Muted>}
        <Action label={submitLabel} emphasis="filled" busy={saving} disabled={!online} onPress={submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  submit: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
