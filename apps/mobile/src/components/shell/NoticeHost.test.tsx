import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { notify } from '@/lib/notices';
import { launch, pass, press } from '@/testing/app';

test('a screen reader is told a form’s errors and a notice', async () => {
  await launch('/sign-in');
  await press('Sign in');
  act(() => notify('Saved'));
  await pass();
  const said = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
  expect(said).toEqual(['Enter an e-mail address', 'Required', 'Check the marked fields.', 'Saved']);
});
