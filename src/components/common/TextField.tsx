import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
    defineStyles,
    LIMITED_FONT_SCALE,
    RADIUS,
    SPACE,
    TOUCH_TARGET,
    useFontScale,
    usePalette,
    type ColorRole,
} from '../../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { LabeledControl } from './LabeledControl';

const MULTILINE_MIN_HEIGHT = 96;

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
    /** The visible label, and the accessibility label unless `aria-label` is given. */
    label?: string;
    suffix?: string;
    error?: string | null;
    /** Marks the field without a message, for an error that is shown elsewhere. */
    isInvalid?: boolean;
    backgroundColor?: ColorRole;
    style?: StyleProp<ViewStyle>;
}

export function TextField({
    label,
    suffix,
    error,
    isInvalid = Boolean(error),
    backgroundColor = 'surfaceRaised',
    style,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const styles = useStyles();
    const fontScale = useFontScale();
    const palette = usePalette();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <LabeledControl label={label} style={style}>
            <View
                style={[
                    styles.box,
                    { backgroundColor: palette[backgroundColor] },
                    inputProps.readOnly && styles.readOnlyBox,
                    isFocused && styles.focusedBox,
                    isInvalid && styles.invalidBox,
                ]}
            >
                <AppTextInput
                    aria-label={label}
                    onFocus={() => setIsFocused(true)}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[
                        styles.input,
                        inputProps.variant === 'heading' && styles.largeInput,
                        inputProps.multiline && [
                            styles.multilineInput,
                            { minHeight: MULTILINE_MIN_HEIGHT * fontScale },
                        ],
                    ]}
                    {...inputProps}
                />
                {suffix ? (
                    <AppText
                        variant="label"
                        color="textMuted"
                        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                    >
                        {suffix}
                    </AppText>
                ) : null}
            </View>
            <FieldError message={error} />
        </LabeledControl>
    );
}

const useStyles = defineStyles((palette) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: SPACE.md,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.input,
    },
    readOnlyBox: {
        borderColor: palette.border,
        borderStyle: 'dashed',
        backgroundColor: 'transparent',
    },
    focusedBox: { borderColor: palette.accentText },
    invalidBox: { borderColor: palette.danger },
    input: { flex: 1, minHeight: TOUCH_TARGET.regular, paddingLeft: SPACE.md },
    largeInput: { minHeight: TOUCH_TARGET.large },
    multilineInput: {
        maxHeight: 240,
        paddingTop: SPACE.md,
        paddingBottom: SPACE.md,
        textAlignVertical: 'top',
    },
}));
