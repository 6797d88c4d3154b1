import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Button } from '../components/common/Button';
import { FormTextField } from '../components/common/FormTextField';
import { LabeledControl } from '../components/common/LabeledControl';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TextButton } from '../components/common/TextButton';
import { TouchBlocker } from '../components/common/TouchBlocker';
import { PhotoField } from '../components/photo/PhotoField';
import { getComponentOptions } from '../components/timeline/componentOptions';
import { DateField } from '../components/timeline/DateField';
import { EventTypeField } from '../components/timeline/EventTypeField';
import { useBike } from '../hooks/useBike';
import { useEventForm } from '../hooks/useEventForm';
import type { GarageScreenProps } from '../navigation/types';

export function EventFormScreen({ route }: GarageScreenProps<'EventForm'>): ReactElement {
    const { bikeId, eventId } = route.params;
    const { collections, bike } = useBike(bikeId);
    const { control, photoEditor, canSave, isSaving, saveEvent, requestDelete } = useEventForm(
        route.params,
    );
    return (
        <ScreenLayout
            header={
                <ScreenHeader title={eventId ? 'Edit event' : 'New event'} subtitle={bike.name} />
            }
            footer={
                <Button
                    label="Save"
                    isDisabled={!canSave}
                    isBusy={photoEditor.isSaving}
                    onPress={saveEvent}
                />
            }
        >
            <ScrollContent>
                <Controller
                    control={control}
                    name="type"
                    render={({ field: { value, onChange } }) => (
                        <EventTypeField value={value} onChange={onChange} />
                    )}
                />
                <Controller
                    control={control}
                    name="component"
                    render={({ field: { value, onChange } }) => (
                        <LabeledControl label="Component">
                            <SegmentedControl
                                label="Component"
                                options={getComponentOptions(collections, bikeId)}
                                value={value}
                                onChange={onChange}
                            />
                        </LabeledControl>
                    )}
                />
                <Controller
                    control={control}
                    name="date"
                    render={({ field: { value, onChange } }) => (
                        <DateField value={value} onChange={onChange} />
                    )}
                />
                <FormTextField
                    control={control}
                    name="description"
                    label="Description"
                    placeholder="What was done, or what did you notice?"
                    multiline
                />
                <PhotoField editor={photoEditor} />
                {eventId && (
                    <TextButton
                        label="Delete event"
                        icon="delete-outline"
                        color="danger"
                        onPress={requestDelete}
                    />
                )}
            </ScrollContent>
            {isSaving && <TouchBlocker />}
        </ScreenLayout>
    );
}
