import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read each new `message`. TalkBack reads an `aria-live` view instead, which iOS lacks. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    // Unqueued, it would be cut off by the label of the button that was just pressed.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  }, [message]);
}
