import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { defineStyles, SCREEN_GUTTER } from '../../theme';
import { layoutStyles } from './layoutStyles';
import { RadioPills } from './RadioPills';
import type { SingleChoiceProps } from './singleChoice';

/** One line of chips that scrolls across the parent's padding. */
export function ChipGroup<Value extends string>(props: SingleChoiceProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
            contentContainerStyle={styles.scrollContent}
        >
            <RadioPills
                {...props}
                unselectedTextColor="text"
                style={layoutStyles.row}
                pillStyle={styles.chip}
            />
        </ScrollView>
    );
}

const useStyles = defineStyles((palette) => ({
    chip: { backgroundColor: palette.surfaceRaised },
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
    scrollContent: { paddingHorizontal: SCREEN_GUTTER },
}));
