import type { NotebookBuilder } from '../../dev/sample/notebookBuilder';
import { createBikeFixture, createSessionFixture } from '../fixtures/trailBikeFixtures';
import { pressButtons } from './interactions';
import { renderApp } from './renderApp';

interface Fixture {
    builder: NotebookBuilder;
}

/** Launches the app on the fixture's records, and presses `buttonNames` from the Garage. */
export async function openScreen({ builder }: Fixture, ...buttonNames: (string | RegExp)[]) {
    const services = await renderApp(builder.collections);
    await pressButtons(...buttonNames);
    return services;
}

export function openBikeForm(fixture: Fixture = createBikeFixture()) {
    return openScreen(fixture, 'Trail 29', 'Edit bike');
}

export function openSag(fixture: Fixture = createBikeFixture()) {
    return openScreen(fixture, 'Trail 29', 'Sag');
}

export function openSavedSetups(fixture: Fixture) {
    return openScreen(fixture, 'Trail 29', 'Saved setups');
}

export function openSession(fixture: Fixture) {
    return openScreen(fixture, /^Open session/);
}

export function openNewestRun(fixture: Fixture) {
    return openScreen(fixture, /^Open session/, /^All ratings/);
}

export function openRunEditor(fixture: Fixture = createSessionFixture()) {
    return openScreen(fixture, 'Add run');
}
