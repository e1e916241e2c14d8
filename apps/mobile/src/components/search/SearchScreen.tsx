import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignedInOnly } from '@/components/account/SignedInOnly';
import { TextBox } from '@/components/form/TextBox';
import { IconAction } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { GlyphName } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useSearch, type SearchFilters } from '@/hooks/search';
import { space } from '@/lib/theme';
import { useOnline } from '@/stores/connectivity';
import { SearchResults } from './SearchResults';

const FILTERS: { name: keyof SearchFilters; label: string; icon: GlyphName }[] = [
  { name: 'openNow', label: 'Open now', icon: 'clock-outline' },
  { name: 'hasFood', label: 'Has food', icon: 'silverware-fork-knife' },
  { name: 'eventsThisMonth', label: 'Events this month', icon: 'calendar-outline' },
  { name: 'favourites', label: 'Favourites', icon: 'heart-outline' },
];

export function SearchScreen(): ReactElement {
  const online = useOnline();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const outcome = useSearch(text, filters);
  const search = (words: string): void => {
    setText(words);
    setFilters({});
  };

  const body = <SearchResults outcome={outcome} text={text} filters={filters} onSearch={search} />;
  return (
    <Screen tab title="Search">
      <View style={styles.controls}>
        <View style={layout.inline}>
          <TextBox
            labelHidden
            label="Search wineries"
            placeholder="Winery, town, tag or wine"
            value={text}
            maxLength={100}
            autoCorrect={false}
            autoCapitalize="none"
            returnKeyType="search"
            onChangeText={setText}
            style={layout.fill}
          />
          {text !== '' && <IconAction icon="close" label="Clear the words" onPress={() => setText('')} />}
        </View>
        <ChipRow>
          {FILTERS.map(({ name, ...chip }) => (
            <Chip
              key={name}
              {...chip}
              selected={filters[name]}
              onPress={() => setFilters({ ...filters, [name]: filters[name] ? undefined : true })}
            />
          ))}
        </ChipRow>
      </View>
      {!online && outcome.storedAt > 0 && <OfflineBanner updatedAt={outcome.storedAt} />}
      {filters.favourites ? <SignedInOnly title="Sign in to keep favourites">{body}</SignedInOnly> : body}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.xs },
});
