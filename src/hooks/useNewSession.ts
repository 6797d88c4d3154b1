import { useNavigation } from '@react-navigation/native';
import { getBikeConditions } from '../models/queries/bikeQueries';
import { findOpenSession, getSessionRuns } from '../models/queries/sessionQueries';
import { getRecord } from '../models/records';
import type { GarageNavigation } from '../navigation/types';
import { formatCount } from '../utils/text';
import { useCollections } from './useCollections';
import { useDialog } from './useDialog';

/** Returns the handler of New Session. An open session ends only when its successor starts. */
export function useNewSession(bikeId: string, onPickCondition: () => void): () => void {
    const navigation = useNavigation<GarageNavigation>();
    const collections = useCollections();
    const showDialog = useDialog();

    function chooseCondition(): void {
        if (getBikeConditions(collections, bikeId).length > 0) {
            onPickCondition();
        } else {
            navigation.navigate('ConditionEditor', { bikeId, shouldStartSession: true });
        }
    }

    return () => {
        const session = findOpenSession(collections, bikeId);
        if (!session) {
            chooseCondition();
            return;
        }
        const { name } = getRecord(collections.conditions, session.conditionId);
        const runCount = getSessionRuns(collections, session.id).length;
        showDialog({
            title: 'A session is open',
            message: `${name} has ${formatCount(runCount, 'run')} so far. A bike has one open session at a time.`,
            actions: [
                {
                    label: 'Resume session',
                    variant: 'primary',
                    onPress: () => navigation.navigate('Session', { sessionId: session.id }),
                },
                {
                    label: 'End it and start another',
                    variant: 'secondary',
                    onPress: chooseCondition,
                },
            ],
        });
    };
}
