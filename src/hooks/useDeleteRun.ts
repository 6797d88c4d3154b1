import { useNavigation } from '@react-navigation/native';
import type { Collections } from '../models/collections';
import { isSessionTimedOutWithoutRun } from '../models/queries/sessionQueries';
import type { Run } from '../models/run';
import { joinParts } from '../utils/text';
import { useActions, useServices } from './useAppContext';
import { useConfirmedDelete } from './useConfirmedDelete';
import type { DiscardGuard } from './useDiscardGuard';

const DELETE_MESSAGE =
    'Its setup, ratings, impression and photo will be removed. The other runs keep their numbers.';
const TIMEOUT_MESSAGE = 'The session will close, because it has no other run in the last 24 hours.';

/** Returns a function that asks for confirmation, then deletes `run` and closes its screen. */
export function useDeleteRun(
    collections: Collections,
    run: Run,
    { allowExitAfter }: DiscardGuard,
): () => void {
    const navigation = useNavigation();
    const { deleteRun } = useActions();
    const { clock } = useServices();
    const confirmDelete = useConfirmedDelete();

    return () => {
        const willTimeOut = isSessionTimedOutWithoutRun(collections, run, clock.getCurrentTime());
        confirmDelete({
            title: `Delete run ${run.index}?`,
            message: joinParts([DELETE_MESSAGE, willTimeOut && TIMEOUT_MESSAGE], ' '),
            onDelete: async () => {
                await allowExitAfter(deleteRun(run.id));
                navigation.goBack();
            },
        });
    };
}
