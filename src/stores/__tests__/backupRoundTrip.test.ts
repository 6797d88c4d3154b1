import * as fc from 'fast-check';
import { exportBackupText, listPhotoNames } from '../../../test/fixtures/backupFixtures';
import { createLoadedStore, type LoadedStore } from '../../../test/support/loadedStore';
import {
    applyActionSequence,
    createActionSequenceArbitrary,
} from '../../../test/support/randomActions';
import { EVENT_AND_PHOTO_ACTIONS } from '../../../test/support/randomEventActions';
import type { Collections } from '../../models/collections';
import { getSetupFields } from '../../models/queries/bikeQueries';
import { getReferencedPhotoNames } from '../../models/queries/photoQueries';
import { hasFlaggedValue } from '../../models/setupFields';
import { parseBackup } from '../../services/backup/parseBackup';

function assertForReachableStates(assertState: (store: LoadedStore) => unknown) {
    return fc.assert(
        fc.asyncProperty(
            createActionSequenceArbitrary(EVENT_AND_PHOTO_ACTIONS),
            async (sequence) => {
                await assertState(await applyActionSequence(sequence));
            },
        ),
        { seed: 20270109, numRuns: 100 },
    );
}

function hasFlaggedSetup(collections: Collections) {
    return collections.setups.some((setup) =>
        hasFlaggedValue(getSetupFields(collections, setup.bikeId), setup),
    );
}

describe('states reachable through the store actions', () => {
    it('export and import to an equal state', () =>
        assertForReachableStates(async (source) => {
            await source.actions.checkSessionTimeouts();
            const text = await exportBackupText(source.services, source.getCollections());

            const target = await createLoadedStore();
            target.services.clock.setCurrentTime(source.services.clock.getCurrentTime());
            await target.actions.restoreBackup(parseBackup(text));

            expect(target.getCollections()).toEqual({ ...source.getCollections(), runDraft: null });
            expect(target.services.photoStorage.base64ByFileName).toEqual(
                source.services.photoStorage.base64ByFileName,
            );
        }));

    it('have exactly the photo files that their records refer to', () =>
        assertForReachableStates(({ services, getCollections }) => {
            expect(new Set(listPhotoNames(services))).toEqual(
                getReferencedPhotoNames(getCollections()),
            );
        }));

    it('include flagged click values together with photos', async () => {
        let matchCount = 0;
        await assertForReachableStates(({ services, getCollections }) => {
            if (hasFlaggedSetup(getCollections()) && listPhotoNames(services).length > 0) {
                matchCount += 1;
            }
        });
        expect(matchCount).toBeGreaterThan(0);
    });
});
