import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import {
    FONT_FAMILY,
    LIMITED_FONT_SCALE,
    TEXT_VARIANTS,
    useFontScale,
    usePalette,
    type ColorRole,
} from '../../theme';

interface ChartLabelProps {
    text: string;
    x: number;
    /** The vertical centre of the text. */
    y: number;
    anchor?: 'start' | 'middle' | 'end';
    color?: ColorRole;
    isBold?: boolean;
}

const CENTER_TO_BASELINE = 4.5;

export function ChartLabel({
    text,
    x,
    y,
    anchor = 'middle',
    color = 'textMuted',
    isBold,
}: ChartLabelProps): ReactElement {
    const palette = usePalette();
    // SVG text ignores the system font scale.
    const fontScale = Math.min(useFontScale(), LIMITED_FONT_SCALE);
    return (
        <Text
            x={x}
            y={y + CENTER_TO_BASELINE * fontScale}
            textAnchor={anchor}
            fill={palette[color]}
            fontFamily={isBold ? FONT_FAMILY.extraBold : FONT_FAMILY.medium}
            fontSize={TEXT_VARIANTS.caption.fontSize * fontScale}
        >
            {text}
        </Text>
    );
}
