import type { RatingKey } from '../models/ratings';
import { useActions, useServices } from './useAppContext';
import { useSubmit } from './useSubmit';

/** A `value` of `null` clears the rating. */
type SaveRating = (key: RatingKey, value: number | null) => void;

export function useSaveRating(runId: string): SaveRating {
    const { rateRun } = useActions();
    const { haptics } = useServices();

    function commitRating(key: RatingKey, value: number | null): Promise<void> {
        haptics.playTick();
        return rateRun({ runId, key, value });
    }

    return useSubmit(commitRating, { isIdempotent: true }).submitTask;
}
