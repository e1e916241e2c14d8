import type { ManagedQuery, WineryStatus } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { publishImportedDrafts, useManagedCounts } from '@/hooks/managed-wineries';
import { notify } from '@/lib/notices';
import { space } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { NeedChips } from './attention/NeedChips';
import { WriteAction } from './WriteAction';

export const STATUS_NAMES: Record<WineryStatus, string> = {
  draft: 'Draft',
  published: 'Published',
  hidden: 'Hidden',
};
const CHOICES = [undefined, 'draft', 'published', 'hidden'] as const;

async function publishImported(): Promise<void> {
  notify(`Published ${counted(await publishImportedDrafts(), 'winery', 'wineries')}`);
}

interface Props {
  filter: ManagedQuery;
  onChange(filter: ManagedQuery): void;
}

/** An administrator's way through thousands of wineries. */
export function WineryFinder({ filter, onChange }: Props): ReactElement {
  return (
    <View style={styles.finder}>
      <TextBox
        labelHidden
        label="Find a winery"
        placeholder="Find by name or town"
        value={filter.q ?? ''}
        maxLength={100}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={(q) => onChange({ ...filter, q: q || undefined })}
      />
    </View>
  );
}

/** These scroll away with the list, which they would crowd out of a small phone. */
export function WineryFilters({ filter, onChange }: Props): ReactElement {
  const counts = useManagedCounts().data;
  const drafts = counts?.importedDrafts ?? 0;
  return (
    <View style={styles.finder}>
      <View role="radiogroup" aria-label="Status">
        <ChipRow>
          {CHOICES.map((status) => (
            <Chip
              key={status ?? 'all'}
              role="radio"
              label={status ? STATUS_NAMES[status] : 'All'}
              selected={status === filter.status}
              onPress={() => onChange({ ...filter, status })}
            />
          ))}
        </ChipRow>
      </View>
      {counts && (
        <NeedChips
          counts={counts.needs}
          chosen={filter.needs}
          onChange={(needs) => onChange({ ...filter, needs })}
        />
      )}
      {/* Publishing in bulk takes no notice of a search or a need, so it is not offered beside one. */}
      {drafts > 0 && !filter.q && !filter.needs && (
        <WriteAction
          label="Publish all imported drafts"
          emphasis="tonal"
          question={{
            title: `Publish ${counted(drafts, 'imported draft')}?`,
            message:
              'Visitors will see them. Drafts made in the app, and wineries that were taken down, are hidden or have no tastings, stay as they are.',
            action: 'Publish all',
          }}
          write={publishImported}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.xs },
});
