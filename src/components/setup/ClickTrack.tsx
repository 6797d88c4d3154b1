import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SetupField } from '../../models/setupFields';
import { defineStyles, usePalette } from '../../theme';
import { createRange } from '../../utils/arrays';

const MAX_SEPARATED_SEGMENT_COUNT = 24;

interface ClickTrackProps {
    field: SetupField;
    value: number | null;
    /** Drawn as a tick on its segment. */
    markedValue?: number | null;
}

/** One segment per click, filled from closed. */
export function ClickTrack({ field, value, markedValue }: ClickTrackProps): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    const filledStyle = { backgroundColor: palette[field.circuit ?? 'textMuted'] };
    const isSeparated = field.maxValue <= MAX_SEPARATED_SEGMENT_COUNT;
    return (
        <View aria-hidden style={[styles.track, isSeparated && styles.separatedTrack]}>
            {createRange(1, field.maxValue).map((click) => (
                <View
                    key={click}
                    style={[
                        styles.segment,
                        isSeparated && styles.rounded,
                        click <= (value ?? 0) && filledStyle,
                    ]}
                >
                    {click === markedValue && <View style={styles.marker} />}
                </View>
            ))}
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    track: { height: 11, flexDirection: 'row', alignItems: 'center' },
    separatedTrack: { gap: 2 },
    segment: { flex: 1, height: 5, alignItems: 'center', backgroundColor: palette.border },
    rounded: { borderRadius: 2.5 },
    marker: {
        top: -3,
        width: 6,
        maxWidth: '100%',
        height: 11,
        borderRadius: 2.5,
        backgroundColor: palette.text,
    },
}));
