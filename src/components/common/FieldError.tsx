import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconNote } from './IconNote';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
    if (!message) {
        return null;
    }
    return (
        <View role="alert" aria-live="polite">
            <IconNote icon="error" color="danger" text={message} />
        </View>
    );
}
