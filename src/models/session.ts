import { differenceInHours } from 'date-fns/differenceInHours';
import { isSameDay } from 'date-fns/isSameDay';
import { z } from 'zod';
import { formatFullDate, formatRelativeDate, formatTime } from '../utils/dates';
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

export function describeSessionStart({ state, startedAt }: Session, now: Date): string {
    if (state === 'closed') {
        return formatFullDate(startedAt);
    }
    return `open since ${isSameDay(startedAt, now) ? formatTime(startedAt) : formatRelativeDate(startedAt, now)}`;
}
