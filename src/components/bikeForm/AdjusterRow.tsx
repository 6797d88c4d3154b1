import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { BikeForm } from '../../hooks/useBikeForm';
import { findStandardAdjuster } from '../../models/adjuster';
import { END_LABELS, type BikeEnd } from '../../models/component';
import { SPACE } from '../../theme';
import { DECIMAL_INPUT_PROPS } from '../common/AppTextInput';
import { FieldError } from '../common/FieldError';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { LabeledControl } from '../common/LabeledControl';
import { layoutStyles } from '../common/layoutStyles';
import { SwitchRow } from '../common/SwitchRow';

interface AdjusterRowProps extends Pick<BikeForm, 'control'> {
    end: BikeEnd;
    index: number;
    adjusterKey: string;
    onRemove: () => void;
}

export function AdjusterRow({
    control,
    end,
    index,
    adjusterKey,
    onRemove,
}: AdjusterRowProps): ReactElement {
    const path = `${end}.adjusters.${index}` as const;
    const label = useWatch({ control, name: `${path}.label` }) || 'New adjuster';
    const { field: isEnabled } = useController({ control, name: `${path}.isEnabled` });
    const maxClicksError = useController({ control, name: `${path}.maxClicks` }).fieldState.error;
    const standardAdjuster = findStandardAdjuster(adjusterKey);
    const spokenName = `${END_LABELS[end]} ${label}`;
    return (
        <View style={styles.container}>
            <View style={layoutStyles.row}>
                <SwitchRow
                    label={label}
                    description={standardAdjuster?.description}
                    accessibilityLabel={spokenName}
                    value={isEnabled.value}
                    onChange={isEnabled.onChange}
                    style={layoutStyles.fill}
                />
                {(isEnabled.value || maxClicksError) && (
                    <FormTextField
                        {...DECIMAL_INPUT_PROPS}
                        control={control}
                        name={`${path}.maxClicks`}
                        inputMode="numeric"
                        variant="bodyStrong"
                        aria-label={`${spokenName} max clicks`}
                        error={null}
                        isInvalid={Boolean(maxClicksError)}
                        style={styles.maxClicks}
                    />
                )}
            </View>
            <FieldError message={maxClicksError?.message} />
            {!standardAdjuster && (
                <LabeledControl label="Adjuster name">
                    <View style={[layoutStyles.row, styles.nameRow]}>
                        <FormTextField
                            control={control}
                            name={`${path}.label`}
                            aria-label={`${END_LABELS[end]} adjuster ${index + 1} name`}
                            placeholder="As on the dial"

                            returnKeyType="done"
                            style={layoutStyles.fill}
                        />
                        <IconButton
                            icon="delete-outline"
                            label={`Remove ${end} ${label}`}
                            color="textMuted"
                            onPress={onRemove}
                        />
                    </View>
                </LabeledControl>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: SPACE.sm },
    maxClicks: { width: 72 },
    nameRow: { alignItems: 'flex-start' },
});
