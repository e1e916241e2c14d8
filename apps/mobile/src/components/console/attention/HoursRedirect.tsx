import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NEW_RECORD } from '../section-route';
import { WineryFrame } from '../WineryFrame';

/** One address for a winery's hours, for mail and lists: its only room's form, or the list of several. */
export function HoursRedirect(): ReactElement {
  const { id, ...params } = useLocalSearchParams<{ id: string }>();
  return (
    <WineryFrame title="Hours">
      {({ rooms }) => {
        const form = rooms.length > 1 ? '' : `/${rooms[0]?.id ?? NEW_RECORD}`;
        return (
          <Redirect href={{ pathname: `/manage/${id}/rooms${form}`, params: { ...params, direct: 'yes' } }} />
        );
      }}
    </WineryFrame>
  );
}
