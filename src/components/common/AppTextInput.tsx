import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
    TEXT_VARIANTS,
    useColorMode,
    useMaxFontScale,
    usePalette,
    type ColorRole,
    type TextVariant,
} from '../../theme';

export interface AppTextInputProps extends TextInputProps {
    variant?: TextVariant;
    color?: ColorRole;
    ref?: Ref<TextInput>;
}

/** `returnKeyType` gives the iOS number pad a Done key. */
export const DECIMAL_INPUT_PROPS = {
    inputMode: 'decimal',
    returnKeyType: 'done',
    // Android selects again at the next layout pass, so the second digit would replace the first.
    selectTextOnFocus: Platform.OS !== 'android',
} satisfies TextInputProps;

export function AppTextInput({
    variant = 'body',
    color = 'text',
    style,
    ...inputProps
}: AppTextInputProps): ReactElement {
    const palette = usePalette();
    const colorMode = useColorMode();
    // lineHeight is omitted because it misaligns the text of a single-line input on iOS.
    const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
    const maxFontScale = useMaxFontScale(fontSize);
    return (
        <TextInput
            autoComplete="off"
            keyboardAppearance={colorMode}
            maxFontSizeMultiplier={maxFontScale}
            placeholderTextColor={palette.textMuted}
            cursorColor={palette.accentText}
            selectionColor={palette.accentBorder}
            style={[styles.input, { fontFamily, fontSize, color: palette[color] }, style]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    // The surrounding field draws the focus indicator.
    input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
