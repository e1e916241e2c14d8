import type { ManagedQuery, WineryStatus } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextBox } from '@/components/form/TextBox';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { api } from '@/stores/api';
import { notify } from '@/lib/notices';
import { space } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { WriteAction } from './WriteAction';

export const STATUS_NAMES: Record<WineryStatus, string> = {
  draft: 'Draft',
  published: 'Published',
  hidden: 'Hidden',
};
const CHOICES = [undefined, 'draft', 'published', 'hidden'] as const;

async function publishImported(): Promise<void> {
  const { published } = await api().wineries.publishMany({ importedDrafts: true });
  notify(`Published ${counted(published, 'winery', 'wineries')}`);
}

interface Props {
  filter: ManagedQuery;
  offersBulk: boolean;
  onChange(filter: ManagedQuery): void;
}

/** An administrator's way through thousands of wineries. */
export function WineryFinder({ filter, offersBulk, onChange }: Props): ReactElement {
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
      {offersBulk && (
        <WriteAction
          label="Publish all imported drafts"
          emphasis="tonal"
          question={{
            title: 'Publish all imported drafts?',
            message:
              'Visitors will see every draft that came from a file. Drafts made in the app, and hidden wineries, stay as they are.',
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
