import {
  measureElement,
  observeElementOffset,
  observeElementRect,
  useVirtualizer,
  type VirtualizerOptions,
} from '@tanstack/react-virtual';
import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { LongListProps } from './long-list';

const USUAL_ROW_HEIGHT = 115;
const ROWS_BEYOND_SCREEN = 2;

// A screen behind another has no size and no offset, and must come back as it was left.
const KEPT_WHILE_HIDDEN: Pick<
  VirtualizerOptions<HTMLDivElement, Element>,
  'observeElementRect' | 'observeElementOffset' | 'measureElement'
> = {
  observeElementRect: (list, report) =>
    observeElementRect(list, (rect) => {
      if (rect.height === 0) return;
      report(rect);
      // Its last move may have come too late to be seen.
      if (list.scrollElement?.scrollTop !== (list.scrollOffset ?? 0))
        list.scrollElement?.dispatchEvent(new Event('scroll'));
    }),
  observeElementOffset: (list, report) =>
    observeElementOffset(list, (offset, scrolling) => {
      const hidden = list.scrollElement?.clientHeight === 0;
      report(hidden ? (list.scrollOffset ?? 0) : offset, scrolling);
    }),
  measureElement: (row, entry, list) =>
    (entry?.contentRect.width ?? row.clientWidth) === 0
      ? (list.measurementsCache[list.indexFromElement(row)]?.size ?? 0)
      : measureElement(row, entry, list),
};

/** In a browser FlashList renders three times and forces two layouts for each step of a scroll. */
export function LongList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  question,
}: LongListProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- its functions stay in this component
  const list = useVirtualizer({
    // The header is row 0.
    count: items.length + 1,
    getScrollElement: () => scroller.current,
    estimateSize: () => USUAL_ROW_HEIGHT,
    overscan: ROWS_BEYOND_SCREEN,
    // New rows are then rendered in one task and laid out in the next.
    useFlushSync: false,
    initialRect: { width: window.innerWidth, height: window.innerHeight / 2 },
    ...KEPT_WHILE_HIDDEN,
  });
  useLayoutEffect(() => {
    if (list.scrollOffset) list.scrollToOffset(0);
  }, [list, question]);

  const rows = list.getVirtualItems();
  return (
    <div ref={scroller} style={SCROLLER}>
      <div style={{ boxSizing: 'border-box', minHeight: list.getTotalSize(), paddingTop: rows[0]?.start }}>
        {rows.map(({ index }) => (
          // By place, so that other items reuse the rows that are there.
          <div key={index} ref={list.measureElement} data-index={index} style={ROW}>
            {index === 0 ? header : renderItem(items[index - 1]!)}
          </div>
        ))}
      </div>
      <div style={ROW}>{footer}</div>
    </div>
  );
}

const SCROLLER: CSSProperties = {
  flex: '1 1 0',
  overflowY: 'auto',
  overflowAnchor: 'none',
  contain: 'strict',
};
const ROW: CSSProperties = { display: 'flex', flexDirection: 'column', contain: 'layout' };
