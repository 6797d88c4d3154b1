import { createFakeAsyncStorage } from '../../../../test/fakes/fakeAsyncStorage';
import { createSequentialIdGenerator } from '../../../../test/fakes/sequentialIds';
import { createBackup } from '../../../../test/fixtures/backupFixtures';
import snapshotEntries from '../../../../test/fixtures/storage-v1.json';
import { runDraftSchema } from '../../../models/runDraft';
import { createAsyncStorageRepository } from '../asyncStorageRepository';

function loadSnapshot() {
    const storage = createFakeAsyncStorage(snapshotEntries);
    return createAsyncStorageRepository(storage, createSequentialIdGenerator()).loadCollections();
}

describe('storage format 1', () => {
    it('loads the same records as the backup fixture holds', async () => {
        expect(await loadSnapshot()).toMatchObject(createBackup().collections);
    });

    it('loads a valid run draft', async () => {
        const { runDraft } = await loadSnapshot();
        expect(runDraftSchema.parse(runDraft).values.pressureFront).toBe(64.5);
    });
});
