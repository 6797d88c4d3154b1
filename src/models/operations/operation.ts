import type { CollectionChanges, Collections } from '../collections';

export interface OperationContext {
    now: Date;
    generateId: () => string;
}

/** Computes one commit from the current data. It throws instead of returning invalid records. */
export type Operation<Input> = (
    collections: Collections,
    input: Input,
    context: OperationContext,
) => CollectionChanges;
