import { guideSchema } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import type { Field } from '@/components/form/fields/field';
import { textField } from '@/components/form/fields/text-fields';
import { RecordForm } from '@/components/form/RecordForm';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { written } from '@/hooks/console';
import { saveGuide, useGuideToEdit } from '@/hooks/guide';
import { goBack } from '@/lib/navigation';

const FIELDS: Field<string>[] = [
  textField('name', 'Name', { hint: 'Shown in the app, in its mail and in shared links.' }),
  {
    ...textField('contactEmail', 'Contact e-mail', {
      inputMode: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
      hint: 'Anyone can see it, and replies to the guide’s mail go to it.',
    }),
    toRecord: (draft) => ({ contactEmail: draft.trim() || null }),
  },
];

export function GuideScreen(): ReactElement {
  return (
    <Screen title="Name and contact">
      <Loaded query={useGuideToEdit()}>
        {(guide) => (
          <RecordForm
            fields={FIELDS}
            schema={guideSchema}
            record={guide}
            submitLabel="Save"
            save={(input) => written(saveGuide(input))}
            onSaved={goBack}
          />
        )}
      </Loaded>
    </Screen>
  );
}
