import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../../App';
import { createSampleCollections } from '../sample/sampleCollections';
import { commitMissingSamples } from './commitMissingSamples';
import { createBrowserServices } from './createBrowserServices';
import { emulateFontScale } from './emulateFontScale';
import { preserveHiddenLayout } from './preserveHiddenLayout';

export async function startBrowserPreview(): Promise<void> {
    const services = await createBrowserServices();
    const query = new URLSearchParams(window.location.search);
    emulateFontScale(Number(query.get('fontScale') ?? 1));
    preserveHiddenLayout();
    if (query.has('sample')) {
        const sample = createSampleCollections(services.clock.getCurrentTime());
        // After a load error the app must still start, to show its load-error screen.
        await commitMissingSamples(services.repository, sample).catch(console.error);
    }
    registerRootComponent(() => createElement(App, { services }));
}
