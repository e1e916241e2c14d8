import type { ByOpening } from '@winery-guide/rules';
import type { ComponentProps, ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { tenseOf } from '@/hooks/narrowed';
import { clearChoices, useChoices, type Choices } from '@/stores/choices';

function explain({ when, state }: Choices, groups: ByOpening<unknown>): ComponentProps<typeof Blank> {
  if (state !== 'open' || Object.values(groups).every(({ length }) => length === 0)) {
    return { icon: 'tag-outline', title: 'No wineries match', message: 'Try fewer filters.' };
  }
  const maybe = groups.appointment.length + groups.unknown.length;
  if (maybe > 0) {
    return {
      icon: 'phone-outline',
      title: 'Worth a call',
      message: `None is listed as open ${tenseOf(when)}, but ${maybe} may welcome you if you ask.`,
    };
  }
  return {
    icon: 'clock-outline',
    title: `Nothing is open ${tenseOf(when)}`,
    message: 'See them all to find out when each one opens.',
  };
}

/** Says why the visitor's choices leave no winery, and never takes unknown hours for closed. */
export function NoneShown({ groups }: { groups: ByOpening<unknown> }): ReactElement {
  return (
    <Blank {...explain(useChoices(), groups)}>
      <Action label="Show all wineries" emphasis="filled" onPress={clearChoices} />
    </Blank>
  );
}
