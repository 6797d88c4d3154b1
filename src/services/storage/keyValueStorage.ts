export type StorageEntry = [key: string, value: string];

/** The subset of AsyncStorage that the repository uses. */
export interface KeyValueStorage {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    multiGet: (keys: string[]) => Promise<readonly [key: string, value: string | null][]>;
    multiSet: (entries: StorageEntry[]) => Promise<void>;
    multiRemove: (keys: string[]) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
    clear: () => Promise<void>;
}
