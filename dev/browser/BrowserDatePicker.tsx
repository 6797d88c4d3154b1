import type { CSSProperties, ReactElement } from 'react';
import type { DatePickerProps } from '../../src/services/types';

export function BrowserDatePicker({
    value,
    colorMode,
    accentColor,
    onSelect,
    onDismiss,
}: DatePickerProps): ReactElement {
    return (
        <input
            type="date"
            aria-label="Date picker"
            autoFocus
            required
            // A partly typed year, such as 0020, is out of range and is not selected.
            min="1900-01-01"
            max="9999-12-31"
            defaultValue={value}
            style={{ ...INPUT_STYLE, colorScheme: colorMode, borderColor: accentColor }}
            onChange={({ target }) => {
                if (target.validity.valid) {
                    onSelect(target.value);
                }
            }}
            onKeyDown={({ key }) => {
                if (key === 'Escape' || key === 'Enter') {
                    onDismiss();
                }
            }}
        />
    );
}

const INPUT_STYLE: CSSProperties = {
    boxSizing: 'border-box',
    height: 56,
    padding: '0 16px',
    borderWidth: 2,
    borderStyle: 'solid',
    borderRadius: 12,
    outline: 'none',
    background: 'transparent',
    font: '16px system-ui',
};
