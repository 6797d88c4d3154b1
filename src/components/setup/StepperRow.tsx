import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { FieldControl } from '../../hooks/useSetupEditor';
import { getFieldValue, type SetupValues } from '../../models/setup';
import { formatFieldValue, isValueFlagged, type SetupField } from '../../models/setupFields';
import {
    defineStyles,
    RADIUS,
    SPACE,
    TOUCH_TARGET,
    useFontScale,
    type ColorRole,
} from '../../theme';
import { FieldError } from '../common/FieldError';
import { layoutStyles } from '../common/layoutStyles';
import { FlaggedValueNote } from './FlaggedValueNote';
import { StepperButton } from './StepperButton';
import { StepperLabels } from './StepperLabels';
import { StepperValue, useValueOuterWidth } from './StepperValue';

// A fixed basis keeps the buttons from moving when the baseline hint appears.
const LABELS_BASIS = 108;

interface StepperRowProps {
    field: SetupField;
    control: FieldControl;
    baseline: SetupValues | null;
    onLayout?: (event: LayoutChangeEvent) => void;
}

export function StepperRow({ field, control, baseline, onLayout }: StepperRowProps): ReactElement {
    const styles = useStyles();
    const fontScale = useFontScale();
    // Yoga measures a row with a growing child at full width, so an automatic basis always wraps.
    const stepperBasis = 2 * TOUCH_TARGET.large + useValueOuterWidth();
    const { value, error } = control;
    const baselineValue = baseline && getFieldValue(baseline, field.key);
    const isChanged =
        baseline !== null &&
        formatFieldValue(field, value) !== formatFieldValue(field, baselineValue);
    const isFlagged = isValueFlagged(field, value);
    const spokenName = `${field.end} ${field.circuit ? field.label : field.label.toLowerCase()}`;

    function getValueColor(): ColorRole {
        if (error) {
            return 'danger';
        }
        if (isFlagged) {
            return 'warning';
        }
        if (isChanged) {
            return 'accentText';
        }
        return value === null ? 'textMuted' : 'text';
    }

    return (
        <View
            onLayout={onLayout}
            style={[
                styles.row,
                isChanged && styles.changedRow,
                error !== null && styles.invalidRow,
            ]}
        >
            <View style={layoutStyles.wrappingRow}>
                <View style={[styles.labels, { flexBasis: LABELS_BASIS * fontScale }]}>
                    <StepperLabels
                        field={field}
                        value={value}
                        baselineValue={isChanged ? baselineValue : undefined}
                    />
                </View>
                <View style={[styles.stepper, { flexBasis: stepperBasis }]}>
                    <StepperButton
                        icon="remove"
                        label={`Decrease ${spokenName}`}
                        isDisabled={!control.canStep(-1)}
                        isHighlighted={isChanged}
                        onStep={() => control.stepValue(-1)}
                    />
                    <StepperValue
                        field={field}
                        control={control}
                        spokenName={spokenName}
                        color={getValueColor()}
                    />
                    <StepperButton
                        icon="add"
                        label={`Increase ${spokenName}`}
                        isDisabled={!control.canStep(1)}
                        isHighlighted={isChanged}
                        onStep={() => control.stepValue(1)}
                    />
                </View>
            </View>
            <FieldError message={error} />
            {isFlagged && <FlaggedValueNote />}
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    row: {
        gap: SPACE.sm,
        padding: SPACE.sm,
        paddingLeft: SPACE.md + 2,
        borderWidth: 1,
        borderColor: palette.surfaceRaised,
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface,
    },
    changedRow: { borderColor: palette.accentText, backgroundColor: palette.accentSurface },
    invalidRow: { borderColor: palette.danger },
    // The labels take the spare width of a shared line; a wrapped stepper fills its own line.
    labels: { flexGrow: 100, flexShrink: 1, gap: 2 },
    stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
}));
