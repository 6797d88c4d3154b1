import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../../App';
import { createSampleCollections } from '../sample/sampleCollections';
import { commitMissingSamples } from './commitMissingSamples';
import { createBrowserServices } from './createBrowserServices';

export async function startBrowserPreview(): Promise<void> {
    const services = await createBrowserServices();
    if (new URLSearchParams(window.location.search).has('sample')) {
        const sample = createSampleCollections(services.clock.getCurrentTime());
        // After a load error the app must still start, to show its load-error screen.
        await commitMissingSamples(services.repository, sample).catch(console.error);
    }
    registerRootComponent(() => createElement(App, { services }));
}
