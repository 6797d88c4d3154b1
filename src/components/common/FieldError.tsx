import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { IconNote } from './IconNote';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
    useEffect(() => {
        // aria-live has no effect on iOS.
        if (message && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);

    if (!message) {
        return null;
    }
    return (
        // A flattened view has no native node to be the live region.
        <View role="alert" aria-live="polite" collapsable={false}>
            <IconNote icon="error" color="danger" text={message} />
        </View>
    );
}
