import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { goBack } from '@/lib/navigation';
import { page } from '@/lib/device/page';
import { ask } from '@/stores/question';

interface LeaveGuard {
  /** Runs a navigation without the question, as after saving or deleting. */
  release(navigate: () => void): void;
}

/** Asks before the screen is left while it holds unsaved changes. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await ask({
        title: 'Discard your changes?',
        message: 'They have not been saved.',
        action: 'Discard',
        dismissal: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) return undefined;
    released.current = false;
    return page.askBeforeClosing();
  }, [unsaved]);

  useEffect(() => {
    if (!unsaved) return undefined;
    return page.interceptBack(() => {
      const guarding = navigation.isFocused() && !released.current;
      if (guarding) goBack();
      return guarding;
    });
  }, [unsaved, navigation]);

  return {
    release(navigate) {
      released.current = true;
      navigate();
    },
  };
}
