import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/types';

/** `fireEvent.changeText` with a `yyyy-MM-dd` value selects a day; a `blur` event dismisses. */
export function FakeDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactElement {
    return (
        <TextInput
            accessibilityLabel="Date picker"
            value={value}
            onChangeText={onSelect}
            onBlur={onDismiss}
        />
    );
}
