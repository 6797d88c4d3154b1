import { createSampleCollections } from '../../../dev/sample/sampleCollections';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { listPhotoNames } from '../../../test/fixtures/backupFixtures';
import { createLoadedStore, type LoadedStore } from '../../../test/support/loadedStore';
import { getOpenSessions, getSessionRuns } from '../../models/queries/sessionQueries';
import { getRecord } from '../../models/records';
import { RuleViolationError } from '../../models/ruleViolationError';

const collections = createSampleCollections(createFakeClock().getCurrentTime());
const [session] = getOpenSessions(collections);
const runId = getSessionRuns(collections, session.id)[0].id;

let store: LoadedStore;
let initialFileName: string | null;

const attachPhoto = () => store.actions.attachRunPhoto({ runId, sourceUri: 'file:///picked.heic' });
const getAttachedFileName = () => getRecord(store.getCollections().runs, runId).photoUri;

beforeEach(async () => {
    store = await createLoadedStore(createFakeServices(collections));
    await attachPhoto();
    initialFileName = getAttachedFileName();
});

describe('attachRunPhoto', () => {
    it('replaces the file of the previous photo', async () => {
        await attachPhoto();
        expect(getAttachedFileName()).not.toBe(initialFileName);
        expect(listPhotoNames(store.services)).toEqual([getAttachedFileName()]);
    });

    it.each(['photoStorage', 'repository'] as const)(
        'keeps only the previous photo if %s fails',
        async (serviceName) => {
            store.services[serviceName].shouldFailWrites = true;
            await expect(attachPhoto()).rejects.toThrow('Simulated');
            expect(getAttachedFileName()).toBe(initialFileName);
            expect(listPhotoNames(store.services)).toEqual([initialFileName]);
        },
    );

    it('is refused in a closed session', async () => {
        await store.actions.endSession(session.id);
        await expect(attachPhoto()).rejects.toThrow(RuleViolationError);
    });

    it('keeps its file during a concurrent cleanup', async () => {
        await Promise.all([store.actions.removeRunPhoto(runId), attachPhoto()]);
        expect(listPhotoNames(store.services)).toEqual([getAttachedFileName()]);
    });
});

describe('photo cleanup', () => {
    it.each([
        ['removeRunPhoto', runId],
        ['deleteRun', runId],
        ['deleteSession', session.id],
        ['deleteCondition', session.conditionId],
        ['deleteBike', session.bikeId],
    ] as const)('deletes the file after %s', async (actionName, recordId) => {
        await store.actions[actionName](recordId);
        expect(listPhotoNames(store.services)).toEqual([]);
    });

    it('keeps a file that another record refers to', async () => {
        const [event] = collections.serviceEvents;
        await store.actions.saveEvent({ ...event, eventId: event.id, photoUri: initialFileName });
        await store.actions.deleteRun(runId);
        expect(listPhotoNames(store.services)).toEqual([initialFileName]);
    });

    it('keeps the file if the commit fails', async () => {
        store.services.repository.shouldFailWrites = true;
        await expect(store.actions.deleteRun(runId)).rejects.toThrow('Simulated');
        expect(listPhotoNames(store.services)).toEqual([initialFileName]);
    });

    it('does not fail the save if the deletion fails', async () => {
        store.services.photoStorage.shouldFailDeletes = true;
        await store.actions.removeRunPhoto(runId);
        expect(getAttachedFileName()).toBeNull();
    });

    it('also deletes a file that an earlier cleanup left', async () => {
        store.services.photoStorage.base64ByFileName.set('orphan.jpg', 'AAAA');
        await store.actions.removeRunPhoto(runId);
        expect(listPhotoNames(store.services)).toEqual([]);
    });

    it('does not list the directory for a save that drops no photo', async () => {
        const listPhotos = jest.spyOn(store.services.photoStorage, 'listPhotos');
        await store.actions.rateRun({ runId, key: 'overall', value: 5 });
        expect(listPhotos).not.toHaveBeenCalled();
    });
});
