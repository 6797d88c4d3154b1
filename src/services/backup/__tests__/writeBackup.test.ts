import {
    createBackup,
    createBackupCollections,
    createPopulatedServices,
    exportBackupText,
} from '../../../../test/fixtures/backupFixtures';
import type { FakeServices } from '../../../../test/fakes/createFakeServices';
import type { Collections } from '../../../models/collections';
import { EMPTY_SETUP_VALUES } from '../../../models/setup';
import { MAX_BACKUP_BYTES } from '../backupFormat';
import { calculateBackupBytes, planBackup, writeBackup } from '../writeBackup';

let services: FakeServices;
let collections: Collections;

beforeEach(() => {
    services = createPopulatedServices();
    collections = createBackupCollections();
});

function addSecondPhoto(base64: string) {
    collections.serviceEvents[0].photoUri = 'fork.jpg';
    services.photoStorage.base64ByFileName.set('fork.jpg', base64);
}

async function exportJson() {
    return JSON.parse(await exportBackupText(services, collections));
}

describe('planBackup', () => {
    it('names the file by the local calendar day', async () => {
        services.clock.setCurrentTime(new Date('2027-03-01T23:59:00'));
        const { fileName } = await planBackup(services, collections);
        expect(fileName).toBe('stanchion-backup-2027-03-01.json');
    });
});

describe('calculateBackupBytes', () => {
    it.each(['AAAA', 'AAA=', 'AA=='])(
        'equals the file size with non-ASCII text and photo %s',
        async (base64) => {
            collections.bikes[0].name = '富士見 🚵';
            addSecondPhoto(base64);
            const expectedBytes = Buffer.byteLength(await exportBackupText(services, collections));
            expect(calculateBackupBytes(await planBackup(services, collections))).toBe(
                expectedBytes,
            );
        },
    );
});

describe('writeBackup', () => {
    it('reproduces the format 1 fixture', async () => {
        services.clock.setCurrentTime(new Date(createBackup().exportedAt));
        expect(await exportJson()).toEqual(createBackup());
    });

    it('omits the run draft', async () => {
        collections.runDraft = {
            sessionId: collections.sessions[0].id,
            values: EMPTY_SETUP_VALUES,
        };
        expect(await exportJson()).not.toHaveProperty('collections.runDraft');
    });

    it('omits a photo that no record refers to', async () => {
        collections.runs[1].photoUri = null;
        expect((await exportJson()).photos).toEqual({});
    });

    it('omits an empty photo file', async () => {
        addSecondPhoto('');
        expect(Object.keys((await exportJson()).photos)).toEqual(['berm.jpg']);
    });

    it('keeps the reference to a missing photo file', async () => {
        services.photoStorage.base64ByFileName.clear();
        expect(await exportJson()).toHaveProperty('collections.runs.1.photoUri', 'berm.jpg');
    });

    it('reports progress after each photo', async () => {
        addSecondPhoto('AAAA');
        const onProgress = jest.fn();
        await writeBackup(services, await planBackup(services, collections), onProgress);
        expect(onProgress.mock.calls).toEqual([
            [1, 2],
            [2, 2],
        ]);
    });

    it('creates no file above MAX_BACKUP_BYTES', async () => {
        const plan = await planBackup(services, collections);
        plan.photos[0].sizeBytes = MAX_BACKUP_BYTES;
        await expect(writeBackup(services, plan)).rejects.toMatchObject({ reason: 'tooLarge' });
        expect(services.fileSharing.textByUri.size).toBe(0);
    });

    it('creates no file from records that import would reject', async () => {
        collections.sessions = [];
        await expect(exportJson()).rejects.toMatchObject({ reason: 'inconsistent' });
        expect(services.fileSharing.textByUri.size).toBe(0);
    });
});
