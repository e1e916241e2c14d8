import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Row, layout } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Name } from '@/components/ui/Words';
import { useWinery, type ShownWinery } from '@/hooks/winery-page';
import { GONE } from '@/lib/loadable';
import { OpeningLine } from './OpeningLine';

interface Props<T> {
  noun: string;
  find(winery: ShownWinery): T | undefined;
  title(record: T): string;
  children(record: T, winery: ShownWinery): ReactNode;
}

/** The screen of one of a winery's records, such as a wine, with the way to its winery below. */
export function WineryRecord<T>({ noun, find, title, children }: Props<T>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWinery(id);
  const winery = query.data?.partial ? undefined : query.data;
  const record = winery && find(winery);
  const data = winery && record && { winery, record };
  return (
    <Screen bareHeader title={record ? title(record) : 'Winery'}>
      <Loaded query={{ ...query, data, error: winery && !record ? GONE : query.error }} noun={noun}>
        {(shown) => (
          <ScrollView>
            <View style={layout.padded}>{children(shown.record, shown.winery)}</View>
            <Row
              leading={<Glyph name="storefront-outline" size={24} />}
              onPress={() => router.dismissTo(`/wineries/${id}`)}
            >
              <Name>{shown.winery.name}</Name>
              <OpeningLine winery={shown.winery} />
            </Row>
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
