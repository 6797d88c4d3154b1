import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBikeFixture } from '../fixtures/trailBikeFixtures';
import { setAppState } from '../support/deviceEvents';
import { getButton, pressButtons } from '../support/interactions';
import { openScreen } from '../support/openScreens';
import { launchApp } from '../support/renderApp';

async function launchWithLoadError() {
    const services = createFakeServices(createBikeFixture().builder.collections);
    services.repository.loadError = new Error('Simulated repository read failure');
    return launchApp(services);
}

describe('load-error screen', () => {
    it('replaces the garage and writes nothing', async () => {
        const services = await launchWithLoadError();
        await setAppState('active');
        await pressButtons('Try again');
        expect(
            screen.getByRole('heading', { name: 'Your notebook didn’t open' }),
        ).toBeOnTheScreen();
        expect(services.repository.commitCount).toBe(0);
    });

    it('opens the stored garage when Try again succeeds', async () => {
        const services = await launchWithLoadError();
        services.repository.loadError = null;
        await pressButtons('Try again');
        expect(getButton('Trail 29')).toBeOnTheScreen();
    });
});

describe('error boundary', () => {
    beforeEach(async () => {
        const { wakeLock } = await openScreen(createBikeFixture(), 'Trail 29');
        const acquireLock = jest.spyOn(wakeLock, 'acquireLock').mockImplementation(() => {
            throw new Error('Simulated wake lock failure');
        });
        // React logs every error that a boundary catches.
        jest.mocked(console.error).mockImplementationOnce(() => undefined);
        await pressButtons('Sag');
        jest.mocked(console.error).mockClear();
        acquireLock.mockRestore();
    });

    it('renders the failed screen again on Try again', async () => {
        await pressButtons('Try again');
        expect(screen.getByLabelText('Front measured')).toBeOnTheScreen();
    });

    it('returns to the previous screen on Go back', async () => {
        await pressButtons('Go back');
        expect(screen.getByRole('heading', { name: 'Trail 29' })).toBeOnTheScreen();
    });
});
