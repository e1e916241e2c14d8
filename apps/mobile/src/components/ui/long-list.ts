import type { ReactElement } from 'react';

export interface LongListProps<Item extends { id: string }> {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  header?: ReactElement | null;

  footer?: ReactElement | null;
  /** What the items answer. When it changes, the list goes back to its top. */
  question?: unknown;
  /** Pull to refresh, which only a phone has. */
  refreshing?: boolean;
  onRefresh?(): void;
}
