import { LONGEST_REASON, reportInputSchema } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { OneBoxSheet } from '@/components/form/OneBoxSheet';
import { sendReport } from '@/hooks/reports';
import { notify } from '@/lib/notices';

const HOURS = {
  title: 'Hours wrong?',
  label: 'What did you find?',
  hint: 'The winery and the guide’s administrators read this. They are not told who you are.',
};
const MESSAGE = {
  title: 'Report this message',
  label: 'What is wrong with it?',
  hint: 'Only the guide’s administrators read this. They can read the conversation too.',
};

interface Props {
  about: { wineryId: string } | { messageId: string };
  onClose(): void;
}

export function ReportSheet({ about, onClose }: Props): ReactElement {
  const { title, ...box } = 'wineryId' in about ? HOURS : MESSAGE;
  return (
    <OneBoxSheet
      title={title}
      box={{ ...box, multiline: true, maxLength: LONGEST_REASON }}
      schema={reportInputSchema.shape.reason}
      submitLabel="Send report"
      save={(reason) =>
        sendReport({ ...about, reason }).then(() => notify('Thank you. Your report was sent.'))
      }
      onClose={onClose}
    />
  );
}
