import { useState, type ReactElement, type ReactNode } from 'react';
import { Action } from '@/components/ui/Action';
import { Sheet } from '@/components/ui/Sheet';
import { Problem } from '@/components/ui/Words';
import { written } from '@/hooks/console';
import { hapticTick } from '@/lib/device/haptics';
import { failureText } from '@/lib/notices';

interface Props {
  title: string;
  /** Left out while what was typed is at fault. */
  write: (() => Promise<unknown>) | undefined;
  /** Said after the first press, which then has to be repeated. */
  doubt?: string;
  summary?: ReactNode;
  onClose(): void;
  children(showsFaults: boolean): ReactNode;
}

/** A sheet that saves at once. A failure is shown inside it, since a notice would lie behind. */
export function ChangeSheet({ title, write, doubt, summary, onClose, children }: Props): ReactElement {
  const [pressed, setPressed] = useState(false);
  const [doubtSeen, setDoubtSeen] = useState(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const asking = doubtSeen && doubt !== undefined;

  async function save(): Promise<void> {
    setPressed(true);
    setFailure(undefined);
    setDoubtSeen(doubt !== undefined);
    if (!write || (doubt && !asking)) return;
    setSaving(true);
    try {
      await written(write());
      hapticTick();
      onClose();
    } catch (error) {
      setFailure(failureText(error));
      setSaving(false);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {summary}
          <Problem>{failure ?? (asking ? doubt : undefined)}</Problem>
          <Action label={asking ? 'Save anyway' : 'Save'} emphasis="filled" busy={saving} onPress={save} />
        </>
      }
    >
      {children(pressed)}
    </Sheet>
  );
}
