import { readBirthDate, type DateParts } from '@winery-guide/rules';
import { DateBoxes } from '@/components/form/DateBoxes';
import type { Field } from './field';
import { emailField, textField } from './text-fields';

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function newPasswordField(label: string): Field<string> {
  return textField('password', label, {
    ...SECRET,
    autoComplete: 'new-password',
    hint: 'At least 8 characters',
  });
}

function birthDateField(today: string): Field<DateParts> {
  return {
    name: 'birthDate',
    toDraft: () => ({ month: '', day: '', year: '' }),
    toRecord(parts, report) {
      const { date, problem } = readBirthDate(parts, today);
      if (problem) report('birthDate', problem);
      return { birthDate: date };
    },
    render: ({ draft, error, onChange, submit }) => (
      <DateBoxes label="Date of birth" value={draft} error={error} onChange={onChange} onSubmit={submit} />
    ),
  };
}

export const signInFields: Field[] = [
  emailField(),
  textField('password', 'Password', { ...SECRET, autoComplete: 'current-password' }),
];

export function registrationFields(today: string): Field[] {
  return [
    textField('displayName', 'Name (optional)', {
      autoComplete: 'name',
      hint: 'Wineries see this name when you write to them',
    }),
    emailField(),
    newPasswordField('Password'),
    birthDateField(today),
  ];
}
