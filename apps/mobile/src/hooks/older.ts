import { useMutation } from '@tanstack/react-query';
import type { Page } from '@winery-guide/schemas';
import { useState } from 'react';

interface Item {
  id: string;
}

export interface Older {
  load(): void;
  loading: boolean;
}

/** `older` is there while the server has more. */
export interface WithOlder<T> {
  items: T[];
  older: Older | undefined;
  /** For a change to an item that polling may no longer reach. */
  replace(item: T): void;
}

function followedBy<T extends Item>({ items }: Page<T>, rest: Page<T>): Page<T> {
  const ids = new Set(items.map(({ id }) => id));
  return { items: [...items, ...rest.items.filter(({ id }) => !ids.has(id))], nextCursor: rest.nextCursor };
}

/** What was shown beyond the new first page stays, unless there could be a gap before it. */
function renewed<T extends Item>(shown: Page<T>, first: Page<T>): Page<T> {
  const seam = shown.items.findIndex(({ id }) => id === first.items.at(-1)?.id);
  if (seam < 0 || !first.nextCursor) return first;
  return followedBy(first, { ...shown, items: shown.items.slice(seam) });
}

/** A list, newest first, of which only the first page is polled. The rest is loaded when asked for, and not stored. */
export function useWithOlder<T extends Item>(
  first: Page<T>,
  loadPage: (cursor: string) => Promise<Page<T>>,
): WithOlder<T> {
  const [shown, setShown] = useState(first);
  const [taken, setTaken] = useState(first);
  if (taken !== first) {
    setTaken(first);
    setShown(renewed(shown, first));
  }
  const { mutate, isPending } = useMutation({
    mutationFn: loadPage,
    onSuccess: (page, cursor) => setShown((now) => (now.nextCursor === cursor ? followedBy(now, page) : now)),
  });
  const { items, nextCursor } = shown;
  return {
    items,
    older: nextCursor ? { load: () => mutate(nextCursor), loading: isPending } : undefined,
    replace: (item) =>
      setShown((now) => ({ ...now, items: now.items.map((old) => (old.id === item.id ? item : old)) })),
  };
}
