import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useActions, useServices } from '../../hooks/useAppContext';
import { useCollections } from '../../hooks/useCollections';
import { useSubmit } from '../../hooks/useSubmit';
import { getBikeConditions } from '../../models/queries/bikeQueries';
import { describeSprings, findBaseline } from '../../models/queries/setupQueries';
import type { GarageNavigation } from '../../navigation/types';
import { Sheet, SheetOption } from '../common/Sheet';

export function NewSessionSheet({
    bikeId,
    onClose,
}: {
    bikeId: string;
    onClose: () => void;
}): ReactElement {
    const navigation = useNavigation<GarageNavigation>();
    const collections = useCollections();
    const actions = useActions();
    const { generateId } = useServices();

    const { submitTask: startSession } = useSubmit(async (conditionId: string) => {
        const sessionId = generateId();
        await actions.startSession({ sessionId, conditionId });
        onClose();
        navigation.navigate('Session', { sessionId });
    });

    function openBaselineEditor(conditionId?: string): void {
        onClose();
        navigation.navigate('ConditionEditor', { bikeId, conditionId, shouldStartSession: true });
    }

    return (
        <Sheet
            title="Pick a condition"
            subtitle="The session starts from its baseline."
            onClose={onClose}
        >
            {getBikeConditions(collections, bikeId).map((condition) => {
                const baseline = findBaseline(collections, condition);
                return (
                    <SheetOption
                        key={condition.id}
                        icon="terrain"
                        title={condition.name}
                        subtitle={
                            baseline
                                ? describeSprings(collections, baseline)
                                : 'Set its baseline first'
                        }
                        onPress={() =>
                            baseline ? startSession(condition.id) : openBaselineEditor(condition.id)
                        }
                    />
                );
            })}
            <SheetOption
                icon="add"
                iconColor="text"
                title="New condition"
                onPress={openBaselineEditor}
            />
        </Sheet>
    );
}
