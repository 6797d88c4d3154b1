import type { RatingInput } from '../models/operations/runFeedbackOperations';
import { useActions, useServices } from './useAppContext';
import { useSubmit } from './useSubmit';

export function useRateRun(): (input: RatingInput) => void {
    const { rateRun } = useActions();
    const { haptics } = useServices();
    const { submit } = useSubmit(
        (input: RatingInput) => {
            haptics.playTick();
            return rateRun(input);
        },
        { isIdempotent: true },
    );
    return submit;
}
