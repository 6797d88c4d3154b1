import { differenceInHours } from 'date-fns/differenceInHours';
import { z } from 'zod';
import { idSchema, timestampSchema } from './fieldSchemas';
import type { Run } from './run';

const SESSION_TIMEOUT_HOURS = 24;

export const sessionSchema = z.object({
    id: idSchema,
    bikeId: idSchema,
    conditionId: idSchema,
    /** A copy of the baseline at the start, so that a later promotion changes no label. */
    initialSetupId: idSchema,
    startedAt: timestampSchema,
    state: z.enum(['open', 'closed']),
});

export type Session = z.infer<typeof sessionSchema>;

export function hasSessionTimedOut(
    session: Session,
    newestRun: Run | undefined,
    now: Date,
): boolean {
    return (
        differenceInHours(now, newestRun?.createdAt ?? session.startedAt) >= SESSION_TIMEOUT_HOURS
    );
}
