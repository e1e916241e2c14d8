import type { Schedule } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';

interface Props {
  timezone: string;
  room: Schedule;
  otherRooms: Schedule[];
}

/** The label that visitors would see at this minute, were the form saved. */
export function HoursPreview({ timezone, room, otherRooms }: Props): ReactElement {
  const line = (label: string, rooms: Schedule[]): ReactElement => (
    <View style={layout.wrap}>
      <Muted>{label}</Muted>
      <OpeningLine winery={{ timezone, rooms }} />
    </View>
  );
  return (
    <View role="status" aria-label="Preview">
      {otherRooms.length > 0 && line('This room:', [room])}
      {line('Visitors see:', [room, ...otherRooms])}
    </View>
  );
}
