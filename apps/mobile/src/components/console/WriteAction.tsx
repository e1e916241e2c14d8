import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { written } from '@/hooks/console';
import { hapticTick } from '@/lib/device/haptics';
import { useOnline } from '@/stores/connectivity';
import { ask, type Question } from '@/stores/question';

interface Props extends Omit<ComponentProps<typeof Action>, 'onPress' | 'busy'> {
  /** Asked first. */
  question?: Question;
  write(): Promise<unknown>;
}

/** A button that changes something on the server. It is off while offline, and a failure gives a notice. */
export function WriteAction({ question, write, disabled, ...action }: Props): ReactElement {
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    // The write is the one that was pressed for, even if the button has changed under its question.
    mutationFn: (pressed: Props['write']) => written(pressed()),
    onSuccess: hapticTick,
  });
  async function press(): Promise<void> {
    if (!question || (await ask(question))) mutate(write);
  }
  return <Action {...action} disabled={disabled || !online} busy={isPending} onPress={press} />;
}

export function deletion(name: string, message = 'This cannot be undone.'): Question {
  return { title: `Delete ${name}?`, message, action: 'Delete', destructive: true };
}
