import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

/**
 * Shows a brief message and announces it to screen readers.
 * @param {string} message
 * @param {'success' | 'error'} type
 */
export function showToast(message, type = 'success') {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}
