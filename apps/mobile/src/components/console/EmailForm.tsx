import { emailOnlySchema } from '@winery-guide/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RecordForm } from '@/components/form/RecordForm';
import { written } from '@/hooks/console';
import { emailField } from '@/components/form/fields/text-fields';
import { ask, type Question } from '@/stores/question';

interface Props<Result> {
  label: string;
  submitLabel: string;
  intro: ReactNode;
  /** The address that the box starts with. */
  suggested?: string | null;
  question?(email: string): Question;
  save(email: string): Promise<Result>;
  /** Shown under the box, which is emptied for the next address. */
  outcome(result: Result, email: string): ReactNode;
  onSaved?(result: Result): void;
  children?: ReactNode;
}

/** Does something for one address after another. */
export function EmailForm<Result>({
  label,
  submitLabel,
  intro,
  suggested,
  question,
  save,
  outcome,
  onSaved,
  children,
}: Props<Result>): ReactElement {
  const [last, setLast] = useState<{ round: number; email: string; result: Result }>();
  return (
    <RecordForm
      key={last?.round}
      fields={[emailField(label)]}
      schema={emailOnlySchema}
      record={{ email: last ? '' : suggested }}
      submitLabel={submitLabel}
      confirm={question && (({ email }) => ask(question(email)))}
      save={async ({ email }) => ({ email, result: await written(save(email)) })}
      onSaved={(saved) => {
        setLast({ ...saved, round: (last?.round ?? 0) + 1 });
        onSaved?.(saved.result);
      }}
      header={intro}
      footer={
        <>
          {last && outcome(last.result, last.email)}
          {children}
        </>
      }
    />
  );
}
