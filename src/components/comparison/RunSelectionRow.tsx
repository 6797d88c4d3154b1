import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RunDetails } from '../../models/queries/runQueries';
import { defineStyles, RADIUS, SPACE, TOUCH_TARGET } from '../../theme';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';
import { RunHeadline } from '../run/RunHeadline';

interface RunSelectionRowProps {
    details: RunDetails;
    isSelected: boolean;
    isDisabled: boolean;
    onToggle: () => void;
}

export function RunSelectionRow({
    details,
    isSelected,
    isDisabled,
    onToggle,
}: RunSelectionRowProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onToggle}
            style={[styles.row, isSelected && styles.selected, isDisabled && styles.disabled]}
        >
            <Icon
                name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                color={isSelected ? 'accentText' : 'textMuted'}
            />
            <View style={layoutStyles.fill}>
                <RunHeadline details={details} />
            </View>
        </Touchable>
    );
}

const useStyles = defineStyles((palette) => ({
    row: {
        minHeight: TOUCH_TARGET.large,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        padding: SPACE.md,
        borderWidth: 1,
        borderColor: palette.surfaceRaised,
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface,
    },
    selected: { borderColor: palette.accentText },
    disabled: { opacity: 0.5 },
}));
