import { memoizeByReference } from '../utils/memoize';

interface IdentifiedRecord {
    id: string;
}

const getIndexById = memoizeByReference((records: readonly IdentifiedRecord[]) => {
    const indexById = new Map<string, number>();
    records.forEach((record, index) => indexById.set(record.id, index));
    return indexById;
});

export function findRecord<Item extends IdentifiedRecord>(
    records: readonly Item[],
    id: string | null | undefined,
): Item | null {
    const index = id ? getIndexById(records).get(id) : undefined;
    return index === undefined ? null : (records[index] ?? null);
}

export function getRecord<Item extends IdentifiedRecord>(
    records: readonly Item[],
    id: string,
): Item {
    const record = findRecord(records, id);
    if (!record) {
        throw new Error(`Missing record: id=${id}`);
    }
    return record;
}

export function upsertRecord<Item extends IdentifiedRecord>(
    records: readonly Item[],
    record: Item,
): Item[] {
    const updatedRecords = records.slice();
    updatedRecords[getIndexById(records).get(record.id) ?? records.length] = record;
    return updatedRecords;
}

export function removeRecord<Item extends IdentifiedRecord>(
    records: readonly Item[],
    id: string,
): Item[] {
    return records.filter((record) => record.id !== id);
}

export function collectIds(records: readonly IdentifiedRecord[]): Set<string> {
    return new Set(records.map((record) => record.id));
}
