import type { KeyboardEvent } from 'react';

function pressedBy(key: string): { onKeyDown(event: KeyboardEvent<HTMLElement>): void } {
  return {
    onKeyDown(event) {
      if (event.key !== key || event.repeat || event.target !== event.currentTarget) return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}

// React Native Web leaves these keys to the browser, which acts on them only in its own elements.
const BY_ROLE: Record<string, object> = {
  link: pressedBy('Enter'),
  checkbox: pressedBy(' '),
  radio: pressedBy(' '),
};

/** What lets a keyboard press a control of this role. */
export function keyProps(role: string): object | undefined {
  return BY_ROLE[role];
}
