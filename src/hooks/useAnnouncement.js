import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak each new `message`; a falsy one is skipped. iOS
 * has no live regions, and Text ignores `aria-live` on both systems.
 */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
