import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ComponentFields } from '../components/bikeForm/ComponentFields';
import { EditConsequences } from '../components/bikeForm/EditConsequences';
import { FrameFields } from '../components/bikeForm/FrameFields';
import { Button } from '../components/common/Button';
import { FormTextField } from '../components/common/FormTextField';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { TextButton } from '../components/common/TextButton';
import { useBikeForm } from '../hooks/useBikeForm';
import type { GarageScreenProps } from '../navigation/types';

export function BikeFormScreen({ route }: GarageScreenProps<'BikeForm'>): ReactElement {
    const form = useBikeForm(route.params.bikeId);
    const frameType = useWatch({ control: form.control, name: 'frameType' });
    const isNew = route.params.bikeId === undefined;
    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title={isNew ? 'New bike' : 'Edit bike'}
                    subtitle="Only the name is required"
                />
            }
            footer={
                <>
                    <EditConsequences form={form} />
                    <Button label="Save" isDisabled={form.hasErrors} onPress={form.saveBike} />
                </>
            }
        >
            <ScrollContent>
                <FrameFields form={form} />
                <ComponentFields form={form} end="fork" />
                {frameType === 'fullSuspension' && <ComponentFields form={form} end="shock" />}
                <FormTextField
                    control={form.control}
                    name="notes"
                    label="Notes"
                    placeholder="Tyres, riding weight, anything worth keeping"
                    multiline
                />
                {!isNew && (
                    <TextButton
                        label="Delete bike"
                        icon="delete-outline"
                        color="danger"
                        onPress={form.requestDelete}
                    />
                )}
            </ScrollContent>
        </ScreenLayout>
    );
}
