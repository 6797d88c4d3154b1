import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { BikeForm } from '../../hooks/useBikeForm';
import { usePrefs } from '../../hooks/useCollections';
import { END_LABELS, END_POSITIONS, type BikeEnd } from '../../models/component';
import { END_COLORS, SPACE, useIsLargeText } from '../../theme';
import { DECIMAL_INPUT_PROPS } from '../common/AppTextInput';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Divider } from '../common/Divider';
import { FormTextField } from '../common/FormTextField';
import { LabeledControl } from '../common/LabeledControl';
import { layoutStyles } from '../common/layoutStyles';
import { SegmentedControl } from '../common/SegmentedControl';
import { AdjusterList } from './AdjusterList';

const SPRING_OPTIONS = [
    { value: 'air', label: 'Air' },
    { value: 'coil', label: 'Coil' },
] as const;

export function ComponentFields({ form, end }: { form: BikeForm; end: BikeEnd }): ReactElement {
    const { control } = form;
    const { lengthUnit } = usePrefs();
    const { field: springType } = useController({ control, name: `${end}.springType` });
    const isLargeText = useIsLargeText();
    const endLabel = END_LABELS[end];
    const lengthProps = {
        ...DECIMAL_INPUT_PROPS,
        control,
        suffix: lengthUnit,
        style: !isLargeText && layoutStyles.fill,
    };
    return (
        <Card style={styles.card}>
            <CardHeader title={endLabel} color={END_COLORS[end]} />
            <FormTextField
                control={control}
                name={`${end}.model`}
                label={`${endLabel} model`}
                placeholder="Brand and model"
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
            />
            <View style={isLargeText ? styles.stackedFields : layoutStyles.columns}>
                <FormTextField
                    {...lengthProps}
                    name={`${end}.travelMm`}
                    label={`${END_POSITIONS[end]} travel`}
                />
                {end === 'shock' && (
                    <FormTextField {...lengthProps} name="shock.strokeMm" label="Shock stroke" />
                )}
            </View>
            <LabeledControl label="Spring">
                <SegmentedControl
                    label={`${endLabel} spring`}
                    options={SPRING_OPTIONS}
                    value={springType.value}
                    onChange={springType.onChange}
                    hasEqualWidths
                />
            </LabeledControl>
            <Divider />
            <AdjusterList form={form} end={end} />
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: SPACE.md }, stackedFields: { gap: SPACE.md } });
