import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
    CARD_CONTENT_INSET,
    FontScaleLimitContext,
    LIMITED_FONT_SCALE,
    MAX_FONT_SCALE,
    useFontScale,
} from '../../theme';
import { clampNumber } from '../../utils/decimal';
import { AppText } from '../common/AppText';
import { layoutStyles } from '../common/layoutStyles';

const LABEL_WIDTH = 92;
const MIN_CELL_WIDTH = 54;

interface TableRowProps {
    label?: string;
    cells: ReactNode[];
    /** Spoken in place of the label and the cells. */
    summary: string;
}

/** Puts the label above the cells when it does not fit beside them. */
export function TableRow({ label, cells, summary }: TableRowProps): ReactElement {
    const { width } = useWindowDimensions();
    const fontScale = useFontScale();
    const rowWidth = width - 2 * CARD_CONTENT_INSET;
    const isInline = (LABEL_WIDTH + cells.length * MIN_CELL_WIDTH) * fontScale <= rowWidth;
    const maxCellFontScale = clampNumber(
        rowWidth / (cells.length * MIN_CELL_WIDTH),
        LIMITED_FONT_SCALE,
        MAX_FONT_SCALE,
    );
    return (
        <View accessible role="group" aria-label={summary} style={isInline && styles.row}>
            <View style={isInline && { width: LABEL_WIDTH * fontScale }}>
                {label ? (
                    <AppText variant={isInline ? 'bodySmall' : 'caption'} color="textMuted">
                        {label}
                    </AppText>
                ) : null}
            </View>
            <View style={[styles.row, isInline && layoutStyles.fill]}>
                {cells.map((cell, columnIndex) => (
                    <View key={columnIndex} style={styles.cell}>
                        <FontScaleLimitContext value={maxCellFontScale}>
                            {cell}
                        </FontScaleLimitContext>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    cell: { flex: 1, alignItems: 'center' },
});
