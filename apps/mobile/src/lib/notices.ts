import { hasStatus } from '@winery-guide/client';
import Toast from 'react-native-toast-message';

export interface NoticeAction {
  label: string;
  onPress(): void;
}

export function notify(message: string, action?: NoticeAction): void {
  Toast.show({ type: 'notice', text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
}

/** What to tell the user about a failed call. */
export function failureText(error: unknown): string {
  if (hasStatus(error, 403)) return 'Not allowed';
  return error instanceof Error ? error.message : 'Something went wrong.';
}
