import * as fc from 'fast-check';
import type { Collections } from '../../src/models/collections';
import type { LoadedStore } from './loadedStore';

export interface RandomAction {
    applyToStore: (store: LoadedStore) => unknown;
    /** Printed by fast-check in a counterexample. */
    toString: () => string;
}

export function defineAction<Input>(
    name: string,
    inputArbitrary: fc.Arbitrary<Input>,
    applyAction: (store: LoadedStore, input: Input) => unknown,
): fc.Arbitrary<RandomAction> {
    return inputArbitrary.map((input) => ({
        applyToStore: (store) => applyAction(store, input),
        toString: () => `${name}(${fc.stringify(input)})`,
    }));
}

/** Defines an action on a random one of the selected records. Without any, it has no effect. */
export function defineRecordAction<Item, Input>(
    name: string,
    selectRecords: (collections: Collections) => readonly Item[],
    inputArbitrary: fc.Arbitrary<Input>,
    applyAction: (store: LoadedStore, record: Item, input: Input) => unknown,
): fc.Arbitrary<RandomAction> {
    return defineAction(name, fc.tuple(fc.nat(50), inputArbitrary), (store, [index, input]) => {
        const records = selectRecords(store.getCollections());
        const record = records[index % records.length];
        return record && applyAction(store, record, input);
    });
}
