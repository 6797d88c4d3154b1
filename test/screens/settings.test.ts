import { screen } from '@testing-library/react-native';
import packageJson from '../../package.json';
import { DISCLAIMER } from '../../src/models/disclaimer';
import { createBackupCollections, createPopulatedServices } from '../fixtures/backupFixtures';
import { getButton, openTab, pressButtons } from '../support/interactions';
import { getStoredCollections, launchApp } from '../support/renderApp';

async function openSettings() {
    const services = await launchApp(createPopulatedServices());
    await openTab('Settings');
    return services;
}

describe('About', () => {
    it.each([
        ['version', `Version ${packageJson.version}`],
        ['disclaimer', DISCLAIMER],
        ['privacy statement', /never connects to the internet/],
        ['font licence', /SIL Open Font License/],
        ['icon licence', /Apache License/],
    ])('shows the %s', async (_subject, expectedText) => {
        await openSettings();
        await pressButtons('About');
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        ['Plus Jakarta Sans', /THE FONT SOFTWARE IS PROVIDED/],
        ['Material Icons', /END OF TERMS AND CONDITIONS/],
    ])('opens the full licence text of %s', async (assetName, expectedText) => {
        await openSettings();
        await pressButtons('About', assetName);
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
});

describe('Delete all data', () => {
    it('deletes nothing if the rider cancels', async () => {
        const services = await openSettings();
        await pressButtons('Delete all data', 'Cancel');
        expect(getStoredCollections(services)).toEqual(createBackupCollections());
    });

    it('returns to the first-launch state', async () => {
        await openSettings();
        await pressButtons('Delete all data', 'Delete', 'I understand');
        expect(getButton('Add your first bike')).toBeOnTheScreen();
    });

    it('reports files that could not be deleted', async () => {
        const services = await openSettings();
        services.photoStorage.shouldFailDeletes = true;
        await pressButtons('Delete all data', 'Delete');
        expect(screen.getByText(/some files remain/)).toBeOnTheScreen();
    });

    it('leaves the load-error screen', async () => {
        const services = createPopulatedServices();
        services.repository.loadError = new Error('Simulated load failure');
        await launchApp(services);
        await pressButtons('Delete all data', 'Delete');
        expect(getButton('I understand')).toBeOnTheScreen();
    });
});
