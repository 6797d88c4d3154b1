import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { defineStyles, RADIUS, SCREEN_GUTTER, SPACE } from '../../theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import type { SingleChoiceProps } from './singleChoice';
import { Touchable } from './Touchable';

/** One line of chips that scrolls across the parent's padding. */
export function ChipGroup<Value extends string>({
    label,
    options,
    value,
    onChange,
}: SingleChoiceProps<Value>): ReactElement {
    const styles = useStyles();
    const chips = (
        <View role="radiogroup" aria-label={label} style={layoutStyles.row}>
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
                        style={[styles.chip, isSelected && styles.selectedChip]}
                    >
                        <AppText variant="label" color={isSelected ? 'accentForeground' : 'text'}>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}
        >
            {chips}
        </ScrollView>
    );
}

const useStyles = defineStyles((palette) => ({
    chip: {
        maxWidth: '100%',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACE.lg,
        borderRadius: RADIUS.sheet,
        backgroundColor: palette.surfaceRaised,
    },
    selectedChip: { backgroundColor: palette.accent },
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
    scrollContent: { paddingHorizontal: SCREEN_GUTTER },
}));
