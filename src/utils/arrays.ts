export function groupItems<Item, Key>(
    items: readonly Item[],
    getKey: (item: Item) => Key,
): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** Sorts a copy by an ISO 8601 string. Of two equal items, the later one in `items` comes first. */
export function sortNewestFirst<Item>(
    items: readonly Item[],
    getIsoDate: (item: Item) => string,
): Item[] {
    return [...items].reverse().sort((left, right) => {
        const leftDate = getIsoDate(left);
        const rightDate = getIsoDate(right);
        if (leftDate === rightDate) {
            return 0;
        }
        return leftDate > rightDate ? -1 : 1;
    });
}

/** Returns the integers from `first` to `last`, both included. */
export function createRange(first: number, last: number): number[] {
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export function chunkItems<Item>(items: readonly Item[], chunkSize: number): Item[][] {
    return createRange(0, Math.ceil(items.length / chunkSize) - 1).map((chunkIndex) =>
        items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
    );
}

export function haveSameItems(left: readonly unknown[], right: readonly unknown[]): boolean {
    return left.length === right.length && left.every((item, index) => item === right[index]);
}
