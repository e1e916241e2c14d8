import type { ListRemark, ListRow } from '@winery-guide/schemas';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GlyphName } from '@/components/ui/Glyph';
import { layout, Row } from '@/components/ui/Layout';
import { Fact, Muted, Name, Tag } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { dotted } from '@/lib/wording';

const OUTCOMES: Record<ListRow['outcome'], string> = {
  added: 'New',
  updated: 'Changed',
  differs: 'Differs',
  unchanged: 'In the guide',
  deleted: 'Deleted',
  skipped: 'Skipped',
};
const PLAIN_TOPICS: Partial<Record<ListRemark['topic'], GlyphName>> = {
  changed: 'pencil-outline',
  draft: 'eye-off-outline',
  skipped: 'minus',
};

export const needsChecking = ({ remarks }: ListRow): boolean =>
  remarks.some(({ topic }) => !PLAIN_TOPICS[topic]);

/** A row of the file, with its hours as they were read. */
export const ReportRow = memo(function ReportRow({ row }: { row: ListRow }): ReactElement {
  const { caution } = useColors();
  return (
    <Row>
      <View style={layout.apart}>
        <Name>{row.name || 'No name'}</Name>
        <Tag>{OUTCOMES[row.outcome]}</Tag>
      </View>
      <Muted>{dotted(`Line ${row.line}`, row.town, row.approximate && 'approximate pin')}</Muted>
      {row.hours.map(({ room, written, read }, index) => (
        <View key={index}>
          <Fact icon="clock-outline">
            {(row.hours.length > 1 ? `${room}\n` : '') + (read.join('\n') || 'Hours not listed')}
          </Fact>
          {written !== '' && written !== read.join('; ') && (
            <Fact icon="file-table-outline">{`In the file: ${written}`}</Fact>
          )}
        </View>
      ))}
      {row.remarks.map(({ topic, text }, index) => (
        <Fact
          key={index}
          icon={PLAIN_TOPICS[topic] ?? 'alert-circle-outline'}
          color={PLAIN_TOPICS[topic] ? undefined : caution}
        >
          {text[0]!.toUpperCase() + text.slice(1)}
        </Fact>
      ))}
    </Row>
  );
});
