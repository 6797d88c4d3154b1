import type { Condition } from '../models/condition';
import { describeBlockedDelete, type BaselineInput } from '../models/operations/baselineOperations';
import { findConditionUsingSetup } from '../models/queries/setupQueries';
import type { Setup } from '../models/setup';
import { showSuccessToast } from './toasts';
import { useActions } from './useAppContext';
import { useCollections } from './useCollections';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useDialog } from './useDialog';
import { useSubmit } from './useSubmit';

interface SavedSetupCommands {
    setBaseline: (input: BaselineInput) => void;
    clearBaseline: (conditionId: string) => void;
    requestDelete: (setup: Setup) => void;
}

export function useSavedSetupCommands(
    onPickAnother: (condition: Condition) => void,
): SavedSetupCommands {
    const collections = useCollections();
    const actions = useActions();
    const showDialog = useDialog();
    const confirmDelete = useConfirmedDelete();

    const { submitTask: setBaseline } = useSubmit(async (input: BaselineInput) => {
        await actions.setBaseline(input);
        showSuccessToast('Baseline updated');
    });
    const { submitTask: clearBaseline } = useSubmit(async (conditionId: string) => {
        await actions.clearBaseline(conditionId);
        showSuccessToast('Baseline cleared. The setup is still saved.');
    });

    function requestDelete(setup: Setup): void {
        const condition = findConditionUsingSetup(collections, setup.id);
        if (condition) {
            showDialog({
                title: 'This setup is in use',
                message: describeBlockedDelete(condition),
                actions: [
                    {
                        label: 'Pick another baseline',
                        variant: 'secondary',
                        onPress: () => onPickAnother(condition),
                    },
                    {
                        label: 'Clear baseline',
                        variant: 'secondary',
                        onPress: () => clearBaseline(condition.id),
                    },
                ],
            });
            return;
        }
        confirmDelete({
            title: 'Delete this setup?',
            message: 'Its values will be removed. Runs and sag readings stay.',
            onDelete: () => actions.deleteSavedSetup(setup.id),
        });
    }

    return { setBaseline, clearBaseline, requestDelete };
}
