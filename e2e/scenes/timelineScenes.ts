import type { Page } from '@playwright/test';
import { createSampleCollections } from '../../dev/sample/sampleCollections';
import {
    createLongContentCollections,
    createLongText,
} from '../../test/fixtures/longContentCollections';
import { choosePhoto, createCameraPhoto } from '../support/files';
import {
    expectText,
    fillFields,
    getButton,
    pressButtons,
    seedDatabase,
    selectOption,
} from '../support/preview';
import type { Scene } from '../support/scene';
import { HARDTAIL, LONG_BIKE, TRAIL_BIKE } from './sceneData';

const PHOTO_FILE_NAME = 'trail.jpg';
const SERVICE_EVENT = /^Service/;

/** Every run and the service event refer to one photo. */
function createPhotoCollections(now: Date) {
    const collections = createSampleCollections(now);
    return {
        ...collections,
        runs: collections.runs.map((run) => ({ ...run, photoUri: PHOTO_FILE_NAME })),
        serviceEvents: collections.serviceEvents.map((event) =>
            event.type === 'service' ? { ...event, photoUri: PHOTO_FILE_NAME } : event,
        ),
    };
}

async function seedPhoto(page: Page) {
    const photo = await createCameraPhoto(1_280);
    await seedDatabase(page, 'stanchion-photos', { [PHOTO_FILE_NAME]: photo.toString('base64') });
}

const WITH_MISSING_PHOTO = { createCollections: createPhotoCollections };
const WITH_PHOTO = { ...WITH_MISSING_PHOTO, prepareStorage: seedPhoto };
const WITH_LONG_CONTENT = { createCollections: createLongContentCollections };

export const TIMELINE_SCENES: Scene[] = [
    { name: 'timeline', navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Timeline') },
    { name: 'timeline-empty', navigate: (page) => pressButtons(page, HARDTAIL, 'Timeline') },
    {
        name: 'timeline-long',
        ...WITH_LONG_CONTENT,
        navigate: (page) => pressButtons(page, LONG_BIKE, 'Timeline'),
    },
    {
        name: 'timeline-no-match',
        ...WITH_LONG_CONTENT,
        navigate: async (page) => {
            await pressButtons(page, LONG_BIKE, 'Timeline');
            await selectOption(page, 'Other');
        },
    },
    {
        name: 'timeline-photo',
        ...WITH_PHOTO,
        navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Timeline'),
    },
    {
        name: 'timeline-missing-photo',
        ...WITH_MISSING_PHOTO,
        navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Timeline'),
    },
    {
        name: 'event-new',
        navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Timeline', 'Add event'),
    },
    {
        name: 'event-edit',
        ...WITH_PHOTO,
        navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Timeline', SERVICE_EVENT),
    },
    {
        name: 'event-error',
        navigate: async (page) => {
            await pressButtons(page, HARDTAIL, 'Timeline', 'Add event', /^Date/);
            await fillFields(page, { Description: createLongText('New seals and oil', 5_001) });
        },
    },
    {
        name: 'photo-error',
        navigate: async (page) => {
            await pressButtons(page, HARDTAIL, 'Timeline', 'Add event');
            await choosePhoto(page, Buffer.from('not an image'));
            await expectText(page, 'Photo can’t be shown');
            await pressButtons(page, 'Save');
            await expectText(page, 'Photo could not be saved');
        },
    },
    {
        name: 'photo-full-screen',
        ...WITH_PHOTO,
        navigate: (page) => pressButtons(page, TRAIL_BIKE, 'Timeline', SERVICE_EVENT, 'View photo'),
    },
    {
        name: 'photo-on-run',
        ...WITH_PHOTO,
        navigate: async (page) => {
            await pressButtons(page, TRAIL_BIKE, /^Run 3/);
            await getButton(page, 'View photo').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'photo-missing-on-closed-run',
        ...WITH_MISSING_PHOTO,
        navigate: async (page) => {
            await pressButtons(page, HARDTAIL, /^Run 2/);
            await page.getByText('Photo isn’t on this phone').scrollIntoViewIfNeeded();
        },
    },
];
