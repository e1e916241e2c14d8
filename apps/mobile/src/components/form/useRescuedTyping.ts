import { router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { Drafts } from './fields/field';
import { useSession, useUser } from '@/stores/session';

// A 401 signs the user out, which closes the console and any form in it.

interface Opening {
  userId: string | undefined;
  path: string;
  /** Typing that was begun on another version would undo someone's edit unseen. */
  version: unknown;
}

// In memory only: a console's drafts are never stored on the device.
let rescued: (Opening & { drafts: Drafts; reopened?: boolean }) | undefined;

interface Rescue {
  /** What was typed into this form before a session ended under it. */
  drafts: Drafts | undefined;
  opening: Opening;
}

export function useRescue(record: { updatedAt?: unknown }): Rescue {
  const opening = { userId: useUser()?.id, path: usePathname(), version: record.updatedAt };
  const [rescue] = useState(() => {
    const same = (['userId', 'path', 'version'] as const).every((part) => rescued?.[part] === opening[part]);
    return { opening, drafts: same ? rescued?.drafts : undefined };
  });
  useEffect(() => {
    if (rescue.drafts) rescued = undefined;
  }, [rescue]);
  return rescue;
}

export function useKeptThroughSignOut({ opening }: Rescue, unsaved: Drafts | undefined): void {
  useEffect(
    () =>
      useSession.subscribe((now, before) => {
        if (unsaved && before.user && !now.user) rescued = { ...opening, drafts: unsaved };
      }),
    [opening, unsaved],
  );
}

/** Takes someone who has signed in again back to the form that they were in. */
export function useReturnToRescuedForm(): void {
  const userId = useUser()?.id;
  useFocusEffect(
    useCallback(() => {
      if (!rescued || rescued.userId !== userId || rescued.reopened) return;
      rescued.reopened = true;
      router.push(rescued.path);
    }, [userId]),
  );
}
