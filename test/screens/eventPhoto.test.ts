import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { listPhotoNames } from '../fixtures/backupFixtures';
import { fillFields, getButton, pressButtons } from '../support/interactions';
import { openTimeline, STORED_PHOTO_NAME } from '../support/openTimeline';
import { getStoredCollections, restartApp } from '../support/renderApp';

let services: FakeServices;

describe('photo on a new event', () => {
    beforeEach(async () => {
        services = await openTimeline();
        services.photoPicker.nextPhotoUri = 'file:///picked.heic';
        await pressButtons('Add event');
        await fillFields({ Description: 'New seals' });
    });

    it('appears in the timeline after Save', async () => {
        await pressButtons('Add photo', 'Save');
        expect(getButton('New seals')).toContainElement(screen.getByLabelText('Attached photo'));
    });

    it('keeps the event if the copy fails', async () => {
        services.photoStorage.shouldFailWrites = true;
        await pressButtons('Add photo', 'Save');
        expect(screen.getByText('Photo could not be saved')).toBeOnTheScreen();
        expect(getButton('New seals')).toBeOnTheScreen();
    });

    it('is attached by Retry after the form has closed', async () => {
        services.photoStorage.shouldFailWrites = true;
        await pressButtons('Add photo', 'Save');
        services.photoStorage.shouldFailWrites = false;
        await pressButtons('Retry');
        expect(screen.getByLabelText('Attached photo')).toBeOnTheScreen();
    });

    it('reports a picker failure', async () => {
        services.photoPicker.shouldFail = true;
        await pressButtons('Add photo');
        expect(screen.getByText('Photo could not be opened')).toBeOnTheScreen();
    });

    it('loses no edits if the process is killed while the picker is open', async () => {
        jest.spyOn(services.photoPicker, 'pickPhoto').mockReturnValue(new Promise(() => {}));
        await pressButtons('Add photo');
        await restartApp(services);
        await pressButtons('Trail 29', 'Timeline');
        expect(getButton('New seals')).toBeOnTheScreen();
    });

    it('leaves no event after Discard', async () => {
        await pressButtons('Add photo', 'Back', 'Discard');
        expect(screen.getByText('No events yet')).toBeOnTheScreen();
    });
});

describe('photo on a saved event', () => {
    beforeEach(async () => {
        services = await openTimeline([{ description: 'New seals', photoUri: STORED_PHOTO_NAME }]);
        services.photoPicker.nextPhotoUri = 'file:///picked.heic';
        await pressButtons('New seals');
    });

    it('opens uncropped on its own screen', async () => {
        await pressButtons('View photo');
        expect(screen.getByLabelText('Attached photo')).toHaveProp('contentFit', 'contain');
    });

    it('is not written to the image disk cache', () => {
        expect(screen.getByLabelText('Attached photo')).toHaveProp('cachePolicy', 'memory');
    });

    it('is replaced on Save', async () => {
        await pressButtons('Replace photo', 'Save');
        const [{ photoUri }] = getStoredCollections(services).serviceEvents;
        expect(photoUri).not.toBe(STORED_PHOTO_NAME);
        expect(listPhotoNames(services)).toEqual([photoUri]);
    });

    it('is removed on Save', async () => {
        await pressButtons('Remove photo', 'Save');
        expect(listPhotoNames(services)).toEqual([]);
    });

    it('is restored with the other fields by Discard', async () => {
        const expectedEvents = getStoredCollections(services).serviceEvents;
        await fillFields({ Description: 'Edited' });
        await pressButtons('Remove photo', 'Add photo', 'Back', 'Discard');
        expect(getStoredCollections(services).serviceEvents).toEqual(expectedEvents);
        expect(listPhotoNames(services)).toEqual([STORED_PHOTO_NAME]);
    });
});

describe('missing photo file', () => {
    it('shows a placeholder', async () => {
        await openTimeline([{ photoUri: 'missing.jpg' }]);
        expect(screen.getByText('Photo isn’t on this phone')).toBeOnTheScreen();
    });
});
