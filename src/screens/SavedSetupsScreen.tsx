import { useState, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RecordList } from '../components/common/RecordList';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ConditionChoiceSheet, SetupChoiceSheet } from '../components/savedSetups/BaselineSheets';
import { SavedSetupCard } from '../components/savedSetups/SavedSetupCard';
import { useBike } from '../hooks/useBike';
import { useSavedSetupCommands } from '../hooks/useSavedSetupCommands';
import type { Condition } from '../models/condition';
import type { BaselineInput } from '../models/operations/baselineOperations';
import { getSavedSetups } from '../models/queries/setupQueries';
import type { Setup } from '../models/setup';
import type { GarageScreenProps } from '../navigation/types';

/** The half of a new baseline that is known; a sheet asks for the other. */
type PendingChoice = { setup: Setup } | { condition: Condition };

export function SavedSetupsScreen({
    navigation,
    route,
}: GarageScreenProps<'SavedSetups'>): ReactElement {
    const { collections, bike } = useBike(route.params.bikeId);
    const [choice, setChoice] = useState<PendingChoice | null>(null);
    const { setBaseline, clearBaseline, requestDelete } = useSavedSetupCommands((condition) =>
        setChoice({ condition }),
    );
    const setups = getSavedSetups(collections, bike.id);

    const sheetProps = {
        onClose: () => setChoice(null),
        onSelect: (input: BaselineInput) => {
            setChoice(null);
            setBaseline(input);
        },
    };

    return (
        <ScreenLayout
            header={<ScreenHeader title="Saved setups" subtitle={bike.name} />}
            footer={
                setups.length === 0 && (
                    <Button label="Go back" onPress={() => navigation.goBack()} />
                )
            }
            sheet={
                choice &&
                ('setup' in choice ? (
                    <ConditionChoiceSheet {...choice} {...sheetProps} />
                ) : (
                    <SetupChoiceSheet {...choice} {...sheetProps} />
                ))
            }
        >
            <RecordList
                items={setups}
                renderRow={(setup) => (
                    <SavedSetupCard
                        collections={collections}
                        setup={setup}
                        onUse={() => setChoice({ setup })}
                        onClear={clearBaseline}
                        onDelete={() => requestDelete(setup)}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="tune"
                        title="No saved setups"
                        message="Give a condition a baseline, and every version of it is kept here."
                    />
                }
            />
        </ScreenLayout>
    );
}
