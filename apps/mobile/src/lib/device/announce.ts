import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say a text when it appears or changes. A browser's follows the text's role. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    // Queued, since iOS would cut it short to speak of the control that was just pressed.
    if (text && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
