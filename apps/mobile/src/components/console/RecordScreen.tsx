import { sectionSchemas, type Section, type SectionRecord, type WineryDetail } from '@winery-guide/schemas';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ZodType } from 'zod';
import { Blank } from '@/components/ui/Blank';
import { layout } from '@/components/ui/Layout';
import { goBack } from '@/lib/navigation';
import { Muted, Problem } from '@/components/ui/Words';
import { loadWinery } from '@/hooks/managed-wineries';
import { sectionWrites } from '@/hooks/sections';
import { nameOf, sectionGuides, type SectionGuide } from '@/components/form/fields/sections';
import { EditForm } from './EditForm';
import { HiddenNote, HideAction } from './Hiding';
import { NEW_RECORD, useRouteSection, useSectionContext } from './section-route';
import { WineryFrame } from './WineryFrame';
import { WriteAction, deletion } from './WriteAction';

interface Props {
  winery: WineryDetail;
  section: Section;
  recordId: string;
}

function SectionForm({ winery, section, recordId }: Props): ReactElement {
  const context = useSectionContext(winery);
  const { noun, fields, blank, preview, confirm }: SectionGuide = sectionGuides[section];
  const records = sectionWrites(winery.id, section);
  const find = (within: WineryDetail): SectionRecord | undefined =>
    within[section].find(({ id }) => id === recordId);

  // The last known copy keeps the form open when someone else deletes the record.
  const current = find(winery);
  const [record, setRecord] = useState(current);
  if (current && current !== record) setRecord(current);

  const gone = `This ${noun} has been deleted.`;
  if (!record && recordId !== NEW_RECORD)
    return <Blank icon="trash-can-outline" title="Not found" message={gone} />;

  async function loadLatest(): Promise<SectionRecord> {
    const latest = find(await loadWinery(winery.id));
    if (!latest) throw new Error(gone);
    return latest;
  }

  return (
    <EditForm
      fields={fields(context)}
      schema={sectionSchemas[section] as unknown as ZodType<SectionRecord>}
      record={record ?? blank?.(context) ?? {}}
      loadLatest={loadLatest}
      confirm={confirm && ((value) => confirm(value, context))}
      // What was typed for a record that someone has deleted is saved as a new one.
      save={(input) => (current ? records.update(recordId, input) : records.create(input))}
      preview={preview && ((drafts) => preview(drafts, context, recordId))}
      header={
        <>
          {record && !current && <Problem>{`${gone} Saving adds it again.`}</Problem>}
          {current?.hidden && <HiddenNote />}
          {section === 'rooms' && (
            <Muted>Saving tells visitors that the winery has confirmed its hours.</Muted>
          )}
        </>
      }
      footer={(release) =>
        current && (
          <View style={layout.apart}>
            <WriteAction
              label={`Delete ${noun}`}
              icon="trash-can-outline"
              emphasis="danger"
              question={deletion(nameOf(current))}
              write={() => records.remove(recordId).then(() => release(goBack))}
            />
            <HideAction
              name={noun}
              hidden={Boolean(current.hidden)}
              setHidden={(hidden) => records.setHidden(recordId, hidden)}
            />
          </View>
        )
      }
    />
  );
}

/** The one form of all seven sections. */
export function RecordScreen(): ReactElement {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const section = useRouteSection();
  if (!section) return <Redirect href="/manage" />;
  return (
    <WineryFrame
      holdsForm
      title={`${recordId === NEW_RECORD ? 'New' : 'Edit'} ${sectionGuides[section].noun}`}
    >
      {(winery) => <SectionForm winery={winery} section={section} recordId={recordId} />}
    </WineryFrame>
  );
}
