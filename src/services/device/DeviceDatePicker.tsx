import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatCalendarDay, parseCalendarDay } from '../../utils/dates';
import type { DatePickerProps } from '../types';
import { ignoreRejection } from '../../utils/promises';

export function InlineDatePicker({
    value,
    colorMode,
    accentColor,
    onSelect,
}: DatePickerProps): ReactElement {
    return (
        <DateTimePicker
            mode="date"
            display="inline"
            value={parseCalendarDay(value)}
            themeVariant={colorMode}
            accentColor={accentColor}
            onValueChange={(_event, date) => onSelect(formatCalendarDay(date))}
            style={styles.inlinePicker}
        />
    );
}

// The library's Android component reopens its dialog whenever a callback prop changes.
export function DialogDatePicker({ value, onSelect, onDismiss }: DatePickerProps): null {
    const openDialog = useEffectEvent(() => {
        DateTimePickerAndroid.open({
            mode: 'date',
            value: parseCalendarDay(value),
            onValueChange: (_event, date) => {
                onSelect(formatCalendarDay(date));
                onDismiss();
            },
            onDismiss,
            onError: () => onDismiss(),
        });
    });

    useEffect(() => {
        openDialog();
        return () => ignoreRejection(DateTimePickerAndroid.dismiss('date'));
    }, []);

    return null;
}

export const DeviceDatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;

const styles = StyleSheet.create({
    inlinePicker: { alignSelf: 'center' },
});
