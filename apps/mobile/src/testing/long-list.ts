import { screen } from '@testing-library/react-native';
import { LongList } from '@/components/ui/LongList';

/** The names in the long list on screen, in order. A recycled row's place in the tree says nothing. */
export function listedNames(): string[] {
  return (screen.UNSAFE_queryAllByType(LongList).at(-1)?.props.items ?? []).map(({ name }) => name);
}
