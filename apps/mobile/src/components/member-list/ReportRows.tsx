import type { ListRow } from '@winery-guide/schemas';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import { LongList } from '@/components/ui/LongList';
import { needsChecking, ReportRow } from './ReportRow';

const FILTERS: Record<string, (row: ListRow) => boolean> = {
  All: () => true,
  New: ({ outcome }) => outcome === 'added',
  Changed: ({ outcome }) => outcome === 'updated',
  Differing: ({ outcome }) => outcome === 'differs',
  'To check': needsChecking,
  Skipped: ({ outcome }) => outcome === 'skipped' || outcome === 'deleted',
};

export const countOf = (rows: ListRow[], wanted: ListRow['outcome']): number =>
  rows.filter(({ outcome }) => outcome === wanted).length;

/** Every row of a report, under whatever introduces it. */
export function ReportRows({ rows, children }: { rows: ListRow[]; children: ReactNode }): ReactElement {
  const [wanted, setWanted] = useState('All');
  const groups = useMemo(() => {
    const all = rows.map((row) => ({ ...row, id: String(row.line) }));
    return Object.entries(FILTERS)
      .map(([name, fits]) => ({ name, items: all.filter(fits) }))
      .filter(({ items }, index) => index === 0 || (items.length > 0 && items.length < all.length));
  }, [rows]);
  const shown = groups.find(({ name }) => name === wanted) ?? groups[0]!;
  return (
    <LongList
      items={shown.items}
      renderItem={(row) => <ReportRow row={row} />}
      header={
        <View style={layout.padded}>
          {children}
          {groups.length > 1 && (
            <View role="radiogroup" aria-label="Rows to show">
              <ChipRow>
                {groups.map(({ name, items }) => (
                  <Chip
                    key={name}
                    role="radio"
                    label={`${name} ${items.length}`}
                    selected={name === shown.name}
                    onPress={() => setWanted(name)}
                  />
                ))}
              </ChipRow>
            </View>
          )}
        </View>
      }
    />
  );
}
