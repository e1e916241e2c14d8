import { TextBox, type TextBoxProps } from '@/components/form/TextBox';
import type { Field } from './field';

export type InputOptions = Omit<TextBoxProps, 'label' | 'value' | 'onChangeText' | 'error'>;

/** How a value is shown for editing, and read back from what people type. */
export interface Spelling<Value> {
  write(value: Value): string;
  read(typed: string): Value | undefined;
  /** Shown when `read` gives nothing. */
  problem: string;
}

export function textField(name: string, label: string, options: InputOptions = {}): Field<string> {
  return {
    name,
    toDraft: (record) => String(record[name] ?? ''),
    toRecord: (draft) => ({ [name]: draft }),
    render: ({ draft, error, onChange, submit }) => (
      <TextBox
        label={label}
        value={draft}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={options.multiline ? undefined : submit}
        {...options}
      />
    ),
  };
}

/** A text field for a value that is not text. Left empty, it gives no value. */
export function spelledField<Value>(
  name: string,
  label: string,
  spelling: Spelling<Value>,
  options?: InputOptions,
): Field<string> {
  return {
    ...textField(name, label, options),
    toDraft: (record) => (record[name] == null ? '' : spelling.write(record[name] as Value)),
    toRecord(draft, report) {
      if (draft.trim() === '') return {};
      const value = spelling.read(draft);
      if (value === undefined) report(name, spelling.problem);
      return { [name]: value };
    },
  };
}

export function emailField(label = 'E-mail'): Field<string> {
  return textField('email', label, {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  });
}
