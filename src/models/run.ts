import { z } from 'zod';
import { formatFullDate, formatTime } from '../utils/dates';
import { idSchema, notesSchema, photoFileNameSchema, timestampSchema } from './fieldSchemas';
import { ratingsSchema } from './ratings';

export const MULTI_CHANGE_WARNING = 'More than one change — comparison less clear';
export const ONE_CHANGE_FROM_BASELINE_NOTE = '1 change from baseline';

export const runSchema = z.object({
    id: idSchema,
    sessionId: idSchema,
    /** The run's number, from 1. Deleting a run does not renumber the others. */
    index: z.int().min(1),
    setupId: idSchema,
    /** Keys of the fields that differ from the previous run or the session's initial setup. */
    changedFields: z.array(z.string()),
    ratings: ratingsSchema.nullable(),
    impression: notesSchema,
    /** A file name, because the iOS container path changes on update. */
    photoUri: photoFileNameSchema.nullable(),
    ridden: z.boolean(),
    createdAt: timestampSchema,
});

export type Run = z.infer<typeof runSchema>;

export function isMultiChange(run: Run): boolean {
    return run.changedFields.length > 1;
}

export function formatRunTitle(run: Run): string {
    return `Run ${run.index}`;
}

export function formatRunTime({ createdAt }: Run): string {
    return `${formatFullDate(createdAt)}, ${formatTime(createdAt)}`;
}

export function countRatedRuns(runs: readonly Run[]): number {
    return runs.filter(({ ratings }) => ratings !== null).length;
}
