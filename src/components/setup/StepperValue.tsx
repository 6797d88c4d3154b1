import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import type { FieldControl } from '../../hooks/useSetupEditor';
import { formatFieldValue, formatValueCaption, type SetupField } from '../../models/setupFields';
import { isTypedField } from '../../models/setupInput';
import {
    defineStyles,
    LIMITED_FONT_SCALE,
    RADIUS,
    SPACE,
    TOUCH_TARGET,
    useFontScale,
    type ColorRole,
} from '../../theme';
import { clampNumber } from '../../utils/decimal';
import { capitalizeText, UNSET_TEXT } from '../../utils/text';
import { AppText } from '../common/AppText';
import { AppTextInput, DECIMAL_INPUT_PROPS } from '../common/AppTextInput';

interface StepperValueProps {
    field: SetupField;
    control: FieldControl;
    /** For example `fork LSC`. */
    spokenName: string;
    color: ColorRole;
}

export function StepperValue({
    field,
    control,
    spokenName,
    color,
}: StepperValueProps): ReactElement {
    const styles = useStyles();
    const valueScale = useValueScale();
    const label = capitalizeText(spokenName);
    const caption = formatValueCaption(field);
    const valueText = formatFieldValue(field, control.value);
    const spokenValue = control.value === null ? 'not set' : `${valueText} ${caption}`;

    const announcedValueRef = useRef(spokenValue);
    useEffect(() => {
        if (announcedValueRef.current !== spokenValue) {
            announcedValueRef.current = spokenValue;
            AccessibilityInfo.announceForAccessibility(spokenValue);
        }
    }, [spokenValue]);

    const captionText = (
        <AppText variant="caption" color="textMuted" isCentered style={styles.caption}>
            {caption}
        </AppText>
    );
    if (isTypedField(field)) {
        return (
            <View style={[styles.value, control.text === '' && styles.emptyInput]}>
                <AppTextInput
                    {...DECIMAL_INPUT_PROPS}
                    aria-label={label}
                    variant={control.text.length > 3 ? 'heading' : 'title'}
                    color={color}
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                    placeholder={UNSET_TEXT}
                    value={control.text}
                    onChangeText={control.setText}
                    style={[
                        styles.input,
                        {
                            width: VALUE_WIDTH * valueScale,
                            height: TOUCH_TARGET.regular * valueScale,
                        },
                    ]}
                />
                {captionText}
            </View>
        );
    }
    return (
        <Pressable
            role="group"
            aria-label={`${label}, ${spokenValue}`}
            tabIndex={-1}
            onLongPress={control.clearValue}
            style={styles.value}
        >
            <AppText variant="title" color={color} isNumeric isCentered style={styles.number}>
                {valueText}
            </AppText>
            {captionText}
        </Pressable>
    );
}

const VALUE_WIDTH = 68;
const VALUE_MARGIN = SPACE.xs;

function useValueScale(): number {
    return clampNumber(useFontScale(), 1, LIMITED_FONT_SCALE);
}

export function useValueOuterWidth(): number {
    return VALUE_WIDTH * useValueScale() + 2 * VALUE_MARGIN;
}

const useStyles = defineStyles((palette) => ({
    value: {
        minWidth: VALUE_WIDTH,
        flexGrow: 1,
        alignItems: 'center',
        marginHorizontal: VALUE_MARGIN,
    },
    emptyInput: { borderRadius: RADIUS.input, backgroundColor: palette.background },
    input: { marginVertical: -4, textAlign: 'center' },
    number: { marginVertical: -2 },
    caption: { marginBottom: SPACE.xs },
}));
