import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

const ANDROID_CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

interface WriteFault {
    /** Zero-based index of the failing write, counted from the injection. Each key is one write. */
    writeIndex: number;
    /** Whether every later write fails too, as after a process kill or on a full disk. */
    isPersistent: boolean;
    /** Whether a rejected write stays in memory and is persisted by the next one, as on iOS. */
    keepsRejectedValues: boolean;
}

interface FakeAsyncStorage extends KeyValueStorage {
    injectFault: (fault: WriteFault) => void;
    clearFault: () => void;
    getWriteCount: () => number;
    getPersistedEntries: () => Record<string, string>;
    /** Returns the storage that a new process would open: persisted entries only. */
    reopenStorage: () => FakeAsyncStorage;
}

/** Combines the non-atomic batch writes of iOS with the value size limit of Android. */
export function createFakeAsyncStorage(
    initialEntries: Record<string, string> = {},
): FakeAsyncStorage {
    const memoryEntries = new Map(Object.entries(initialEntries));
    let persistedEntries = initialEntries;
    let writeCount = 0;
    let activeFault: WriteFault | null = null;

    function readValue(key: string): string | null {
        const value = memoryEntries.get(key) ?? null;
        if (value !== null && Buffer.byteLength(value) > ANDROID_CURSOR_WINDOW_BYTES) {
            throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
        }
        return value;
    }

    function applyWrite(updateMemory: () => void): void {
        const writeIndex = writeCount++;
        if (activeFault && isWriteAffected(activeFault, writeIndex)) {
            if (activeFault.keepsRejectedValues) {
                updateMemory();
            }
            throw new Error(`Simulated write failure: writeIndex=${writeIndex}`);
        }
        updateMemory();
        persistedEntries = Object.fromEntries(memoryEntries);
    }

    return {
        getItem: async (key) => readValue(key),
        multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
        getAllKeys: async () => [...memoryEntries.keys()],
        setItem: async (key, value) => applyWrite(() => memoryEntries.set(key, value)),
        multiSet: async (entries) => {
            if (entries.length === 0) {
                throw new Error('multiSet requires at least one entry');
            }
            entries.forEach(([key, value]) => applyWrite(() => memoryEntries.set(key, value)));
        },
        multiRemove: async (keys) => {
            keys.forEach((key) => applyWrite(() => memoryEntries.delete(key)));
        },
        clear: async () => applyWrite(() => memoryEntries.clear()),
        injectFault: (fault) => {
            activeFault = { ...fault, writeIndex: writeCount + fault.writeIndex };
        },
        clearFault: () => {
            activeFault = null;
        },
        getWriteCount: () => writeCount,
        getPersistedEntries: () => persistedEntries,
        reopenStorage: () => createFakeAsyncStorage(persistedEntries),
    };
}

function isWriteAffected(fault: WriteFault, writeIndex: number): boolean {
    return fault.isPersistent ? writeIndex >= fault.writeIndex : writeIndex === fault.writeIndex;
}
