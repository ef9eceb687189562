import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export const TOAST_TYPE = 'themed';
export const SAVE_FAILED_MESSAGE = 'Save failed. Your phone’s storage may be full.';

const TOAST_DURATION_MS = 5000;

export interface ToastProps {
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, action?: ToastProps['action']): void {
  Toast.show({ text1: message, props: { action }, visibilityTime: TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
