import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePrefs } from '../../hooks/useCollections';
import type { SagForm } from '../../hooks/useSagForm';
import type { SagFieldName } from '../../models/sagForm';
import { SPACE } from '../../theme';
import { LENGTH_UNITS } from '../../utils/length';
import { formatInputText } from '../../utils/quantity';
import { DECIMAL_INPUT_PROPS } from '../common/AppTextInput';
import { FieldError } from '../common/FieldError';
import { layoutStyles } from '../common/layoutStyles';
import { TextField } from '../common/TextField';

const FIELD_LABELS: Record<SagFieldName, string> = {
    frontMeasured: 'Front measured',
    frontTravel: 'Front travel',
    rearMeasured: 'Rear measured',
    rearStroke: 'Rear stroke',
    unloadedLength: 'Eye to eye, unloaded',
    loadedLength: 'Eye to eye, loaded',
};

export function SagFields({ form, hasRear }: { form: SagForm; hasRear: boolean }): ReactElement {
    return (
        <>
            <SagFieldRow
                form={form}
                names={hasRear ? ['frontMeasured', 'rearMeasured'] : ['frontMeasured']}
                isPrimary
            />
            {form.isEyeToEye && (
                <SagFieldRow form={form} names={['unloadedLength', 'loadedLength']} isPrimary />
            )}
            <SagFieldRow
                form={form}
                names={hasRear ? ['frontTravel', 'rearStroke'] : ['frontTravel']}
            />
        </>
    );
}

interface SagFieldRowProps {
    form: SagForm;
    names: SagFieldName[];
    isPrimary?: boolean;
}

function SagFieldRow({ form, names, isPrimary }: SagFieldRowProps): ReactElement {
    const unit = LENGTH_UNITS[usePrefs().lengthUnit];
    const errors = new Set(names.map((name) => form.inputs[name].error));
    return (
        <View style={styles.row}>
            <View style={[layoutStyles.columns, styles.fields]}>
                {names.map((name) => {
                    const { value, error } = form.inputs[name];
                    const isDerived = name === 'rearMeasured' && form.isEyeToEye;
                    return (
                        <TextField
                            {...DECIMAL_INPUT_PROPS}
                            key={name}
                            label={FIELD_LABELS[name]}
                            suffix={unit.symbol}
                            variant={isPrimary ? 'heading' : 'subheading'}
                            backgroundColor={isPrimary ? 'surfaceRaised' : 'surface'}
                            readOnly={isDerived}
                            value={isDerived ? formatInputText(value, unit) : form.texts[name]}
                            onChangeText={(text) => form.setText(name, text)}
                            isInvalid={error !== null}
                            style={layoutStyles.fill}
                        />
                    );
                })}
            </View>
            {[...errors].map((error) => (
                <FieldError key={error} message={error} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ row: { gap: SPACE.sm }, fields: { alignItems: 'flex-end' } });
