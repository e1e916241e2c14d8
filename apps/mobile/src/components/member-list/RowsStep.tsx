import type { ListChoices, ListReport } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WriteAction } from '@/components/console/WriteAction';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import { Fact, Heading, Muted } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { countOf, ReportRows } from './ReportRows';
import { StepFooter } from './StepFooter';

interface Props {
  preview: ListReport;
  /** The preview is of earlier choices, and the next is on its way. */
  outdated: boolean;
  choices: ListChoices;
  onChoose(choices: ListChoices): void;
  onBack(): void;
  onImport(): Promise<unknown>;
}

function actionLabel(added: number, updated: number): string {
  if (added > 0 && updated > 0) return `Import ${added}, update ${updated}`;
  if (added + updated === 0) return 'Nothing to import';
  return `${added > 0 ? 'Import' : 'Update'} ${counted(added + updated, 'winery', 'wineries')}`;
}

export function RowsStep({ preview, outdated, choices, onChoose, onBack, onImport }: Props): ReactElement {
  const { caution } = useColors();
  const { rows, columns, notices } = preview;
  const { publish, update } = choices;
  const [added, updated] = [countOf(rows, 'added'), countOf(rows, 'updated')];
  const unsure = columns.filter(({ basis }) => basis === 'unsure').map(({ heading }) => `“${heading}”`);
  return (
    <>
      <ReportRows rows={rows}>
        <View style={layout.tight}>
          <Heading>Check the rows</Heading>
          <ChipRow>
            <Chip
              label="Publish new wineries"
              selected={publish}
              onPress={() => onChoose({ publish: !publish })}
            />
            <Chip label="Apply changes" selected={update} onPress={() => onChoose({ update: !update })} />
          </ChipRow>
          <Muted>
            {publish ? 'Visitors will see the new wineries at once. ' : 'New wineries will be drafts. '}
            {update
              ? 'Those in the guide take changed cells, except where staff made their own edit.'
              : 'Those in the guide stay as they are.'}
          </Muted>
          {unsure.length > 0 && (
            <Fact icon="alert-circle-outline" color={caution}>
              {`Hours are held back until you say, under Columns, what is in ${unsure.join(' and ')}.`}
            </Fact>
          )}
          {notices.map((notice) => (
            <Fact key={notice} icon="information-outline">
              {notice}
            </Fact>
          ))}
        </View>
      </ReportRows>
      <StepFooter back={<Action label="Columns" icon="chevron-left" onPress={onBack} />}>
        <WriteAction
          label={outdated ? 'Reading the list…' : actionLabel(added, updated)}
          emphasis="filled"
          disabled={outdated || added + updated === 0}
          write={onImport}
        />
      </StepFooter>
    </>
  );
}
