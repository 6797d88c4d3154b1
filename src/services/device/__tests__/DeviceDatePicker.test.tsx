import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDatePicker, DialogDatePicker, InlineDatePicker } from '../DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const LOCAL_MIDNIGHT = new Date('2026-03-01T00:00');
const SELECTED_DATE = new Date('2026-03-14T23:30');

const props = {
    value: '2026-03-01',
    colorMode: 'dark',
    accentColor: '#FFB93F',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
} as const;

const getInlineProps = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];
const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

beforeEach(() => jest.clearAllMocks());

describe('DeviceDatePicker', () => {
    it('is inline on iOS and a dialog on Android', () => {
        expect(DeviceDatePicker).toBe(
            Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker,
        );
    });
});

describe('InlineDatePicker', () => {
    it('shows the local day in a calendar with the colours of the app', () => {
        render(<InlineDatePicker {...props} />);

        expect(getInlineProps()).toMatchObject({
            mode: 'date',
            display: 'inline',
            value: LOCAL_MIDNIGHT,
            themeVariant: 'dark',
            accentColor: '#FFB93F',
        });
    });

    it('reports the selected local day', () => {
        render(<InlineDatePicker {...props} />);

        getInlineProps()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

        expect(props.onSelect).toHaveBeenCalledWith('2026-03-14');
    });
});

describe('DialogDatePicker', () => {
    it('opens at the local day', () => {
        render(<DialogDatePicker {...props} />);

        expect(getDialogOptions()).toMatchObject({ mode: 'date', value: LOCAL_MIDNIGHT });
    });

    it('does not reopen when its props change', () => {
        const { rerender } = render(<DialogDatePicker {...props} />);

        rerender(<DialogDatePicker {...props} value="2026-03-14" onSelect={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('reports the confirmed local day', () => {
        render(<DialogDatePicker {...props} />);

        getDialogOptions()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

        expect(props.onSelect).toHaveBeenCalledWith('2026-03-14');
    });

    it('calls onDismiss after a confirmation', () => {
        render(<DialogDatePicker {...props} />);

        getDialogOptions()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

        expect(props.onDismiss).toHaveBeenCalledTimes(1);
    });

    it('calls onDismiss on cancellation', () => {
        render(<DialogDatePicker {...props} />);

        getDialogOptions()?.onDismiss?.();

        expect(props.onDismiss).toHaveBeenCalledTimes(1);
    });

    it('calls onDismiss when the dialog fails to open', () => {
        render(<DialogDatePicker {...props} />);

        getDialogOptions()?.onError?.(new Error('No activity'));

        expect(props.onDismiss).toHaveBeenCalledTimes(1);
    });

    it('closes the dialog on unmount', () => {
        render(<DialogDatePicker {...props} />).unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
});
