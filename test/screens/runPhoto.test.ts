import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { createSessionFixture } from '../fixtures/trailBikeFixtures';
import { setAppState } from '../support/deviceEvents';
import { fillFields, getButton, pressButtons, queryButton } from '../support/interactions';
import { openNewestRun } from '../support/openScreens';
import { getStoredCollections } from '../support/renderApp';

describe('photo on a run', () => {
    let services: FakeServices;

    beforeEach(async () => {
        services = await openNewestRun(createSessionFixture({}));
        services.photoPicker.nextPhotoUri = 'file:///picked.heic';
    });

    const getStoredRun = () => getStoredCollections(services).runs[0];

    it('is saved as soon as it is picked', async () => {
        await pressButtons('Add photo');
        expect(getStoredRun().photoUri).toMatch(/\.jpg$/);
    });

    it('commits nothing if the picker is cancelled', async () => {
        services.photoPicker.nextPhotoUri = null;
        await pressButtons('Add photo');
        expect(services.repository.commitCount).toBe(0);
    });

    it('saves the impression before the picker returns', async () => {
        jest.spyOn(services.photoPicker, 'pickPhoto').mockReturnValue(new Promise(() => {}));
        await fillFields({ Impression: 'Calm hands' });
        await pressButtons('Add photo');
        expect(getStoredRun().impression).toBe('Calm hands');
    });

    it('keeps the picker closed if the impression cannot be saved', async () => {
        const pickPhoto = jest.spyOn(services.photoPicker, 'pickPhoto');
        services.repository.shouldFailWrites = true;
        await fillFields({ Impression: 'Calm hands' });
        await pressButtons('Add photo');
        expect(pickPhoto).not.toHaveBeenCalled();
    });

    it('reports a failed copy', async () => {
        services.photoStorage.shouldFailWrites = true;
        await pressButtons('Add photo');
        expect(screen.getByText('Photo could not be saved')).toBeOnTheScreen();
    });

    it('retries a failed copy without picking again', async () => {
        services.photoStorage.shouldFailWrites = true;
        await pressButtons('Add photo');
        services.photoStorage.shouldFailWrites = false;
        services.photoPicker.nextPhotoUri = null;
        await pressButtons('Retry');
        expect(getButton('View photo')).toBeOnTheScreen();
    });

    it('is removed after confirmation', async () => {
        await pressButtons('Add photo', 'Remove photo', 'Delete');
        expect(getStoredRun().photoUri).toBeNull();
    });

    it('is read-only once the session has closed', async () => {
        await pressButtons('Add photo');
        services.clock.advanceHours(24);
        await setAppState('active');
        expect(getButton('View photo')).toBeOnTheScreen();
        expect(queryButton(/^(Add|Replace|Remove) photo/)).toBeNull();
    });
});
