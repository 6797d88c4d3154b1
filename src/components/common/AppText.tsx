import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
    TEXT_VARIANTS,
    useMaxFontScale,
    usePalette,
    type ColorRole,
    type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorRole;
    isCentered?: boolean;
    /** Uses tabular numerals, so that a changing value does not shift. */
    isNumeric?: boolean;
}

export function AppText({
    variant = 'body',
    color = 'text',
    isCentered,
    isNumeric,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const palette = usePalette();
    const maxFontScale = useMaxFontScale(TEXT_VARIANTS[variant].fontSize);
    return (
        <Text
            maxFontSizeMultiplier={maxFontScale}
            style={[
                styles[variant],
                { color: palette[color] },
                isCentered && styles.centered,
                isNumeric && styles.numeric,
                style,
            ]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    ...TEXT_VARIANTS,
    centered: { textAlign: 'center' },
    numeric: { fontVariant: ['tabular-nums'] },
});
