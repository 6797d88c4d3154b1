import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, SPACE, useIsLargeText } from '../../theme';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './singleChoice';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
    /** For labels that change, so that the segments do not move. */
    hasEqualWidths?: boolean;
}

export function SegmentedControl<Value extends string>({
    label,
    options,
    value,
    onChange,
    hasEqualWidths,
}: SegmentedControlProps<Value>): ReactElement {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        // VoiceOver and TalkBack do not read the label of the group.
                        accessibilityHint={label}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            isLargeText && styles.largeTextSegment,
                            hasEqualWidths && styles.equalSegment,
                            isSelected && styles.selectedSegment,
                        ]}
                    >
                        <AppText
                            variant="label"
                            color={isSelected ? 'accentForeground' : 'textMuted'}
                            isCentered
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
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
    segment: {
        flexGrow: 1,
        minWidth: 60,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.sheet,
    },
    largeTextSegment: { paddingHorizontal: SPACE.sm },
    equalSegment: { flexBasis: 0, paddingHorizontal: SPACE.xs },
    selectedSegment: { backgroundColor: palette.accent },
}));
