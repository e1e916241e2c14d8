import { decidesFateOf } from '@winery-guide/rules';
import { SECTIONS, type WineryDetail } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useUnreadCount } from '@/hooks/threads';
import { changeStatus, deleteWinery } from '@/hooks/managed-wineries';
import { sectionGuides } from '@/components/form/fields/sections';
import { space } from '@/lib/theme';
import { useUser } from '@/stores/session';
import { HoursCard } from './attention/HoursCard';
import { HideAction, useIsAdmin } from './Hiding';
import { MenuRow } from '@/components/ui/MenuRow';
import { ReportsRow } from './reports/ReportsRow';
import { StatusCard } from './StatusCard';
import { WineryFrame } from './WineryFrame';
import { WriteAction, deletion } from './WriteAction';

const tally = (count: number, noun: string): string =>
  count === 0 ? `Add your first ${noun}` : `${count} listed`;

function Menu({ winery }: { winery: WineryDetail }): ReactElement {
  const { id, approximate, address, town, photoIds } = winery;
  const unread = useUnreadCount(id);
  const home = `/manage/${id}`;
  return (
    <View>
      <ReportsRow wineryId={id} />
      <MenuRow
        icon="store-outline"
        label="Profile and pin"
        detail={
          approximate
            ? 'The pin is approximate. Place it at your door.'
            : [address, town].filter(Boolean).join(', ') || undefined
        }
        to={`${home}/profile`}
      />
      {SECTIONS.map((section) => {
        const { icon, title, noun } = sectionGuides[section];
        return (
          <MenuRow
            key={section}
            icon={icon}
            label={title}
            detail={tally(winery[section].length, noun)}
            to={`${home}/${section}`}
          />
        );
      })}
      <MenuRow
        icon="image-multiple-outline"
        label="Photos"
        detail={tally(photoIds.length, 'photo')}
        to={`${home}/photos`}
      />
      <MenuRow
        icon="inbox-outline"
        label="Inbox"
        detail={unread ? `${unread} unread` : 'Messages from visitors'}
        to={`${home}/inbox`}
      />
      <MenuRow
        icon="map-marker-path"
        label="Trail notes"
        detail="What you offer on each trail"
        to={`${home}/trails`}
      />
      <MenuRow
        icon="bell-outline"
        label="Reminders"
        detail="Choose what you are mailed about"
        to="/manage/reminders"
      />
      {useIsAdmin() && (
        <MenuRow
          icon="account-multiple-outline"
          label="Staff"
          detail="Invite and remove"
          to={`${home}/staff`}
        />
      )}
    </View>
  );
}

function Withdrawing({ winery: { id, name, status } }: { winery: WineryDetail }): ReactElement | null {
  if (!decidesFateOf(useUser() ?? undefined, status)) return null;
  return (
    <View style={styles.withdrawing}>
      {status === 'published' && (
        <WriteAction
          label="Make it a draft"
          icon="pencil-outline"
          question={{
            title: `Make ${name} a draft?`,
            message: 'Visitors will not see it until it is published again.',
            action: 'Unpublish',
          }}
          write={() => changeStatus(id, 'unpublish')}
        />
      )}
      <HideAction
        name="winery"
        hidden={status === 'hidden'}
        setHidden={(hidden) => changeStatus(id, hidden ? 'hide' : 'unhide')}
      />
      <WriteAction
        label="Delete winery"
        icon="trash-can-outline"
        emphasis="danger"
        question={deletion(name, 'All that it lists, its photos and its messages go with it, for good.')}
        write={() => deleteWinery(id).then(() => router.dismissTo('/manage'))}
      />
    </View>
  );
}

export function WineryConsole(): ReactElement {
  return (
    <WineryFrame>
      {(winery) => (
        <ScrollView>
          <View style={styles.cards}>
            <StatusCard winery={winery} />
            <HoursCard winery={winery} />
          </View>
          <Menu winery={winery} />
          <Withdrawing winery={winery} />
        </ScrollView>
      )}
    </WineryFrame>
  );
}

const styles = StyleSheet.create({
  cards: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  withdrawing: { padding: space.lg, gap: space.xs },
});
