import type { RecordCollections } from '../../models/collections';
import { BackupError, describeEntry } from './backupError';

/** Maps the description of a violation, in the rider's words, to the test that a record must pass. */
type Constraints<Item> = Record<string, (record: Item) => boolean>;

/** Applies `constraints` in order, so each can rely on the ones before it. */
export function assertConstraints<Name extends keyof RecordCollections>(
    collections: RecordCollections,
    name: Name,
    constraints: Constraints<RecordCollections[Name][number]>,
): void {
    for (const [violation, isSatisfied] of Object.entries(constraints)) {
        const index = collections[name].findIndex((record) => !isSatisfied(record));
        if (index !== -1) {
            throw new BackupError(
                'inconsistent',
                `Integrity violation: collection=${name}, index=${index}, violation=${violation}`,
                `${describeEntry(name, index)} ${violation}.`,
            );
        }
    }
}

/** The returned test fails for an item whose key it has already seen. */
export function createUniquenessTest<Item>(
    getKey: (item: Item) => string,
): (item: Item) => boolean {
    const seenKeys = new Set<string>();
    return (item) => {
        const key = getKey(item);
        const isUnique = !seenKeys.has(key);
        seenKeys.add(key);
        return isUnique;
    };
}
