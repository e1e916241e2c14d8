import { FlashList } from '@shopify/flash-list';
import { sectionLimit, type Section, type SectionRecord, type WineryDetail } from '@winery-guide/schemas';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/ui/AddButton';
import { layout, Row } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { nameOf, sectionGuides, type SectionGuide } from '@/components/form/fields/sections';
import { notify } from '@/lib/notices';
import { useOnline } from '@/stores/connectivity';
import { AddFirst } from './AddFirst';
import { StillRight } from './attention/StillRight';
import { HiddenNote } from './Hiding';
import { NEW_RECORD, useRouteSection, useSectionContext } from './section-route';
import { WineryFrame } from './WineryFrame';

function Records({ winery, section }: { winery: WineryDetail; section: Section }): ReactElement {
  const context = useSectionContext(winery);
  const online = useOnline();
  const { noun, icon, invitation, summary }: SectionGuide = sectionGuides[section];
  const records: SectionRecord[] = winery[section];
  const open = (recordId: string): void => router.push(`/manage/${winery.id}/${section}/${recordId}`);
  const limit = sectionLimit(section);
  const adding = {
    label: `Add ${noun}`,
    disabled: !online,
    onPress: () =>
      records.length < limit ? open(NEW_RECORD) : notify(`There can be at most ${limit}. Delete one first.`),
  };

  if (records.length === 0) {
    return <AddFirst noun={noun} icon={icon} message={invitation} adding={adding} />;
  }
  return (
    <>
      <FlashList
        data={records}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          section === 'rooms' ? (
            <View style={layout.padded}>
              <StillRight winery={winery} />
            </View>
          ) : null
        }
        renderItem={({ item }) => {
          const details = summary(item, context);
          return (
            <Row onPress={() => open(item.id)}>
              <Text variant="titleMedium">{nameOf(item)}</Text>
              {details !== '' && <Muted numberOfLines={8}>{details}</Muted>}
              {item.hidden && <HiddenNote />}
            </Row>
          );
        }}
      />
      <AddButton {...adding} />
    </>
  );
}

/** The one list of all seven sections. */
export function SectionScreen(): ReactElement {
  const section = useRouteSection();
  if (!section) return <Redirect href="/manage" />;
  return (
    <WineryFrame title={sectionGuides[section].title}>
      {(winery) => <Records winery={winery} section={section} />}
    </WineryFrame>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: ADD_BUTTON_CLEARANCE } });
