import type { CollectionChanges, Collections } from '../collections';
import { setRating, type RatingKey } from '../ratings';
import { getRecord, upsertRecord } from '../records';
import { runSchema, type Run } from '../run';
import { requireOpenSession } from './sessionOperations';

interface RatingInput {
    runId: string;
    key: RatingKey;
    /** `null` clears the rating. */
    value: number | null;
}

function storeFeedback({ runs }: Collections, updatedRun: Run): CollectionChanges {
    const run = runSchema.parse(updatedRun);
    const hasFeedback = run.ratings !== null || run.impression !== '' || run.photoUri !== null;
    return { runs: upsertRecord(runs, { ...run, ridden: run.ridden || hasFeedback }) };
}

function requireEditableRun(collections: Collections, runId: string): Run {
    const run = getRecord(collections.runs, runId);
    requireOpenSession(collections, run.sessionId);
    return run;
}

/** Also allowed in a closed session. */
export function rateRun(
    collections: Collections,
    { runId, key, value }: RatingInput,
): CollectionChanges {
    const run = getRecord(collections.runs, runId);
    return storeFeedback(collections, { ...run, ratings: setRating(run.ratings, key, value) });
}

export function setRunImpression(
    collections: Collections,
    { runId, impression }: { runId: string; impression: string },
): CollectionChanges {
    return storeFeedback(collections, { ...requireEditableRun(collections, runId), impression });
}

export function setRunPhoto(
    collections: Collections,
    { runId, photoUri }: { runId: string; photoUri: string | null },
): CollectionChanges {
    return storeFeedback(collections, { ...requireEditableRun(collections, runId), photoUri });
}
