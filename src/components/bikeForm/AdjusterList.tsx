import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useServices } from '../../hooks/useAppContext';
import type { BikeForm } from '../../hooks/useBikeForm';
import { useCollections } from '../../hooks/useCollections';
import { useDialog } from '../../hooks/useDialog';
import { DEFAULT_MAX_CLICKS, MAX_ADJUSTER_COUNT } from '../../models/adjuster';
import type { BikeEnd } from '../../models/component';
import { ADJUSTER_REFUSAL } from '../../models/operations/bikeOperations';
import { hasRecordedClicks } from '../../models/queries/bikeEditQueries';
import { getClickKey } from '../../models/setup';
import { CardHeader } from '../common/CardHeader';
import { IconNote } from '../common/IconNote';
import { TextButton } from '../common/TextButton';
import { AdjusterRow } from './AdjusterRow';

export function AdjusterList({ form, end }: { form: BikeForm; end: BikeEnd }): ReactElement {
    const { control, bikeId } = form;
    const { generateId } = useServices();
    const collections = useCollections();
    const showDialog = useDialog();
    const {
        fields: adjusters,
        append,
        remove,
    } = useFieldArray({ control, name: `${end}.adjusters` });

    function addAdjuster(): void {
        append(
            {
                key: generateId(),
                label: '',
                maxClicks: String(DEFAULT_MAX_CLICKS),
                isEnabled: true,
            },
            { focusName: `${end}.adjusters.${adjusters.length}.label` },
        );
    }

    function removeAdjuster(index: number, key: string): void {
        if (hasRecordedClicks(collections, bikeId, getClickKey(end, key))) {
            showDialog({
                title: 'This adjuster is in use',
                message: ADJUSTER_REFUSAL,
                dismissLabel: 'OK',
            });
        } else {
            remove(index);
        }
    }

    return (
        <>
            <CardHeader title="Adjusters" detail="Max clicks, closed to open" />
            {adjusters.map(({ id, key }, index) => (
                <AdjusterRow
                    key={id}
                    control={control}
                    end={end}
                    index={index}
                    adjusterKey={key}
                    onRemove={() => removeAdjuster(index, key)}
                />
            ))}
            {adjusters.length < MAX_ADJUSTER_COUNT ? (
                <TextButton label={`Add ${end} adjuster`} icon="add" onPress={addAdjuster} />
            ) : (
                <IconNote
                    icon="info-outline"
                    text={`A ${end} can have up to ${MAX_ADJUSTER_COUNT} adjusters.`}
                />
            )}
        </>
    );
}
