import * as idb from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

// AsyncStorage's web build uses localStorage, whose quota of about 5 MB cannot hold 5,000 runs.
export function createIndexedDbStorage(): KeyValueStorage {
    const store = idb.createStore('stanchion-records', 'entries');
    return {
        getItem: async (key) => (await idb.get<string>(key, store)) ?? null,
        setItem: (key, value) => idb.set(key, value, store),
        multiGet: async (keys) => {
            const values = await idb.getMany<string>(keys, store);
            return keys.map((key, index) => [key, values[index] ?? null]);
        },
        multiSet: (entries) => idb.setMany(entries, store),
        multiRemove: (keys) => idb.delMany(keys, store),
        getAllKeys: () => idb.keys<string>(store),
        clear: () => idb.clear(store),
    };
}
