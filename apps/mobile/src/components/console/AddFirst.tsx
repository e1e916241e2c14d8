import type { ComponentProps, ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import type { AddButton } from '@/components/ui/AddButton';
import { Blank } from '@/components/ui/Blank';
import type { GlyphName } from '@/components/ui/Glyph';

interface Props {
  noun: string;
  icon: GlyphName;
  message: string;
  adding: ComponentProps<typeof AddButton>;
}

/** Stands in for a console's list, and its add button, until there is something to list. */
export function AddFirst({ noun, adding, ...blank }: Props): ReactElement {
  return (
    <Blank {...blank} title={`Add your first ${noun}`}>
      <Action {...adding} icon="plus" emphasis="filled" />
    </Blank>
  );
}
