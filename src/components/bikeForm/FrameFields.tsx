import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { BikeForm } from '../../hooks/useBikeForm';
import { BikeDrawing } from '../bike/BikeDrawing';
import { ChipGroup } from '../common/ChipGroup';
import { FormTextField } from '../common/FormTextField';
import { LabeledControl } from '../common/LabeledControl';
import { SegmentedControl } from '../common/SegmentedControl';

const WHEEL_SIZES = ['29"', '27.5"', 'Mixed', '26"', '24"', '32"'];

const FRAME_OPTIONS = [
    { value: 'fullSuspension', label: 'Full suspension' },
    { value: 'hardtail', label: 'Hardtail' },
] as const;

export function FrameFields({ form }: { form: BikeForm }): ReactElement {
    const { control } = form;
    const [frameType, shockSpringType] = useWatch({
        control,
        name: ['frameType', 'shock.springType'],
    });
    const { field: wheelSize } = useController({ control, name: 'wheelSize' });
    return (
        <>
            <BikeDrawing
                shockSpringType={frameType === 'hardtail' ? null : shockSpringType}
                maxWidth={190}
            />
            <FormTextField
                control={control}
                name="name"
                label="Name"
                placeholder="Your bike’s name"
                autoCapitalize="words"
                returnKeyType="done"
            />
            <LabeledControl label="Wheel size">
                <ChipGroup
                    label="Wheel size"
                    options={WHEEL_SIZES.map((size) => ({ value: size, label: size }))}
                    value={wheelSize.value}
                    onChange={(size) => wheelSize.onChange(size === wheelSize.value ? '' : size)}
                />
            </LabeledControl>
            <LabeledControl label="Frame">
                <SegmentedControl
                    label="Frame"
                    options={FRAME_OPTIONS}
                    value={frameType}
                    onChange={form.setFrameType}
                />
            </LabeledControl>
        </>
    );
}
