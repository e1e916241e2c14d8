import { useState, type ReactElement } from 'react';
import type { ZodType } from 'zod';
import { Action } from '@/components/ui/Action';
import { Sheet } from '@/components/ui/Sheet';
import { Muted } from '@/components/ui/Words';
import { hapticTick } from '@/lib/device/haptics';
import { failureText } from '@/lib/notices';
import { useOnline } from '@/stores/connectivity';
import { TextBox, type TextBoxProps } from './TextBox';

const UNSAVED = 'Close again to discard what you typed.';

interface Props<Value> {
  title: string;
  box: Omit<TextBoxProps, 'value' | 'onChangeText' | 'error'>;
  initial?: string;
  /** An empty box is given to it as nothing. */
  schema: ZodType<Value>;
  submitLabel: string;
  save(value: Value): Promise<unknown>;
  onClose(): void;
}

/** Asks for one piece of text, over the screen that needs it, and closes once that is saved. */
export function OneBoxSheet<Value>(props: Props<Value>): ReactElement {
  const { title, box, initial = '', schema, submitLabel, save, onClose } = props;
  const online = useOnline();
  const [typed, setTyped] = useState(initial);
  const [fault, setFault] = useState<string>();
  const [saving, setSaving] = useState(false);

  async function submit(): Promise<void> {
    const read = schema.safeParse(typed.trim() || undefined);
    setFault(read.error?.issues[0]?.message);
    if (!read.success) return;
    setSaving(true);
    try {
      await save(read.data);
      hapticTick();
      onClose();
    } catch (error) {
      setFault(failureText(error));
      setSaving(false);
    }
  }

  // A sheet cannot open a dialog over itself.
  const close = (): void => (typed === initial || fault === UNSAVED ? onClose() : setFault(UNSAVED));

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <Action label={submitLabel} emphasis="filled" busy={saving} disabled={!online} onPress={submit} />
      }
    >
      <TextBox {...box} value={typed} error={fault} onChangeText={setTyped} />
      {!online && <Muted>You are offline. What you typed stays here until you are back online.</Muted>}
    </Sheet>
  );
}
