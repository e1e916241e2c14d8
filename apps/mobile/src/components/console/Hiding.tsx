import type { ReactElement } from 'react';
import { Fact } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';
import { useUser } from '@/stores/session';
import { WriteAction } from './WriteAction';

export function useIsAdmin(): boolean {
  return useUser()?.role === 'admin';
}

export function HiddenNote(): ReactElement {
  return (
    <Fact icon="eye-off-outline" color={useColors().caution}>
      Hidden by an administrator
    </Fact>
  );
}

interface Props {
  /** What it hides, for screen readers. */
  name: string;
  hidden: boolean;
  setHidden(hidden: boolean): Promise<unknown>;
}

/** Hides or restores. Staff are not offered it. */
export function HideAction({ name, hidden, setHidden }: Props): ReactElement | null {
  const label = hidden ? 'Restore' : 'Hide';
  if (!useIsAdmin()) return null;
  return (
    <WriteAction
      label={label}
      spokenAs={`${label} ${name}`}
      icon={hidden ? 'eye-outline' : 'eye-off-outline'}
      write={() => setHidden(!hidden)}
    />
  );
}
