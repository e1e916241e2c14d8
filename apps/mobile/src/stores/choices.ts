import { hasTag } from '@winery-guide/rules';
import type { OpeningState } from '@winery-guide/schemas';
import { create } from 'zustand';

/** A date and time are on each winery's own clock. */
export type OpenChoice = 'any' | 'now' | { date: string; time: string };

export interface Choices {
  when: OpenChoice;
  /** With a time chosen, the wineries that are shown: the open ones, or those that a call might open. */
  state: Exclude<OpeningState, 'closed'>;
  tags: readonly string[];
}

/** What narrows Explore's list and the Map's pins alike. */
export const useChoices = create<Choices>(() => ({ when: 'any', state: 'open', tags: [] }));

export function chooseWhen(when: OpenChoice): void {
  useChoices.setState({ when, state: 'open' });
}

export function toggleState(chosen: Choices['state']): void {
  useChoices.setState(({ state }) => ({ state: state === chosen ? 'open' : chosen }));
}

export function toggleTag(tag: string): void {
  useChoices.setState((choices) => ({
    tags: hasTag(choices, tag)
      ? choices.tags.filter((one) => !hasTag({ tags: [one] }, tag))
      : [...choices.tags, tag],
  }));
}

export function clearChoices(): void {
  useChoices.setState(useChoices.getInitialState());
}
