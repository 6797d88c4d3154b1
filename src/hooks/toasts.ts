import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
    onRetry?: () => void;
}

export function showSuccessToast(message: string): void {
    Toast.show({ type: 'success', text1: message, visibilityTime: 2_500 });
    AccessibilityInfo.announceForAccessibility(message);
}

/** A toast with `onRetry` stays until the rider retries or dismisses it. */
export function showErrorToast(message: string, options: ToastOptions = {}): void {
    Toast.show({
        type: 'error',
        text1: message,
        props: options,
        autoHide: !options.onRetry,
        visibilityTime: 6_000,
    });
    AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
    Toast.hide();
}
