import { useForm, useStore } from '@tanstack/react-form';
import { hasStatus } from '@winery-guide/client';
import { Fragment, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { ZodType } from 'zod';
import { Action } from '@/components/ui/Action';
import { Body } from '@/components/ui/Layout';
import { Muted, Problem } from '@/components/ui/Words';
import { useLeaveGuard } from '@/hooks/leave-guard';
import { useKeptThroughSignOut, useRescue } from './useRescuedTyping';
import { hapticTick } from '@/lib/device/haptics';
import {
  draftsOf,
  faultsUnder,
  ownsPath,
  readDrafts,
  type Drafts,
  type Faults,
  type Field,
} from './fields/field';
import { failureText } from '@/lib/notices';
import { space, useColors } from '@/lib/theme';
import { useOnline } from '@/stores/connectivity';

export interface RecordFormProps<Value, Result> {
  fields: Field[];
  schema: ZodType<Value>;
  /** Where the fields start. It is read once, so a refetch never overwrites typing. */
  record?: object;
  submitLabel: string;
  /** A last question before saving. False leaves the form as it is. */
  confirm?(value: Value): Promise<boolean>;
  save(value: Value): Promise<Result>;
  onSaved?(result: Result): void;
  /** The two ways on from a 409. Without them, it is shown like any other refusal. */
  conflict?: { loadTheirs(): Promise<void>; overwrite(value: Value): Promise<Result> };
  /** Whether leaving with unsaved changes asks first. */
  guarded?: boolean;
  /** For a field that scrolls the form itself. */
  scrollRef?: RefObject<ScrollView | null>;
  header?: ReactNode;
  /** As a function, it is given a way to leave without that question, as after deleting. */
  footer?: ReactNode | ((release: (navigate: () => void) => void) => ReactNode);
  /** Stays in view above the button, and follows the typing. */
  preview?(drafts: Drafts): ReactNode;
}

/** Runs a list of fields: reads what was typed, checks it, saves it, and puts each fault on its field. */
export function RecordForm<Value, Result>(props: RecordFormProps<Value, Result>): ReactElement {
  const { fields, schema, submitLabel, confirm, save, onSaved, conflict, guarded = true, footer } = props;
  const online = useOnline();
  const colors = useColors();
  const ownBody = useRef<ScrollView>(null);
  const body = props.scrollRef ?? ownBody;
  const [opened] = useState(props.record ?? {});
  const [savedDrafts, setSavedDrafts] = useState(() => draftsOf(fields, opened));
  const rescue = useRescue(opened);
  const [faults, setFaults] = useState<Faults>({});
  const [failure, setFailure] = useState<unknown>();
  const [fieldToReveal, setFieldToReveal] = useState<string>();

  function showFaults(found: Faults): void {
    setFaults(found);
    setFieldToReveal(fields.find((field) => faultsUnder(field, found).length > 0)?.name);
  }

  const overwrite = hasStatus(failure, 409) ? conflict?.overwrite : undefined;
  const form = useForm({
    defaultValues: rescue.drafts ?? savedDrafts,
    onSubmitMeta: { write: save },
    async onSubmit({ value: drafts, meta: { write } }) {
      const read = readDrafts(fields, drafts, schema, opened);
      showFaults(read.faults ?? {});
      setFailure(undefined);
      if (read.faults || (confirm && !(await confirm(read.value)))) return;
      try {
        const result = await write(read.value);
        hapticTick();
        setSavedDrafts(drafts);
        // Someone who left during a slow save must not be taken from where they are now.
        if (body.current) guard.release(() => onSaved?.(result));
      } catch (error) {
        if (hasStatus(error, 422) && Object.keys(error.fields).length > 0) showFaults(error.fields);
        else setFailure(error);
      }
    },
  });
  const drafts = useStore(form.store, (state) => state.values);
  const saving = useStore(form.store, (state) => state.isSubmitting);
  const unsaved = guarded && JSON.stringify(drafts) !== JSON.stringify(savedDrafts);
  const guard = useLeaveGuard(unsaved);
  useKeptThroughSignOut(rescue, unsaved ? drafts : undefined);
  const submit = (write = save): void => {
    if (online && !saving) void form.handleSubmit({ write });
  };

  function change(field: Field, draft: unknown): void {
    form.setFieldValue(field.name, draft);
    setFaults((all) => Object.fromEntries(Object.entries(all).filter(([path]) => !ownsPath(field, path))));
  }

  function fill(part: object): void {
    for (const field of fields) {
      if (Object.keys(part).some((key) => ownsPath(field, key))) change(field, field.toDraft({ ...part }));
    }
  }

  return (
    <>
      <Body ref={body}>
        {props.header}
        {fields.map((field) => (
          <Fragment key={field.name}>
            {fieldToReveal === field.name && (
              <View
                style={styles.marker}
                onLayout={({ nativeEvent }) => {
                  body.current?.scrollTo({ y: nativeEvent.layout.y - space.lg });
                  setFieldToReveal(undefined);
                }}
              />
            )}
            {field.render({
              draft: drafts[field.name],
              drafts,
              faults,
              error: faultsUnder(field, faults)[0],
              fill,
              submit: () => submit(),
              onChange: (draft) => change(field, draft),
            })}
          </Fragment>
        ))}
        {typeof footer === 'function' ? footer(guard.release) : footer}
      </Body>
      <View style={[styles.submit, { borderColor: colors.outlineVariant }]}>
        {props.preview?.(drafts)}
        <Problem>{overwrite ? CONFLICT : failure ? failureText(failure) : summaryOf(fields, faults)}</Problem>
        {rescue.drafts && unsaved && (
          <Muted>Your typing from before you were signed out is not saved yet.</Muted>
        )}
        {!online && <Muted>You are offline. What you typed stays here until you are back online.</Muted>}
        {overwrite && (
          <Action
            label="Discard mine and load theirs"
            emphasis="tonal"
            disabled={!online}
            onPress={() => void conflict?.loadTheirs().catch(setFailure)}
          />
        )}
        <Action
          label={overwrite ? 'Save mine over theirs' : submitLabel}
          emphasis="filled"
          busy={saving}
          disabled={!online}
          onPress={() => submit(overwrite)}
        />
      </View>
    </>
  );
}

const CONFLICT = 'Someone else changed this after you opened it. Yours is not saved yet.';

/** A fault that no field shows is spelled out. */
function summaryOf(fields: Field[], faults: Faults): string | undefined {
  const paths = Object.keys(faults);
  const homeless = paths.find((path) => !fields.some((field) => ownsPath(field, path)));
  if (homeless !== undefined) return faults[homeless];
  return paths.length > 0 ? 'Check the marked fields.' : undefined;
}

const styles = StyleSheet.create({
  // Takes back the gap that the body puts after it.
  marker: { marginBottom: -space.lg },
  submit: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
