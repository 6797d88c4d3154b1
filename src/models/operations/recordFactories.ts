import { formatCalendarDay } from '../../utils/dates';
import type { Collections } from '../collections';
import { getSuspension } from '../queries/bikeQueries';
import { serviceEventSchema, type ServiceEvent } from '../serviceEvent';
import { setupSchema, type Setup, type SetupValues } from '../setup';
import type { OperationContext } from './operation';

interface SetupInput {
    bikeId: string;
    values: SetupValues;
    baselineConditionId: string | null;
}

export function createSetup(
    collections: Collections,
    { bikeId, values, baselineConditionId }: SetupInput,
    { now, generateId }: OperationContext,
): Setup {
    const { fork, shock } = getSuspension(collections, bikeId);
    return setupSchema.parse({
        ...values,
        id: generateId(),
        bikeId,
        forkModel: fork.model,
        shockModel: shock?.model ?? '',
        baselineConditionId,
        createdAt: now.toISOString(),
    } satisfies Setup);
}

/** The copy keeps the component models of `source`. */
export function copySetup(
    source: Setup,
    baselineConditionId: string | null,
    { now, generateId }: OperationContext,
): Setup {
    return { ...source, id: generateId(), baselineConditionId, createdAt: now.toISOString() };
}

/** Creates today's timeline event for a change that was made in a form. */
export function createChangeEvent(
    input: Pick<ServiceEvent, 'bikeId' | 'type' | 'component' | 'description'>,
    { now, generateId }: OperationContext,
): ServiceEvent {
    return serviceEventSchema.parse({
        ...input,
        id: generateId(),
        date: formatCalendarDay(now),
        photoUri: null,
        createdAt: now.toISOString(),
    } satisfies ServiceEvent);
}
