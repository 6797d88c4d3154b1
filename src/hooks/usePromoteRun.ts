import type { Collections } from '../models/collections';
import { getSetupFields } from '../models/queries/bikeQueries';
import type { RunDetails } from '../models/queries/runQueries';
import { findBaseline } from '../models/queries/setupQueries';
import { EMPTY_SETUP_VALUES, haveSameParts } from '../models/setup';
import {
    formatChangeLabel,
    getEffectiveDifferences,
    isChangeFlagged,
} from '../models/setupChanges';
import { joinParts } from '../utils/text';
import { showSuccessToast } from './toasts';
import { useActions } from './useAppContext';
import { useDialog } from './useDialog';
import { useSubmit } from './useSubmit';

interface RunPromotion {
    matchesBaseline: boolean;
    /** Shows what will change, and promotes the run if the rider confirms. */
    requestPromotion: () => void;
}

export function usePromoteRun(
    collections: Collections,
    { run, condition, setup }: RunDetails,
): RunPromotion {
    const showDialog = useDialog();
    const { promoteRun } = useActions();
    const baseline = findBaseline(collections, condition);
    const differences = getEffectiveDifferences(
        getSetupFields(collections, setup.bikeId),
        baseline ?? EMPTY_SETUP_VALUES,
        setup,
    );

    const { submitTask } = useSubmit(async () => {
        await promoteRun(run.id);
        showSuccessToast('Baseline updated');
    });

    function requestPromotion(): void {
        showDialog({
            title: `Promote run ${run.index}?`,
            message: joinParts(
                [
                    `It becomes the ${condition.name} baseline.`,
                    baseline && 'The current one stays in Saved setups.',
                ],
                ' ',
            ),
            details: differences.map((change) =>
                joinParts([
                    formatChangeLabel(change),
                    isChangeFlagged(change) && `max is now ${change.field.maxValue}`,
                ]),
            ),
            actions: [{ label: 'Promote', variant: 'primary', onPress: submitTask }],
        });
    }

    return {
        matchesBaseline:
            baseline !== null && differences.length === 0 && haveSameParts(baseline, setup),
        requestPromotion,
    };
}
