import { startTransition, useOptimistic } from 'react';
import { setRating, type RatingKey, type Ratings } from '../models/ratings';
import type { Run } from '../models/run';
import { useActions, useServices } from './useAppContext';
import { useSubmit } from './useSubmit';

interface RunRatings {
    /** Includes a rating whose write is pending, because a write takes longer as the runs grow. */
    ratings: Ratings | null;
    /** `null` clears the rating. */
    saveRating: (key: RatingKey, value: number | null) => void;
}

export function useRunRatings(run: Run): RunRatings {
    const { rateRun } = useActions();
    const { haptics } = useServices();
    const [ratings, setPendingRatings] = useOptimistic(run.ratings);

    function commitRating(key: RatingKey, value: number | null): Promise<void> {
        haptics.playTick();
        const commit = rateRun({ runId: run.id, key, value });
        startTransition(async () => {
            setPendingRatings((current) => setRating(current, key, value));
            await Promise.allSettled([commit]);
        });
        return commit;
    }

    return { ratings, saveRating: useSubmit(commitRating, { isIdempotent: true }).submitTask };
}
