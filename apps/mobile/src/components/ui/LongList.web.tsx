import { measureElement, observeElementRect, useVirtualizer } from '@tanstack/react-virtual';
import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { LongListProps } from './long-list';

const USUAL_ROW_HEIGHT = 115;
const ROWS_BEYOND_SCREEN = 2;

/** In a browser FlashList renders three times and forces two layouts for each step of a scroll. */
export function LongList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  question,
}: LongListProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const list = useVirtualizer({
    // The header is row 0.
    count: items.length + 1,
    getScrollElement: () => scroller.current,
    estimateSize: () => USUAL_ROW_HEIGHT,
    overscan: ROWS_BEYOND_SCREEN,
    // New rows are then rendered in one task and laid out in the next.
    useFlushSync: false,
    initialRect: { width: window.innerWidth, height: window.innerHeight / 2 },
    // A screen behind another has no size, and must come back as it was left.
    observeElementRect: (own, report) => observeElementRect(own, (rect) => rect.height > 0 && report(rect)),
    measureElement: (row, entry, own) =>
      entry?.contentRect.width === 0
        ? (own.measurementsCache[own.indexFromElement(row)]?.size ?? 0)
        : measureElement(row, entry, own),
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
