import type { ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import type { Older } from '@/hooks/older';
import { useOnline } from '@/stores/connectivity';

export function OlderButton({ older }: { older: Older }): ReactElement {
  return <Action label="Show older" busy={older.loading} disabled={!useOnline()} onPress={older.load} />;
}
