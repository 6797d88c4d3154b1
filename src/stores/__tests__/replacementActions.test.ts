import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeAsyncStorage } from '../../../test/fakes/fakeAsyncStorage';
import {
    createBackup,
    createBackupCollections,
    createPopulatedServices,
    listPhotoNames,
} from '../../../test/fixtures/backupFixtures';
import { createLoadedStore, type LoadedStore } from '../../../test/support/loadedStore';
import { EMPTY_COLLECTIONS } from '../../models/collections';
import { EMPTY_SETUP_VALUES } from '../../models/setup';
import { createAsyncStorageRepository } from '../../services/storage/asyncStorageRepository';
import { createNotebookStore } from '../notebookStore';

let store: LoadedStore;

beforeEach(async () => {
    store = await createLoadedStore(createPopulatedServices());
});

/** Refers to `other.jpg` instead of the stored `berm.jpg`. */
function createOtherBackup() {
    const backup = { ...createBackup(), photos: { 'other.jpg': 'AAAA' } };
    backup.collections.runs[1].photoUri = 'other.jpg';
    return backup;
}

function expectDataUnchanged() {
    expect(store.services.repository.storedCollections).toEqual(createBackupCollections());
    expect(Object.fromEntries(store.services.photoStorage.base64ByFileName)).toEqual(
        createBackup().photos,
    );
}

describe('restoreBackup', () => {
    it('replaces the records in one commit', async () => {
        await store.actions.restoreBackup(createOtherBackup());
        expect(store.services.repository).toMatchObject({
            commitCount: 1,
            storedCollections: createOtherBackup().collections,
        });
    });

    it('discards the run draft', async () => {
        const sessionId = store.getCollections().sessions[0].id;
        await store.actions.saveRunDraft({ sessionId, values: EMPTY_SETUP_VALUES });
        await store.actions.restoreBackup(createBackup());
        expect(store.services.repository.storedCollections.runDraft).toBeNull();
    });

    it('closes a session that has timed out since the export', async () => {
        const backup = createBackup();
        backup.collections.sessions[0].state = 'open';
        await store.actions.restoreBackup(backup);
        expect(store.getCollections().sessions[0].state).toBe('closed');
    });

    it('deletes the photos that the backup does not refer to', async () => {
        await store.actions.restoreBackup(createOtherBackup());
        expect(listPhotoNames(store.services)).toEqual(['other.jpg']);
    });

    it('keeps stored photos when the backup was exported without photos', async () => {
        await store.actions.restoreBackup({ ...createBackup(), photos: {} });
        expectDataUnchanged();
    });

    it('does not overwrite a stored photo', async () => {
        await store.actions.restoreBackup({ ...createBackup(), photos: { 'berm.jpg': 'AAAA' } });
        expectDataUnchanged();
    });

    it.each(['photoStorage', 'repository'] as const)(
        'changes nothing if %s fails',
        async (serviceName) => {
            store.services[serviceName].shouldFailWrites = true;
            await expect(store.actions.restoreBackup(createOtherBackup())).rejects.toThrow(
                'Simulated',
            );
            expectDataUnchanged();
        },
    );

    it('changes nothing if the commit fails after a load error', async () => {
        store.services.repository.loadError = new Error('Simulated load failure');
        await store.actions.loadNotebook();
        store.services.repository.shouldFailWrites = true;
        await expect(store.actions.restoreBackup(createBackup())).rejects.toThrow('Simulated');
        expectDataUnchanged();
    });

    it('replaces corrupt storage', async () => {
        const services = createFakeServices();
        const repository = createAsyncStorageRepository(
            createFakeAsyncStorage({ manifest: '{' }),
            services.generateId,
        );
        const { actions } = createNotebookStore({ ...services, repository });
        await actions.loadNotebook();
        await actions.restoreBackup(createBackup());
        expect(await repository.loadCollections()).toEqual(createBackupCollections());
    });
});

describe('deleteAllData', () => {
    it('leaves empty collections for the next launch', async () => {
        await store.actions.deleteAllData();
        const { getCollections } = await createLoadedStore(store.services);
        expect(getCollections()).toEqual(EMPTY_COLLECTIONS);
    });

    it('deletes the photos', async () => {
        await store.actions.deleteAllData();
        expect(listPhotoNames(store.services)).toEqual([]);
    });

    it('deletes the exported files', async () => {
        await store.services.fileSharing.createTextFile('backup.json');
        await store.actions.deleteAllData();
        expect(store.services.fileSharing.textByUri.size).toBe(0);
    });

    it('changes nothing if the repository fails', async () => {
        store.services.repository.shouldFailWrites = true;
        await expect(store.actions.deleteAllData()).rejects.toThrow('Simulated');
        expectDataUnchanged();
    });
});
