import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tap } from './Tap';

test('a double tap repeats on its own control, and misses one that has come under the finger', () => {
  const pressed = [];
  const button = (name) => <Tap role="button" aria-label={name} onPress={() => pressed.push(name)} />;
  const tap = (timeStamp, pageY = 100) =>
    fireEvent.press(screen.getByRole('button'), { timeStamp, nativeEvent: { pageX: 50, pageY } });
  render(button('More'));
  tap(0);
  tap(150);
  screen.rerender(button('Closed today'));
  tap(300);
  expect(pressed).toEqual(['More', 'More']);

  tap(900);
  screen.rerender(button('Elsewhere'));
  tap(1000, 200);
  expect(pressed.slice(2)).toEqual(['Closed today', 'Elsewhere']);
});
