import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { NotebookBuilder } from '../../dev/sample/notebookBuilder';
import { createSampleCollections } from '../../dev/sample/sampleCollections';
import { EMPTY_COLLECTIONS, type Collections } from '../../src/models/collections';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeClock } from '../fakes/fakeClock';

beforeEach(() => {
    jest.useFakeTimers();
});

/** Starts from an accepted disclaimer and no records, at the fake clock's initial time. */
export function createNotebookBuilder() {
    return new NotebookBuilder(createFakeClock().getCurrentTime());
}

export async function advanceTimers(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services: FakeServices) {
    await renderAsync(<App services={services} />);
    await advanceTimers(0);
    return services;
}

export function renderApp(collections?: Partial<Collections>) {
    return launchApp(createFakeServices(collections));
}

export function renderSampleApp() {
    return renderApp(createSampleCollections(createFakeClock().getCurrentTime()));
}

/** Discards everything in memory, as when the process is killed, and launches again. */
export async function restartApp(services: FakeServices) {
    await screen.unmountAsync();
    await launchApp(services);
}

export function getStoredCollections({ repository }: FakeServices): Collections {
    return { ...EMPTY_COLLECTIONS, ...repository.storedCollections };
}
