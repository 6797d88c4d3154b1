import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import { defineStyles, RADIUS, SPACE, TOUCH_TARGET, useColorMode, usePalette } from '../../theme';
import { formatFullDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LabeledControl } from '../common/LabeledControl';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';

interface DateFieldProps {
    /** Local calendar day, `yyyy-MM-dd`. */
    value: string;
    onChange: (value: string) => void;
}

export function DateField({ value, onChange }: DateFieldProps): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    const colorMode = useColorMode();
    const { DatePicker } = useServices();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function togglePicker(): void {
        Keyboard.dismiss();
        setIsPickerOpen(!isPickerOpen);
    }

    return (
        <LabeledControl label="Date">
            <Touchable
                aria-label={`Date, ${formatFullDate(value)}`}
                aria-expanded={isPickerOpen}
                onPress={togglePicker}
                style={[layoutStyles.row, styles.field]}
            >
                <Icon name="event" color="textMuted" size={20} />
                <AppText variant="bodyStrong" style={layoutStyles.fill}>
                    {formatFullDate(value)}
                </AppText>
                <Icon name={isPickerOpen ? 'expand-less' : 'expand-more'} color="textMuted" />
            </Touchable>
            {isPickerOpen && (
                <DatePicker
                    value={value}
                    colorMode={colorMode}
                    accentColor={palette.accentText}
                    onSelect={onChange}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </LabeledControl>
    );
}

const useStyles = defineStyles((palette) => ({
    field: {
        minHeight: TOUCH_TARGET.large,
        paddingHorizontal: SPACE.md,
        borderRadius: RADIUS.input,
        backgroundColor: palette.surfaceRaised,
    },
}));
