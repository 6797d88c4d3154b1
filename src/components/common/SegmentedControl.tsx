import type { ReactElement } from 'react';
import { defineStyles, RADIUS, SPACE, useIsLargeText } from '../../theme';
import { RadioPills } from './RadioPills';
import type { SingleChoiceProps } from './singleChoice';

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
    /** For labels that change, so that the segments do not move. */
    hasEqualWidths?: boolean;
}

export function SegmentedControl<Value extends string>({
    hasEqualWidths,
    ...choiceProps
}: SegmentedControlProps<Value>): ReactElement {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <RadioPills
            {...choiceProps}
            unselectedTextColor="textMuted"
            style={styles.track}
            pillStyle={[
                styles.segment,
                isLargeText && styles.largeTextSegment,
                hasEqualWidths && styles.equalSegment,
            ]}
        />
    );
}

const TRACK_PADDING = 3;

const useStyles = defineStyles((palette) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        padding: TRACK_PADDING,
        borderRadius: RADIUS.sheet + TRACK_PADDING,
        backgroundColor: palette.surfaceRaised,
    },
    segment: { flexGrow: 1, minWidth: 60, maxWidth: '100%' },
    largeTextSegment: { paddingHorizontal: SPACE.sm },
    equalSegment: { flexBasis: 0, paddingHorizontal: SPACE.xs },
}));
